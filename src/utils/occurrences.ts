import { LAST_YEAR } from '@/lib/constants';
import type { Day, DayRange, Kind, Plan, PlanOccurrence } from '@/lib/types';

import { dayInMonth, fromIso, sameDateIn, yearOf, yearRange } from './days';
import { clamp } from './numbers';
import { overlaps } from './ranges';

/** Gives the occurrences that touch a range, earliest first and then longest first. */
export type OccurrenceLookup = (range: DayRange) => PlanOccurrence[];

// The viewed year, its neighbours and the picker's. More would grow with browsing.
const YEARS_KEPT = 4;

export function isYearlyKind(kind: Kind): boolean {
  return kind === 'birthday' || kind === 'anniversary';
}

export function isSeason({ plan }: PlanOccurrence): boolean {
  return plan.leavesDaysFree === true;
}

/** The repeat of a yearly range that is under way or comes next. */
export function comingRepeat(range: DayRange, firstYear: number, today: Day): DayRange {
  const repeatIn = (year: number): DayRange => {
    const start = sameDateIn(year, range.start);
    return { start, end: start + range.end - range.start };
  };

  // A year that is still being typed can be anything.
  let year = clamp(firstYear || 0, yearOf(today) - 1, LAST_YEAR);
  while (repeatIn(year).end < today) year++;
  return repeatIn(year);
}

export function storedRange(plan: Plan): DayRange {
  return { start: fromIso(plan.startDate), end: fromIso(plan.endDate) };
}

function inLaneOrder(one: PlanOccurrence, other: PlanOccurrence): number {
  return (
    one.start - other.start ||
    other.end - one.end ||
    one.plan.createdAt - other.plan.createdAt ||
    (one.plan.id < other.plan.id ? -1 : 1)
  );
}

/** Every occurrence that touches a year. `firsts` holds each plan on its stored dates. */
function occurrencesInYear(firsts: PlanOccurrence[], year: number): PlanOccurrence[] {
  const days = yearRange(year);
  const found: PlanOccurrence[] = [];
  for (const first of firsts) {
    const { plan } = first;
    if (!plan.repeatsYearly) {
      if (overlaps(first, days)) found.push(first);
      continue;
    }
    const monthOfYear = Number(plan.startDate.slice(5, 7)) - 1;
    const number = Number(plan.startDate.slice(8));

    // Last year's repeat can spill into this one.
    for (let startYear = year - 1; startYear <= year; startYear++) {
      const start = dayInMonth(startYear * 12 + monthOfYear, number);
      const end = start + first.end - first.start;
      if (start >= first.start && end >= days.start) found.push({ plan, start, end });
    }
  }
  return found.sort(inLaneOrder);
}

export function createOccurrenceLookup(plans: Plan[]): OccurrenceLookup {
  const firsts = plans.map((plan) => ({ plan, ...storedRange(plan) }));
  const recentYears = new Map<number, PlanOccurrence[]>();

  function inYear(year: number): PlanOccurrence[] {
    const occurrences = recentYears.get(year) ?? occurrencesInYear(firsts, year);
    recentYears.delete(year);
    recentYears.set(year, occurrences);
    if (recentYears.size > YEARS_KEPT) recentYears.delete([...recentYears.keys()][0]);
    return occurrences;
  }

  return (range) => {
    const found: PlanOccurrence[] = [];
    const firstYear = yearOf(range.start);
    for (let year = firstYear; year <= yearOf(range.end); year++) {
      // What began before a later year was found with the year before.
      const earliest = year === firstYear ? -Infinity : yearRange(year).start;
      for (const occurrence of inYear(year)) {
        if (occurrence.start > range.end) break;
        if (occurrence.end >= range.start && occurrence.start >= earliest) found.push(occurrence);
      }
    }
    return found;
  };
}
