import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { ScreenScale } from '@/utils/month/screenScales';

import Tile from '../tiles/Tile';

type TodayMarkProps = { row: number; scale: ScreenScale; isRing: boolean };

const SIDE_INSETS = { day: 7, quarter: 0.5, year: 2 };

/** A pill behind today's number, or a ring where a bar lies over it. */
export default function TodayMark({ row, scale, isRing }: TodayMarkProps): ReactElement {
  const { palette } = useDisplay();

  const { rowHeight, radius } = scale;
  const inset = isRing ? 0 : SIDE_INSETS[scale.view];
  const rim = isRing ? 0 : Math.min(rowHeight * 0.08, 2);
  const box = {
    left: inset,
    top: row * rowHeight + rim,
    width: (scale.gutter || scale.width) - inset * 2,
    height: rowHeight - rim * 2,
    borderRadius: scale.view === 'year' && !isRing ? rowHeight : radius,
    pointerEvents: 'none'
  } as const;

  if (!isRing)
    return <Tile testID="today-mark" style={{ ...box, backgroundColor: palette.accent }} />;

  // The pale line inside keeps it apart from a bar of a like colour.
  return (
    <>
      <Tile style={{ ...box, borderWidth: 3, borderColor: palette.group }} />
      <Tile testID="today-mark" style={{ ...box, borderWidth: 2, borderColor: palette.accent }} />
    </>
  );
}
