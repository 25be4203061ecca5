import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { Day, DayRange } from '@/lib/types';
import { weekdayOf } from '@/utils/days';
import type { Bar } from '@/utils/month/monthScale';
import type { ScreenScale } from '@/utils/month/screenScales';
import { sequence } from '@/utils/numbers';
import { covers } from '@/utils/ranges';

import DayColumn from './DayColumn';

type DayNumbersProps = {
  days: DayRange;
  scale: ScreenScale;
  stripes: Bar[];
  lit: DayRange[];

  /** Days whose number would peep out between bars. */
  blank: DayRange[];
};

// An empty line at the end of a text may be dropped, and this one is not.
const BLANK = '\u00A0';

function placesOf(scale: ScreenScale): { numbers: TextStyle; letters?: TextStyle } {
  const { view, width, gutter, numberFont, letterFont } = scale;
  const [numbers, letters] = [{ fontSize: numberFont }, { fontSize: letterFont }];
  if (view === 'year') return { numbers: { ...numbers, left: 0, top: 0, width } };
  if (view === 'day') {
    const column = { left: 8, width: gutter - 16 };
    return {
      numbers: { ...numbers, ...column, top: -letterFont * 0.6 },
      letters: { ...letters, ...column, top: numberFont * 0.62 }
    };
  }
  const split = gutter * 0.56;
  return {
    numbers: { ...numbers, left: 0, top: 0, width: split, textAlign: 'right' },
    letters: { ...letters, left: split, top: 0, width: gutter - split }
  };
}

/** A month's day numbers and, except in Year, their weekday letters. */
export default function DayNumbers(props: DayNumbersProps): ReactElement {
  const { days, scale, stripes, lit, blank } = props;
  const { palette, dates, today } = useDisplay();

  const places = placesOf(scale);
  const allDays = sequence(days.start, days.end);
  const isIn = (ranges: DayRange[], day: Day): boolean => ranges.some((one) => covers(one, day));
  const tinted = stripes.map((stripe) => stripe.days);

  const toneIn = (color: string, fontFamily: string = FONTS.bold): TextStyle => ({
    color,
    fontFamily
  });
  const tones = {
    today: toneIn(palette.onAccent),
    lit: toneIn(palette.onFreeWash),
    past: toneIn(palette.past, FONTS.medium),
    pastOnTint: toneIn(palette.second, FONTS.medium),
    second: toneIn(palette.second),
    text: toneIn(palette.text)
  };

  function toneOf(row: number, usual: TextStyle): TextStyle {
    const day = days.start + row;
    if (day === today) return tones.today;
    if (isIn(lit, day)) return tones.lit;
    if (day > today) return usual;
    return scale.view === 'year' || isIn(tinted, day) ? tones.pastOnTint : tones.past;
  }

  return (
    <>
      <DayColumn
        testID="day-numbers"
        lines={allDays.map((day, row) => (isIn(blank, day) ? BLANK : String(row + 1)))}
        toneOf={(row) => toneOf(row, scale.view === 'year' ? tones.second : tones.text)}
        rowHeight={scale.rowHeight}
        style={places.numbers}
      />
      {places.letters && (
        <DayColumn
          testID="day-letters"
          lines={allDays.map((day) => dates.weekdayLetters[weekdayOf(day)])}
          toneOf={(row) => toneOf(row, tones.second)}
          rowHeight={scale.rowHeight}
          style={places.letters}
        />
      )}
    </>
  );
}
