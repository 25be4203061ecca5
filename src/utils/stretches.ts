import { FIRST_YEAR, LAST_YEAR, MAX_PLAN_DAYS } from '@/lib/constants';
import type { Day, DayRange, Month, Plan } from '@/lib/types';

import { monthRange, yearOf, yearRange } from './days';
import { countedDays, findFree, type FreeFilter, requestedPart } from './freeDays';
import { isSeason, type OccurrenceLookup } from './occurrences';
import { dayCount, gapsBetween, intersection, singleDay } from './ranges';

/** A longest run of free days, or a free weekend. */
export type Stretch = DayRange & {
  /** No plan follows in the next year. Its `end` is then only that of its own year. */
  isOpen?: boolean;
  endedBy?: Plan;
};

/** The part of a stretch that lies in one month. */
export type StretchPart = DayRange & { stretch: Stretch; hasMostRoom: boolean };

/** The stretches that touch a year and match a filter. It gives the same list when asked again. */
export type StretchLookup = (year: number, filter: FreeFilter) => Stretch[];

const YEARS_SEARCHED = 5;

/** Where a stretch that reaches back to 1 January begins. */
function startBefore(busy: OccurrenceLookup, year: number, today: Day): Day {
  const newYear = yearRange(year).start;
  if (year === FIRST_YEAR || year === yearOf(today)) return newYear;
  const plans = busy(yearRange(year - 1));
  if (plans.length === 0) return newYear;
  const earliest = countedDays(year - 1, today).start;
  return plans.reduce((start, { end }) => Math.max(start, end + 1), earliest);
}

function wholeStretches(busy: OccurrenceLookup, year: number, today: Day): Stretch[] {
  const days = yearRange(year);
  return findFree(busy, countedDays(year, today), 'any').map((gap) => {
    const start = gap.start === days.start ? startBefore(busy, year, today) : gap.start;
    if (gap.end === days.end && year === LAST_YEAR) return { start, end: gap.end };
    const [next] = busy(gap.end === days.end ? yearRange(year + 1) : singleDay(gap.end + 1));
    return next
      ? { start, end: next.start - 1, endedBy: next.plan }
      : { start, end: gap.end, isOpen: true };
  });
}

export function createStretchLookup(busy: OccurrenceLookup, today: Day): StretchLookup {
  const known = new Map<string, Stretch[]>();

  function find(year: number, filter: FreeFilter): Stretch[] {
    if (filter === 'weekends') return findFree(busy, countedDays(year, today), filter);
    if (filter === 'any') return wholeStretches(busy, year, today);
    return stretchesIn(year, 'any').filter((one) => one.isOpen || dayCount(one) >= Number(filter));
  }

  function stretchesIn(year: number, filter: FreeFilter): Stretch[] {
    const key = `${year} ${filter}`;
    const stretches = known.get(key) ?? find(year, filter);
    known.set(key, stretches);
    return stretches;
  }
  return stretchesIn;
}

/** The first match of the next few years. */
export function matchAfter(
  stretchesIn: StretchLookup,
  year: number,
  filter: FreeFilter
): Stretch | null {
  for (let next = year + 1; next <= Math.min(year + YEARS_SEARCHED, LAST_YEAR); next++) {
    const [stretch] = stretchesIn(next, filter);
    if (stretch) return stretch;
  }
  return null;
}

/** The days that a stretch's + offers: what the filter asks for, within the limits of a plan. */
export function daysToPlan(stretch: Stretch, filter: FreeFilter): DayRange {
  const { start, end } = requestedPart(stretch, filter);
  return { start, end: Math.min(end, start + MAX_PLAN_DAYS - 1, yearRange(LAST_YEAR).end) };
}

/** The longest run of `days` that none of `taken` covers. A birthday can lie on a free day. */
export function roomIn(days: DayRange, taken: DayRange[]): DayRange | undefined {
  return gapsBetween(taken, days).sort((one, other) => dayCount(other) - dayCount(one))[0];
}

/** Cuts stretches at the ends of `months`, and gives each month its parts. */
export function partsByMonth(
  stretches: Stretch[],
  months: Month[],
  lookup: OccurrenceLookup
): StretchPart[][] {
  const monthDays = months.map(monthRange);
  const byMonth = months.map((): StretchPart[] => []);
  for (const stretch of stretches) {
    let roomiest = { part: null as StretchPart | null, days: 0 };
    monthDays.forEach((days, index) => {
      const cut = intersection(stretch, days);
      if (!cut) return;
      const part = { ...cut, stretch, hasMostRoom: false };
      byMonth[index].push(part);
      const bars = lookup(cut).filter((occurrence) => !isSeason(occurrence));
      const room = roomIn(cut, bars);
      if (room && dayCount(room) > roomiest.days) roomiest = { part, days: dayCount(room) };
    });
    if (roomiest.part) roomiest.part.hasMostRoom = true;
  }
  return byMonth;
}
