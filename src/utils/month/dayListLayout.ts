import { FIRST_YEAR, LAST_YEAR } from '@/lib/constants';
import type { Day, Month } from '@/lib/types';

import { firstDayOf, monthOf } from '../days';
import { clamp } from '../numbers';
import { dayAtHeight } from './monthGeometry';

/** Where things lie in the Day list's scrolling content: a heading, then day rows, and so on. */
export type DayListLayout = {
  height: number;
  topOf: (day: Day) => number;
  monthAt: (y: number) => Month;
  dayAt: (y: number) => Day;
};

export const HEADING_HEIGHT = 40;

/** The years to each side of the middle one. All two centuries would outgrow a phone's floats. */
export const LIST_REACH = 10;

const MEAN_MONTH_DAYS = 30.44;

export function dayListLayout(middleYear: number, rowHeight: number): DayListLayout {
  const first = Math.max(middleYear - LIST_REACH, FIRST_YEAR) * 12;
  const last = Math.min(middleYear + LIST_REACH, LAST_YEAR) * 12 + 11;
  const topOf = (day: Day): number =>
    (day - firstDayOf(first)) * rowHeight + (monthOf(day) - first + 1) * HEADING_HEIGHT;

  function monthAt(y: number): Month {
    const estimate = first + Math.floor(y / (MEAN_MONTH_DAYS * rowHeight + HEADING_HEIGHT));
    let month = clamp(estimate + 1, first, last);
    while (month > first && topOf(firstDayOf(month)) - HEADING_HEIGHT > y) month--;
    return month;
  }

  function dayAt(y: number): Day {
    const month = monthAt(y);
    return dayAtHeight(month, y - topOf(firstDayOf(month)), rowHeight);
  }

  return { height: topOf(firstDayOf(last + 1) - 1) + rowHeight, topOf, monthAt, dayAt };
}
