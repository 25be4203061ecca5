import type { Day, DayRange } from '@/lib/types';

import { ALL_DAYS, sameDateIn, yearOf } from '../days';
import { findFree, requestedPart } from '../freeDays';
import type { OccurrenceLookup } from '../occurrences';

export type QuickChoice = 'weekends' | '7';

/** The first free weekend or free week that starts on `from` or in the two years after it. */
export function nextFree(busy: OccurrenceLookup, from: Day, kind: QuickChoice): DayRange | null {
  const bounds = { start: from, end: Math.min(sameDateIn(yearOf(from) + 2, from), ALL_DAYS.end) };
  const [match] = findFree(busy, bounds, kind);
  return match && match.end <= ALL_DAYS.end ? requestedPart(match, kind) : null;
}
