import type { Day, DayRange, Month, Plan, PlanOccurrence } from '@/lib/types';

import { monthRange, weekendsWithin, yearRange } from './days';
import type { OccurrenceLookup } from './occurrences';
import { covers, dayCount, gapsBetween, intersection, totalDays } from './ranges';

export const FREE_FILTERS = ['any', 'weekends', '7', '14'] as const;

export type FreeFilter = (typeof FREE_FILTERS)[number];

/** The part of a stretch that lies in one month. */
export type StretchPart = DayRange & {
  stretch: DayRange;

  /** Its longest run without a bar, for the label. A birthday's bar can lie on a free day. */
  room: DayRange | undefined;
  hasMostRoom: boolean;
};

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

function longest<Item>(
  items: Item[],
  rangeOf: (item: Item) => DayRange | undefined
): Item | undefined {
  const lengths = items.map(rangeOf).map((range) => (range ? dayCount(range) : 0));
  return items[lengths.indexOf(Math.max(...lengths))];
}

/** Cuts stretches at the ends of `months`, and gives each month its parts. */
export function partsByMonth(
  stretches: DayRange[],
  months: Month[],
  lookup: OccurrenceLookup
): StretchPart[][] {
  const monthDays = months.map(monthRange);
  const byMonth = months.map((): StretchPart[] => []);
  for (const stretch of stretches) {
    const parts = monthDays.flatMap((days, index) => {
      const cut = intersection(stretch, days);
      if (!cut) return [];
      const room = longest(gapsBetween(lookup(cut), cut), (run) => run);
      const part = { ...cut, stretch, room, hasMostRoom: false };
      byMonth[index].push(part);
      return part;
    });
    const roomiest = longest(parts, (part) => part.room);
    if (roomiest) roomiest.hasMostRoom = true;
  }
  return byMonth;
}
