import { TOUCH_SIZE } from '@/lib/constants';

import type { MonthScale } from './monthGeometry';
import { clamp } from './numbers';

const SCREEN_LANES = 4;
const LONGEST_MONTH = 31;

export type ScreenScale = MonthScale & {
  numberFont: number;
  letterFont: number;

  /** Where the weekday's letter stands, next to the day's number. */
  letters: 'under' | 'beside' | 'none';

  /** Whether "+n" has room. Without it, a crowded day gets a plain mark. */
  countsMore: boolean;
};

/** Rows are whole device pixels, or a column of text lines would drift away from them. */
function toWholePixels(length: number, pixelRatio: number): number {
  return Math.max(Math.floor(length * pixelRatio), 1) / pixelRatio;
}

export function dayListScale(width: number, textScale: number, pixelRatio: number): ScreenScale {
  return {
    width,
    rowHeight: toWholePixels(TOUCH_SIZE * Math.max(textScale * 0.9, 1), pixelRatio),
    gutter: 50,
    gap: 5,
    radius: 11,
    barFont: 15 * textScale,
    maxLanes: SCREEN_LANES,
    moreWidth: TOUCH_SIZE,
    numberFont: 16 * textScale,
    letterFont: 11 * textScale,
    letters: 'under',
    countsMore: true
  };
}

/** A month of Quarter or Year, which must fit whole, so its text follows its size. */
export function columnScale(width: number, height: number, pixelRatio: number): ScreenScale {
  const rowHeight = toWholePixels(height / LONGEST_MONTH, pixelRatio);
  const isNarrow = width < 56;
  const numberFont = clamp(
    Math.min(rowHeight * 0.7, isNarrow ? width * 0.27 : 8 + width / 36),
    6,
    15
  );
  const countsMore = width >= 90;
  return {
    width,
    rowHeight,
    gutter: Math.round(numberFont * (isNarrow ? 1.5 : 2.75)),
    gap: countsMore ? 2.5 : 1,
    radius: isNarrow ? 4 : 6,
    barFont: clamp(Math.min(rowHeight * 0.72, width * 0.33), 7, width < 200 ? 11 : 15),
    maxLanes: SCREEN_LANES,
    moreWidth: countsMore ? Math.round(numberFont * 1.7) : 3,
    numberFont,
    letterFont: numberFont * 0.76,
    letters: isNarrow ? 'none' : 'beside',
    countsMore
  };
}
