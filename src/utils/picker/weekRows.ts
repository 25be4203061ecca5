import type { Day, DayRange, Month } from '@/lib/types';

import { ALL_DAYS, FIRST_MONTH, firstDayOf, LAST_MONTH, monthOf, monthRange } from '../days';
import { clamp } from '../numbers';
import { intersection } from '../ranges';

// The picker is one column of weeks in which each new month steps down a row. A day's row is
// therefore its week's number plus its month's, so that 1941 costs the same to find as today.

export type WeekRow = {
  month: Month;

  /** The day that the first column stands for, even when it lies outside the month. */
  weekStart: Day;

  /** None when the month begins in the first column and this row holds only its name. */
  days: DayRange | null;
  namesMonth: boolean;
};

export type WeekGrid = {
  rowCount: number;
  rowOf: (day: Day) => number;
  columnOf: (day: Day) => number;
  nameRowOf: (month: Month) => number;
  rowAt: (row: number) => WeekRow;

  /** The day in a cell, or the month's nearest day when the cell is blank. */
  dayAt: (row: number, column: number) => Day;

  /** A range cut to a row and a day on each side, which is all that decides how the row looks. */
  nearRow: (range: DayRange | null, row: number) => DayRange | null;
};

const MEAN_ROWS_PER_MONTH = 30.436875 / 7 + 1;

/** `firstWeekday` is 0 for Monday to 6 for Sunday. */
export function createWeekGrid(firstWeekday: number): WeekGrid {
  // 1 Jan 1900 was a Monday. The origin is the start of the last week that begins before it.
  const origin = ALL_DAYS.start + firstWeekday - 7;
  const rowIn = (month: Month, day: Day): number =>
    Math.floor((day - origin) / 7) + month - FIRST_MONTH;
  const rowOf = (day: Day): number => rowIn(monthOf(day), day);
  const nameRowOf = (month: Month): number => rowIn(month, firstDayOf(month) - 1);
  const rowCount = rowOf(ALL_DAYS.end) + 1;

  function rowAt(row: number): WeekRow {
    let month = Math.min(FIRST_MONTH + Math.floor(row / MEAN_ROWS_PER_MONTH) + 1, LAST_MONTH);
    while (month > FIRST_MONTH && nameRowOf(month) > row) month--;
    const weekStart = origin + (row - month + FIRST_MONTH) * 7;
    const inMonth = monthRange(month);
    const start = Math.max(weekStart, inMonth.start);
    const end = Math.min(weekStart + 6, inMonth.end);
    const days = start <= end ? { start, end } : null;
    return { month, weekStart, days, namesMonth: row === nameRowOf(month) };
  }

  function dayAt(row: number, column: number): Day {
    const { month, weekStart } = rowAt(clamp(row, 0, rowCount - 1));
    const { start, end } = monthRange(month);
    return clamp(weekStart + clamp(column, 0, 6), start, end);
  }

  function nearRow(range: DayRange | null, row: number): DayRange | null {
    if (!range || row < rowOf(range.start) || row > rowOf(range.end)) return null;
    const { weekStart } = rowAt(row);
    return intersection(range, { start: weekStart - 1, end: weekStart + 7 });
  }

  return {
    rowCount,
    rowOf,
    columnOf: (day) => (day - origin) % 7,
    nameRowOf,
    rowAt,
    dayAt,
    nearRow
  };
}
