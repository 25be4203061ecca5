import { MAX_PLAN_DAYS } from '@/lib/constants';
import type { Day, DayRange } from '@/lib/types';

import { ALL_DAYS, sameDateIn, yearOf } from './days';
import { findFree, requestedPart } from './freeDays';
import { clamp } from './numbers';
import type { OccurrenceLookup } from './occurrences';
import { dayCount, rangeBetween, singleDay } from './ranges';

export type RangeEnd = keyof DayRange;
export type QuickChoice = 'weekends' | '7';

export type RangeChoice = {
  range: DayRange | null;

  /** The end that the next tap sets. With none, the next tap starts a new range. */
  openEnd?: RangeEnd;
  notice?: 'tooLong' | 'noWeekend' | 'noWeek' | 'tapStart' | 'tapEnd';

  /** The quick choice that found this range, so that another tap on it looks further. */
  foundBy?: QuickChoice;

  /** During a drag: the day that stays put, and the choice that a cancelled touch restores. */
  drag?: { anchor: Day; before: RangeChoice };
};

export type ChoiceAction =
  | { type: 'tap' | 'dragStart' | 'dragTo'; day: Day }
  | { type: 'dragEnd' | 'dragCancel' | 'clear' }
  | { type: 'openEnd'; end: RangeEnd }
  | { type: 'quick'; kind: QuickChoice; found: DayRange | null };

/** The range of a drag from `anchor` to `day`, which stops at the longest that a plan may be. */
function draggedRange(anchor: Day, day: Day): DayRange {
  const reach = MAX_PLAN_DAYS - 1;
  return rangeBetween(anchor, clamp(day, anchor - reach, anchor + reach));
}

function afterTap({ range, openEnd }: RangeChoice, day: Day): RangeChoice {
  const started: RangeChoice = { range: singleDay(day), openEnd: 'end' };
  if (!range || !openEnd) return started;
  const completed = rangeBetween(openEnd === 'end' ? range.start : range.end, day);
  if (dayCount(completed) > MAX_PLAN_DAYS) return { ...started, notice: 'tooLong' };
  return { range: completed };
}

/** A drag that begins on an end of the range moves that end. Any other starts a new range. */
function anchorFor(range: DayRange | null, day: Day): Day {
  if (range?.start === day) return range.end;
  return range?.end === day ? range.start : day;
}

export function nextChoice(choice: RangeChoice, action: ChoiceAction): RangeChoice {
  const { range, drag } = choice;
  switch (action.type) {
    case 'tap':
      return afterTap(choice, action.day);
    case 'dragStart': {
      const anchor = anchorFor(range, action.day);
      return { range: draggedRange(anchor, action.day), drag: { anchor, before: choice } };
    }
    case 'dragTo':
      return drag ? { range: draggedRange(drag.anchor, action.day), drag } : choice;
    case 'dragEnd':
      if (!drag || !range) return choice;

      // A hold that never left a new day was a slow tap.
      return dayCount(range) === 1 && anchorFor(drag.before.range, range.start) === range.start
        ? afterTap(drag.before, range.start)
        : { range };
    case 'dragCancel':
      return drag?.before ?? choice;
    case 'openEnd':
      if (!range) return choice;
      return { range, openEnd: action.end, notice: action.end === 'end' ? 'tapEnd' : 'tapStart' };
    case 'quick':
      if (action.found) return { range: action.found, foundBy: action.kind };
      return { ...choice, notice: action.kind === 'weekends' ? 'noWeekend' : 'noWeek' };
    case 'clear':
      return { range: null };
  }
}

/** The first free weekend or free week that starts on `from` or in the two years after it. */
export function nextFree(busy: OccurrenceLookup, from: Day, kind: QuickChoice): DayRange | null {
  const bounds = { start: from, end: Math.min(sameDateIn(yearOf(from) + 2, from), ALL_DAYS.end) };
  const [match] = findFree(busy, bounds, kind);
  return match && match.end <= ALL_DAYS.end ? requestedPart(match, kind) : null;
}
