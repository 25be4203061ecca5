import { TOUCH_SIZE } from '@/lib/constants';
import type { CalendarView } from '@/lib/types';

import { clamp } from '../numbers';
import type { MonthScale } from './monthScale';

const SCREEN_LANES = 4;
const SMALLEST_TITLE = 9;

export type ScreenScale = MonthScale & {
  view: CalendarView;
  numberFont: number;
  letterFont: number;
};

/** Rows are whole device pixels, or a column of text lines would drift away from them. */
export function toWholePixels(length: number, pixelRatio: number): number {
  return Math.max(Math.floor(length * pixelRatio), 1) / pixelRatio;
}

export function dayListScale(width: number, textScale: number, pixelRatio: number): ScreenScale {
  return {
    view: 'day',
    width,
    rowHeight: toWholePixels(TOUCH_SIZE * Math.max(textScale * 0.9, 1), pixelRatio),
    gutter: 50,
    margin: 5,
    gap: 5,
    radius: 11,
    maxLanes: SCREEN_LANES,
    moreWidth: TOUCH_SIZE - 5,
    widens: false,
    label: { largest: 15 * textScale, smallest: 11 * Math.min(textScale, 1.2), titleFirst: false },
    stripeWidth: 4,
    seasonTitle: 'byStripe',
    numberFont: 16 * textScale,
    letterFont: 11 * textScale
  };
}

// Quarter and Year must fit whole, so their text follows their size and not the system's.

export function quarterScale(width: number, rowHeight: number): ScreenScale {
  const numberFont = clamp(Math.min(rowHeight * 0.72, 8 + width / 36), 6, 15);
  const largest = clamp(rowHeight * 0.72, SMALLEST_TITLE, width < 200 ? 12 : 15);
  return {
    view: 'quarter',
    width,
    rowHeight,
    gutter: Math.round(numberFont * 2.75),
    margin: 2,
    gap: 2,
    radius: 6,
    maxLanes: SCREEN_LANES,
    moreWidth: Math.round(numberFont * 1.5),
    widens: false,
    label: { largest, smallest: SMALLEST_TITLE, titleFirst: false },
    stripeWidth: 2.5,
    seasonTitle: 'onFreeDays',
    numberFont,
    letterFont: numberFont * 0.76
  };
}

/** A month of the wall planner, whose bars lie over its numbers. */
export function yearScale(width: number, rowHeight: number): ScreenScale {
  const numberFont = clamp(Math.min(rowHeight * 0.86, width * 0.37), 6, 15);
  const smallest = clamp(width * 0.315, 8, 10);
  return {
    view: 'year',
    width,
    rowHeight,
    gutter: 0,
    margin: 0,
    gap: width < 45 ? 1 : 1.5,
    radius: width < 45 ? 4 : 6,
    maxLanes: SCREEN_LANES,
    moreWidth: Math.round(numberFont * 0.7),
    widens: true,
    label: { largest: clamp(width * 0.41, smallest, 14), smallest, titleFirst: false },
    stripeWidth: width < 45 ? 2 : 3,
    seasonTitle: 'nowhere',
    numberFont,
    letterFont: numberFont * 0.92
  };
}
