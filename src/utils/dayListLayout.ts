import type { Day, Month } from '@/lib/types';

import { firstDayOf, monthOf } from './days';
import { dayAtHeight } from './monthGeometry';

/** Where things lie in the Day list's scrolling content: a heading, then day rows, twelve times. */
export type DayListLayout = {
  height: number;
  rowHeight: number;
  headingHeight: number;
  topOf: (day: Day) => number;
  monthAt: (y: number) => Month;
  dayAt: (y: number) => Day;
};

export function dayListLayout(
  year: number,
  rowHeight: number,
  headingHeight: number
): DayListLayout {
  const january = year * 12;
  const topOf = (day: Day): number =>
    (day - firstDayOf(january)) * rowHeight + (monthOf(day) - january + 1) * headingHeight;

  function monthAt(y: number): Month {
    let month = january + 11;
    while (month > january && topOf(firstDayOf(month)) - headingHeight > y) month--;
    return month;
  }

  function dayAt(y: number): Day {
    const month = monthAt(y);
    return dayAtHeight(month, y - topOf(firstDayOf(month)), rowHeight);
  }

  const height = topOf(firstDayOf(january + 12) - 1) + rowHeight;
  return { height, rowHeight, headingHeight, topOf, monthAt, dayAt };
}
