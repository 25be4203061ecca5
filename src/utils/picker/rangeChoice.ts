import { MAX_PLAN_DAYS } from '@/lib/constants';
import type { Day, DayRange } from '@/lib/types';

import { ALL_DAYS } from '../days';
import { clamp } from '../numbers';
import { covers, dayCount, isSameRange, rangeBetween, singleDay } from '../ranges';

export type RangeEnd = keyof DayRange;

/** What a tap does to a finished range: start another, move it, or move it and await no end. */
export type TapHabit = 'restart' | 'move' | 'yearly';

export type ChoiceNotice = 'tooLong' | 'noWeekend' | 'noWeek';

type Drag = {
  /** The choice that a cancelled touch restores. */
  before: RangeChoice;
  origin: Day;

  /** The day that stays put. Without one, the whole range moves. */
  anchor?: Day;
  hasMoved: boolean;

  /** 1 or -1 when the range can follow the finger no further that way, else 0. */
  blocked: number;
};

export type RangeChoice = {
  range: DayRange | null;

  /** Absent once the range is finished. `start` and `end` were tapped in the summary. */
  awaits?: 'secondDay' | RangeEnd;

  /** The other reading of a tap that replaced a finished range. */
  other?: { sets: RangeEnd; range: DayRange };
  notice?: ChoiceNotice;

  /** A quick choice found this range. */
  isAnswer?: boolean;
  drag?: Drag;
};

export type ChoiceAction =
  | { type: 'tap' | 'dragStart' | 'dragTo'; day: Day }
  | { type: 'dragEnd' | 'dragCancel' }
  | { type: 'ask'; end: RangeEnd }
  | { type: 'set' | 'answer'; range: DayRange | null }
  | { type: 'notice'; notice: ChoiceNotice };

const isValid = (range: DayRange): boolean =>
  range.start <= range.end && dayCount(range) <= MAX_PLAN_DAYS;

/** The range with one end on `day` and its length kept, as far as 1900 and 2100 allow. */
function movedTo(range: DayRange, end: RangeEnd, day: Day): DayRange {
  const shift = day - range[end];
  return {
    start: Math.max(range.start + shift, ALL_DAYS.start),
    end: Math.min(range.end + shift, ALL_DAYS.end)
  };
}

/** The range with one end on `day`. The other stays where it can, and else the length does. */
function withEndOn(range: DayRange, end: RangeEnd, day: Day): DayRange {
  const changed = { start: range.start, end: range.end, [end]: day };
  return isValid(changed) ? changed : movedTo(range, end, day);
}

/** The tapped day as the nearer end of the old range, unless that is what the tap gave anyway. */
function otherReading(old: DayRange, day: Day, given: DayRange): RangeChoice['other'] {
  const sets = day - old.start < old.end - day || day < old.start ? 'start' : 'end';
  const range = { ...old, [sets]: day };
  return isValid(range) && !isSameRange(range, given) ? { sets, range } : undefined;
}

export function endSetByTap({ range, awaits }: RangeChoice, habit: TapHabit): RangeEnd {
  const completes = awaits === 'secondDay' && habit !== 'yearly';
  return range && (awaits === 'end' || completes) ? 'end' : 'start';
}

function afterTap(choice: RangeChoice, day: Day, habit: TapHabit): RangeChoice {
  const { range, awaits } = choice;
  const started: RangeChoice = { range: singleDay(day), awaits: 'secondDay' };
  if (!range) return habit === 'yearly' ? { range: started.range } : started;
  if (awaits === 'end') return { range: withEndOn(range, 'end', day) };

  const moved = movedTo(range, 'start', day);
  if (habit === 'yearly') return { range: moved, other: otherReading(range, day, moved) };
  if (awaits === 'start') {
    return { ...started, range: dayCount(range) === 1 ? moved : withEndOn(range, 'start', day) };
  }
  if (awaits === 'secondDay') {
    const completed = rangeBetween(range.start, day);
    return isValid(completed) ? { range: completed } : { ...started, notice: 'tooLong' };
  }
  const given = habit === 'move' ? moved : singleDay(day);
  return { ...started, range: given, other: otherReading(range, day, given) };
}

/** A drag from an end moves that end, one from inside moves the range, and any other starts anew. */
function anchorFor(range: DayRange | null, day: Day): Day | undefined {
  if (!range || !covers(range, day)) return day;
  if (range.start === day) return range.end;
  return range.end === day ? range.start : undefined;
}

function draggedTo(drag: Drag, day: Day): RangeChoice {
  const { origin, anchor = origin, before } = drag;
  const whole = drag.anchor === undefined ? before.range : null;
  const reached = whole
    ? origin + clamp(day - origin, ALL_DAYS.start - whole.start, ALL_DAYS.end - whole.end)
    : clamp(day, anchor - MAX_PLAN_DAYS + 1, anchor + MAX_PLAN_DAYS - 1);
  return {
    range: whole
      ? movedTo(whole, 'start', whole.start + reached - origin)
      : rangeBetween(anchor, reached),
    drag: { ...drag, hasMoved: drag.hasMoved || day !== origin, blocked: Math.sign(day - reached) }
  };
}

/** A hold that went nowhere was a slow tap, unless it had picked up a finished range. */
function afterStillHold({ before, origin }: Drag, habit: TapHabit): RangeChoice {
  const wasPickedUp = !before.awaits && before.range !== null && covers(before.range, origin);
  return wasPickedUp ? before : afterTap(before, origin, habit);
}

/** The one reducer behind the picker and behind hold and drag in every view. */
export function nextChoice(
  choice: RangeChoice,
  action: ChoiceAction,
  habit: TapHabit
): RangeChoice {
  const { range, drag } = choice;
  switch (action.type) {
    case 'tap':
      return afterTap(choice, action.day, habit);
    case 'dragStart': {
      const { day } = action;
      const anchor = anchorFor(range, day);
      return draggedTo({ before: choice, origin: day, anchor, hasMoved: false, blocked: 0 }, day);
    }
    case 'dragTo':
      return drag ? draggedTo(drag, action.day) : choice;
    case 'dragEnd':
      if (!drag) return choice;
      return drag.hasMoved ? { range } : afterStillHold(drag, habit);
    case 'dragCancel':
      return drag?.before ?? choice;
    case 'ask':
      return range ? { range, awaits: action.end } : choice;
    case 'set':
    case 'answer':
      return { range: action.range, isAnswer: action.type === 'answer' };
    case 'notice':
      return { ...choice, notice: action.notice };
  }
}
