import type { Day, Month, Point, Size } from '@/lib/types';

import { firstDayOf, monthRange, weekdayOf } from '../days';
import { clamp, modulo } from '../numbers';
import { dayCount } from '../ranges';
import { dayAtHeight } from './monthGeometry';
import { quarterScale, type ScreenScale, toWholePixels, yearScale } from './screenScales';

/** Months side by side, as in Quarter and Year. Any `firstMonth` is a page's first. */
export type ColumnLayout = Size & {
  count: number;
  scale: ScreenScale;
  nameHeight: number;

  /** The space left of the first month, and right of the last. */
  margins: { left: number; right: number };

  /** The top left of a month's first day. */
  cornerOf: (month: Month) => Point;
  monthAt: (firstMonth: Month, x: number) => Month;
  dayAt: (firstMonth: Month, point: Point) => Day;
  isOnDay: (firstMonth: Month, point: Point) => boolean;
};

type Columns = Pick<ColumnLayout, 'count' | 'margins'> & {
  gap: number;
  rowCount: number;
  scaleOf: (width: number, rowHeight: number) => ScreenScale;
  firstRowOf: (month: Month) => number;
};

const LONGEST_MONTH = 31;
const BOTTOM_MARGIN = 6;

/** The longest month, after the most days that a week can have before its 1st. */
export const WALL_ROWS = LONGEST_MONTH + 6;

function columnLayout(columns: Columns, size: Size, pixelRatio: number): ColumnLayout {
  const { count, margins, gap } = columns;
  const nameHeight = size.height < 560 ? 22 : 28;
  const pitch = (size.width - margins.left - margins.right + gap) / count;
  const rowsHeight = size.height - nameHeight - BOTTOM_MARGIN;
  const rowHeight = toWholePixels(rowsHeight / columns.rowCount, pixelRatio);

  const cornerOf = (month: Month): Point => ({
    x: margins.left + (month % count) * pitch,
    y: nameHeight + columns.firstRowOf(month) * rowHeight
  });
  const monthAt = (firstMonth: Month, x: number): Month =>
    firstMonth + clamp(Math.floor((x - margins.left + gap / 2) / pitch), 0, count - 1);

  return {
    ...size,
    count,
    margins,
    nameHeight,
    scale: columns.scaleOf(pitch - gap, rowHeight),
    cornerOf,
    monthAt,
    dayAt(firstMonth, { x, y }) {
      const month = monthAt(firstMonth, x);
      return dayAtHeight(month, y - cornerOf(month).y, rowHeight);
    },
    isOnDay(firstMonth, { x, y }) {
      const month = monthAt(firstMonth, x);
      const row = (y - cornerOf(month).y) / rowHeight;
      const isWithinSides = x >= margins.left - gap && x <= size.width - margins.right + gap;
      return isWithinSides && row >= 0 && row < dayCount(monthRange(month));
    }
  };
}

/** Its margins are wide enough for a finger to push past the months. */
export function quarterLayout(size: Size, pixelRatio: number): ColumnLayout {
  const columns = {
    count: 3,
    margins: { left: 14, right: 14 },
    gap: 4,
    rowCount: LONGEST_MONTH,
    scaleOf: quarterScale,
    firstRowOf: () => 0
  };
  return columnLayout(columns, size, pixelRatio);
}

/** A wall planner: each month starts on its weekday's row, so that weekends line up. */
export function yearLayout(size: Size, pixelRatio: number, firstWeekday: number): ColumnLayout {
  const isWide = size.width >= 600;
  const columns = {
    count: 12,
    margins: isWide ? { left: 28, right: 12 } : { left: 16, right: 5 },
    gap: isWide ? 4 : 1.5,
    rowCount: WALL_ROWS,
    scaleOf: yearScale,
    firstRowOf: (month: Month) => modulo(weekdayOf(firstDayOf(month)) - firstWeekday, 7)
  };
  return columnLayout(columns, size, pixelRatio);
}
