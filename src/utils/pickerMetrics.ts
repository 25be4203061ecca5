import { TOUCH_SIZE } from '@/lib/constants';

export type PickerMetrics = {
  width: number;
  cellWidth: number;
  rowHeight: number;

  /** The height of the range's band, and the width of its round ends. Plan lines lie below it. */
  disc: number;
  linePitch: number;
  fontSize: number;
};

export const PLAN_LINES = 3;
export const FEWEST_WEEK_ROWS = 5;

export function pickerMetrics(width: number, isShort: boolean, textScale: number): PickerMetrics {
  const rowHeight = isShort ? TOUCH_SIZE : 50;
  const disc = isShort ? 33 : 36;
  return {
    width,
    cellWidth: width / 7,
    rowHeight,
    disc,
    linePitch: (rowHeight - disc - 1) / PLAN_LINES,
    fontSize: Math.min(16 * textScale, disc * 0.66)
  };
}
