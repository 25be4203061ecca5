import { z } from 'zod/mini';

import { FIRST_YEAR, KINDS } from '@/lib/constants';
import type { Day, DayRange, Kind, Plan, PlanOccurrence } from '@/lib/types';

import { ALL_DAYS, dayOfMonth, fromIso, sameDateIn, toIso, yearOf } from './days';
import { isYearlyKind } from './occurrences';
import { titleSchema } from './planSchema';
import { isSameRange } from './ranges';

/** The plan sheet's values. */
export type Draft = {
  title: string;
  kind: Kind;

  /** For a yearly kind, the occurrence that the calendar shows. */
  range: DayRange | null;

  /** A yearly kind's first year, as typed. While null, it is the chosen date's year. */
  since: string | null;
  leavesDaysFree: boolean;
};

export type ValidDraft = Draft & { range: DayRange };

export type DraftFault =
  'titleBlank' | 'titleLong' | 'noDates' | 'sinceNotYear' | 'sinceLate' | 'sinceNoLeapDay';

// Anything but spaces, controls, lone marks and the fillers that draw nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

const HALF_A_YEAR = 183;

export function newDraft(plans: Plan[], range: DayRange | null): Draft {
  // Never a yearly kind, so that nothing repeats by accident.
  let newest: Plan | undefined;
  for (const plan of plans) {
    if (!plan.repeatsYearly && (!newest || plan.createdAt >= newest.createdAt)) newest = plan;
  }
  return { title: '', kind: newest?.kind ?? 'trip', range, since: null, leavesDaysFree: false };
}

export function draftOf({ plan, start, end }: PlanOccurrence): Draft {
  const isFirst = fromIso(plan.startDate) === start;
  return {
    title: plan.title,
    kind: plan.kind,
    range: { start, end },
    since: isFirst ? null : plan.startDate.slice(0, 4),
    leavesDaysFree: plan.leavesDaysFree ?? false
  };
}

/** The first year after a change of dates. Going back to a past year and tapping there names it. */
export function sinceAfter(
  draft: Draft,
  chosen: DayRange | null,
  initial: Draft,
  today: Day
): Draft['since'] {
  if (!chosen) return draft.since;
  if (isSameRange(chosen, initial.range)) return draft.since ?? initial.since;
  const before = (draft.range ?? initial.range)?.start ?? today;
  const year = yearOf(chosen.start);
  const wentBack =
    year < yearOf(today) &&
    year !== yearOf(before) &&
    Math.abs(chosen.start - before) > HALF_A_YEAR;
  return wentBack ? null : draft.since;
}

export function firstYearOf({ since, range }: Pick<Draft, 'since' | 'range'>, today: Day): number {
  return since === null ? yearOf(range?.start ?? today) : Number(since);
}

/** The date that repeats. An opened 28 Feb can stand for a 29 Feb. */
function repeatedDay({ range }: ValidDraft, opened?: PlanOccurrence): Day {
  return opened?.start === range.start ? fromIso(opened.plan.startDate) : range.start;
}

function sinceFault(draft: ValidDraft, today: Day, opened?: PlanOccurrence): DraftFault | null {
  if (draft.since === null || !isYearlyKind(draft.kind)) return null;
  const year = Number(draft.since);
  if (!/^\d{4}$/.test(draft.since) || year < FIRST_YEAR) return 'sinceNotYear';
  if (year > yearOf(Math.max(draft.range.start, today))) return 'sinceLate';
  const repeated = repeatedDay(draft, opened);
  return dayOfMonth(sameDateIn(year, repeated)) === dayOfMonth(repeated) ? null : 'sinceNoLeapDay';
}

/** The picker can give only a valid range, so it need only be there. A message is a `DraftFault`. */
export function draftSchemaFor(
  today: Day,
  opened?: PlanOccurrence
): z.ZodMiniType<ValidDraft, Draft> {
  return z
    .object({
      title: titleSchema.check(z.regex(VISIBLE, 'titleBlank')),
      kind: z.enum(KINDS),
      range: z.pipe(z.custom<DayRange | null>(), z.custom<DayRange>(Boolean, 'noDates')),
      since: z.nullable(z.string().check(z.trim())),
      leavesDaysFree: z.boolean()
    })
    .check(({ value, issues }) => {
      const message = sinceFault(value, today, opened);
      if (message) issues.push({ code: 'custom', message, input: value, path: ['since'] });
    });
}

export function planFromDraft(
  draft: ValidDraft,
  { id, createdAt }: Pick<Plan, 'id' | 'createdAt'>,
  now: number,
  opened?: PlanOccurrence
): Plan {
  const { title, kind, range, since } = draft;
  const repeatsYearly = isYearlyKind(kind);
  const start =
    repeatsYearly && since !== null
      ? sameDateIn(Number(since), repeatedDay(draft, opened))
      : range.start;
  return {
    id,
    title,
    kind,
    startDate: toIso(start),

    // The last repeat can spill past 2100.
    endDate: toIso(Math.min(start + range.end - range.start, ALL_DAYS.end)),
    repeatsYearly,
    createdAt,
    updatedAt: now,
    ...(draft.leavesDaysFree && !repeatsYearly && { leavesDaysFree: true })
  };
}

/** Whether the drafts would save the same plan. */
export function isSameDraft(one: Draft, other: Draft, today: Day): boolean {
  const isSameOption = isYearlyKind(one.kind)
    ? firstYearOf(one, today) === firstYearOf(other, today)
    : one.leavesDaysFree === other.leavesDaysFree;
  return (
    one.title.trim() === other.title.trim() &&
    one.kind === other.kind &&
    isSameRange(one.range, other.range) &&
    isSameOption
  );
}
