import type { Day, Month, Point, Size } from '@/lib/types';

import { dayAtHeight } from './monthGeometry';
import { columnScale, type ScreenScale } from './monthScales';
import { clamp } from './numbers';

/** Months side by side, as in Quarter and Year. Columns count from 0. */
export type ColumnLayout = Size & {
  count: number;
  scale: ScreenScale;
  nameHeight: number;
  cornerOf: (column: number) => Point;
  columnAt: (x: number) => number;
  dayAt: (firstMonth: Month, point: Point) => Day;
};

const MARGIN = 8;
const BOTTOM_MARGIN = 8;

export function columnLayout(count: number, size: Size, pixelRatio: number): ColumnLayout {
  const gap = count > 3 && size.width < 600 ? 1.5 : 4;
  const nameHeight = size.height < 500 ? 22 : 28;
  const pitch = (size.width - MARGIN * 2 + gap) / count;
  const scale = columnScale(pitch - gap, size.height - nameHeight - BOTTOM_MARGIN, pixelRatio);
  const columnAt = (x: number): number =>
    clamp(Math.floor((x - MARGIN + gap / 2) / pitch), 0, count - 1);

  return {
    ...size,
    count,
    scale,
    nameHeight,
    cornerOf: (column) => ({ x: MARGIN + column * pitch, y: nameHeight }),
    columnAt,
    dayAt: (firstMonth, { x, y }) =>
      dayAtHeight(firstMonth + columnAt(x), y - nameHeight, scale.rowHeight)
  };
}
