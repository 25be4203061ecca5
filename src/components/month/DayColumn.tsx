import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { ScreenScale } from '@/utils/monthScales';
import { runsOf } from '@/utils/ranges';

import TileSpan from '../tiles/TileSpan';
import TileText from '../tiles/TileText';

type DayColumnProps = {
  kind: 'numbers' | 'letters';

  /** One line for each day. */
  text: string;

  /** Counted from 0. It is -1 in a month to come, and past the last row in a month gone by. */
  todayRow: number;
  scale: ScreenScale;
};

// Android rounds a line's height up to a pixel, so a rounding error must fall short of one.
const HAIR = 0.001;

function placeOf(kind: DayColumnProps['kind'], scale: ScreenScale): TextStyle {
  const { gutter, letters, numberFont, letterFont } = scale;
  if (letters === 'under') {
    const top = kind === 'numbers' ? -letterFont * 0.6 : numberFont * 0.62;
    return { left: 8, top, width: gutter - 16, textAlign: 'center' };
  }
  if (letters === 'none') return { left: 0, top: 0, width: gutter, textAlign: 'center' };
  const split = gutter * 0.56;
  return kind === 'numbers'
    ? { left: 0, top: 0, width: split, textAlign: 'right' }
    : { left: split, top: 0, width: gutter - split, textAlign: 'center' };
}

/** A month's day numbers, or its weekday letters, as one text. */
function DayColumn({ kind, text, todayRow, scale }: DayColumnProps): ReactElement {
  const { palette } = useDisplay();

  const lines = text.split('\n');
  const lastRow = lines.length - 1;

  // Before today, today, and after it.
  const tones = [
    { color: palette.past, fontFamily: FONTS.medium },
    { color: palette.onAccent },
    { color: kind === 'numbers' ? palette.text : palette.second }
  ];
  const runs = runsOf({ start: 0, end: lastRow }, (row) => tones[Math.sign(row - todayRow) + 1]);

  return (
    <TileText
      testID={`day-${kind}`}
      style={{
        ...placeOf(kind, scale),
        fontFamily: FONTS.bold,
        fontSize: kind === 'numbers' ? scale.numberFont : scale.letterFont,
        lineHeight: scale.rowHeight - HAIR
      }}
    >
      {runs.map(({ start, end, value }, index) => (
        <TileSpan key={index} style={value}>
          {lines.slice(start, end + 1).join('\n') + (end < lastRow ? '\n' : '')}
        </TileSpan>
      ))}
    </TileText>
  );
}

export default memo(DayColumn);
