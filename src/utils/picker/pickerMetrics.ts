import { TOUCH_SIZE } from '@/lib/constants';
import type { Day, DayRange } from '@/lib/types';

export type PickerMetrics = {
  width: number;
  cellWidth: number;
  rowHeight: number;

  /** Where the range's band lies in a row. The numbers are centred in it, and plan lines follow. */
  bandTop: number;
  bandHeight: number;
  linePitch: number;
  fontSize: number;
};

export const PLAN_LINES = 3;

export function pickerMetrics(width: number, isShort: boolean, textScale: number): PickerMetrics {
  const bandHeight = isShort ? 28 : 32;
  return {
    width,
    cellWidth: width / 7,
    rowHeight: isShort ? TOUCH_SIZE : 50,
    bandTop: 2,
    bandHeight,
    linePitch: 4,
    fontSize: Math.min(16 * textScale, bandHeight * 0.68)
  };
}

export const BAND_RADIUS = 10;

/** The box of a range within one week's `days`. It is round where the range ends. */
export function bandStyle(
  range: DayRange,
  days: DayRange,
  weekStart: Day,
  { cellWidth, bandTop, bandHeight }: PickerMetrics
): Record<string, number> {
  const [start, end] = [Math.max(range.start, days.start), Math.min(range.end, days.end)];
  const leftRadius = start === range.start ? BAND_RADIUS : 0;
  const rightRadius = end === range.end ? BAND_RADIUS : 0;
  return {
    left: (start - weekStart) * cellWidth,
    top: bandTop,
    width: (end - start + 1) * cellWidth,
    height: bandHeight,
    borderTopLeftRadius: leftRadius,
    borderBottomLeftRadius: leftRadius,
    borderTopRightRadius: rightRadius,
    borderBottomRightRadius: rightRadius
  };
}
