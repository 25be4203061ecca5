import type { Day, DayRange, Plan, PlanOccurrence } from '@/lib/types';

import { weekendsWithin, yearRange } from './days';
import type { OccurrenceLookup } from './occurrences';
import { covers, dayCount, gapsBetween, totalDays } from './ranges';

export const FREE_FILTERS = ['any', 'weekends', '7', '14'] as const;

export type FreeFilter = (typeof FREE_FILTERS)[number];

/** Whether a plan makes its days busy. Every count, list, note and search asks this. */
export type FreeRule = (plan: Plan) => boolean;

export function freeRule(yearlyLeaveDayFree: boolean): FreeRule {
  return (plan) => !(plan.repeatsYearly ? yearlyLeaveDayFree : plan.leavesDaysFree);
}

/** Narrows a lookup to the occurrences that make a day busy. */
export function busyOnly(lookup: OccurrenceLookup, takesDays: FreeRule): OccurrenceLookup {
  return (range) => lookup(range).filter(({ plan }) => takesDays(plan));
}

/** How many days of a range the occurrences cover. */
export function busyDayCount(occurrences: PlanOccurrence[], range: DayRange): number {
  return dayCount(range) - totalDays(gapsBetween(occurrences, range));
}

/** The days of a year that count: in the current year, only today and later. */
export function countedDays(year: number, today: Day): DayRange {
  const days = yearRange(year);
  return covers(days, today) ? { start: today, end: days.end } : days;
}

/** The free ranges that start inside `bounds` and match a filter. Each weekend is its own range. */
export function findFree(busy: OccurrenceLookup, bounds: DayRange, filter: FreeFilter): DayRange[] {
  if (filter === 'weekends') {
    // A weekend belongs to its Saturday, so the Sunday may lie just past the bounds.
    const withSunday = { start: bounds.start, end: bounds.end + 1 };
    return gapsBetween(busy(withSunday), withSunday)
      .flatMap(weekendsWithin)
      .filter((weekend) => dayCount(weekend) === 2);
  }
  const shortest = filter === 'any' ? 1 : Number(filter);
  return gapsBetween(busy(bounds), bounds).filter((stretch) => dayCount(stretch) >= shortest);
}

/** What a filter asks for out of a match: its first 7 or 14 days, or else all of it. */
export function requestedPart(match: DayRange, filter: FreeFilter): DayRange {
  if (filter === 'any' || filter === 'weekends') return match;
  return { start: match.start, end: match.start + Number(filter) - 1 };
}
