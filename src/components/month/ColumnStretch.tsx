import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { DayRange, Rect } from '@/lib/types';
import type { ScreenScale } from '@/utils/monthScales';
import { dayCount } from '@/utils/ranges';
import { textWidth } from '@/utils/textFit';

import TileText from '../tiles/TileText';
import TurnedText from './TurnedText';

type ColumnStretchProps = { stretch: DayRange; rows: Rect; scale: ScreenScale };

/** A lit stretch's length in Quarter or Year: across, turned, or only the number. */
export default function ColumnStretch({ stretch, rows, scale }: ColumnStretchProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const count = dayCount(stretch);
  const text = t('days', { count });
  const label = `${t('free.days', { count })}, ${dates.range(stretch)}`;
  const width = scale.width - scale.gutter;
  const fontSize = Math.min(scale.barFont * 1.25, width * 0.7, rows.height * 0.85);
  const length = textWidth(text, fontSize) + fontSize * 0.4;
  const middle = rows.top + rows.height / 2;

  if (length > width && length <= rows.height) {
    const box = { left: scale.gutter, top: middle - length / 2, width, height: length };
    return (
      <TurnedText box={box} fontSize={fontSize} color={palette.free} label={label}>
        {text}
      </TurnedText>
    );
  }

  const lineHeight = Math.min(fontSize * 1.4, rows.height);
  const font = { fontFamily: FONTS.bold, fontSize, lineHeight, color: palette.free };
  return (
    <TileText
      label={label}
      style={{
        ...font,
        left: scale.gutter,
        top: middle - lineHeight / 2,
        width,
        textAlign: 'center'
      }}
    >
      {length <= width ? text : count}
    </TileText>
  );
}
