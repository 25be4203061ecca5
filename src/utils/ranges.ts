import type { Day, DayRange } from '@/lib/types';

export function dayCount({ start, end }: DayRange): number {
  return end - start + 1;
}

export function singleDay(day: Day): DayRange {
  return { start: day, end: day };
}

/** The range between two days, whichever comes first. */
export function rangeBetween(one: Day, other: Day): DayRange {
  return { start: Math.min(one, other), end: Math.max(one, other) };
}

export function covers(range: DayRange, day: Day): boolean {
  return range.start <= day && day <= range.end;
}

export function overlaps(one: DayRange, other: DayRange): boolean {
  return one.start <= other.end && other.start <= one.end;
}

export function intersection(one: DayRange, other: DayRange): DayRange | null {
  if (!overlaps(one, other)) return null;
  return { start: Math.max(one.start, other.start), end: Math.min(one.end, other.end) };
}

export function isSameRange(one: DayRange | null, other: DayRange | null): boolean {
  return one?.start === other?.start && one?.end === other?.end;
}

export function totalDays(ranges: DayRange[]): number {
  return ranges.reduce((sum, range) => sum + dayCount(range), 0);
}

/** The parts of `ranges` that lie inside `bounds`. */
export function partsWithin(ranges: DayRange[], bounds: DayRange): DayRange[] {
  return ranges.flatMap((range) => intersection(range, bounds) ?? []);
}

/** Splits a range into runs of days for which `valueOf` gives the same value. */
export function runsOf<Value>(
  range: DayRange,
  valueOf: (day: Day) => Value
): (DayRange & { value: Value })[] {
  const runs: (DayRange & { value: Value })[] = [];
  for (let day = range.start; day <= range.end; day++) {
    const value = valueOf(day);
    const run = runs[runs.length - 1];
    if (run && run.value === value) run.end = day;
    else runs.push({ start: day, end: day, value });
  }
  return runs;
}

/** The longest runs of days inside `bounds` that none of `ranges`, sorted by start, covers. */
export function gapsBetween(ranges: DayRange[], bounds: DayRange): DayRange[] {
  const gaps: DayRange[] = [];
  let start = bounds.start;
  for (const range of ranges) {
    if (range.start > bounds.end) break;
    if (range.start > start) gaps.push({ start, end: range.start - 1 });
    start = Math.max(start, range.end + 1);
  }
  if (start <= bounds.end) gaps.push({ start, end: bounds.end });
  return gaps;
}
