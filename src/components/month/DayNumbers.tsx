import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { Day, Month } from '@/lib/types';
import type { TileStyle } from '@/platform/tileProps';
import { Tile, TileSpan, TileText } from '@/platform/tiles';
import { isWeekend, monthRange, weekdayOf } from '@/utils/days';
import type { ScreenScale } from '@/utils/monthScales';
import { sequence } from '@/utils/numbers';
import { covers, dayCount, runsOf } from '@/utils/ranges';

type DayNumbersProps = { month: Month; scale: ScreenScale };

// Android rounds a line's height up to a pixel, so a rounding error must fall short of one.
const HAIR = 0.001;

function columns({ gutter, letters, numberFont, letterFont }: ScreenScale): [TileStyle, TileStyle] {
  if (letters === 'under') {
    const column = { left: 4, width: gutter - 8, textAlign: 'center' } as const;
    return [
      { ...column, top: -letterFont * 0.6 },
      { ...column, top: numberFont * 0.62 }
    ];
  }
  const split = letters === 'beside' ? gutter * 0.6 : gutter;
  return [
    { left: 0, top: 0, width: split, textAlign: letters === 'beside' ? 'right' : 'center' },
    { left: split, top: 0, width: gutter - split, textAlign: 'center' }
  ];
}

/** A month's numbers are one text with a line for each day, and its weekday letters another. */
function DayNumbers({ month, scale }: DayNumbersProps): ReactElement {
  const { palette, dates, today } = useDisplay();

  const { rowHeight, gutter, letters } = scale;
  const days = monthRange(month);
  const [numberColumn, letterColumn] = columns(scale);
  const lines = { lineHeight: rowHeight - HAIR, height: dayCount(days) * rowHeight + 1 };
  const toneStyles = {
    past: { color: palette.past, fontFamily: FONTS.medium },
    today: { color: palette.onAccent },
    second: { color: palette.second },
    text: { color: palette.text }
  };
  const markInset = letters === 'under' ? { x: 7, y: 2 } : { x: 0.5, y: rowHeight * 0.08 };

  function toneOf(day: Day, weekdayTone: 'text' | 'second'): keyof typeof toneStyles {
    if (day <= today) return day < today ? 'past' : 'today';
    return isWeekend(day) ? 'second' : weekdayTone;
  }

  function spans(
    weekdayTone: 'text' | 'second',
    textOf: (day: Day) => string | number
  ): ReactElement[] {
    return runsOf(days, (day) => toneOf(day, weekdayTone)).map(({ start, end, value }, index) => (
      <TileSpan key={index} style={toneStyles[value]}>
        {sequence(start, end).map(textOf).join('\n') + (end < days.end ? '\n' : '')}
      </TileSpan>
    ));
  }

  return (
    <>
      {covers(days, today) && (
        <Tile
          testID="today-mark"
          style={{
            left: markInset.x,
            top: (today - days.start) * rowHeight + markInset.y,
            width: gutter - markInset.x * 2,
            height: rowHeight - markInset.y * 2,
            borderRadius: scale.radius,
            backgroundColor: palette.accent
          }}
        />
      )}
      <TileText
        testID="day-numbers"
        style={{ ...numberColumn, ...lines, fontFamily: FONTS.bold, fontSize: scale.numberFont }}
      >
        {spans('text', (day) => day - days.start + 1)}
      </TileText>
      {letters !== 'none' && (
        <TileText
          testID="weekday-letters"
          style={{ ...letterColumn, ...lines, fontFamily: FONTS.bold, fontSize: scale.letterFont }}
        >
          {spans('second', (day) => dates.weekdayLetters[weekdayOf(day)])}
        </TileText>
      )}
    </>
  );
}

export default memo(DayNumbers);
