import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/mini';

import { FIRST_YEAR, KINDS, LAST_YEAR, MAX_PLAN_DAYS, MAX_TITLE_LENGTH } from '@/lib/constants';
import type { Plan } from '@/lib/types';

import { isYearlyKind, storedRange } from './occurrences';
import { dayCount } from './ranges';

// The rules of a plan, for the form, storage and backups alike. A message is a `PlanFault`.

export const PLAN_FAULTS = [
  'titleBlank',
  'titleLong',
  'date',
  'endsBeforeStart',
  'tooLong',
  'repeat'
] as const;

export type PlanFault = (typeof PLAN_FAULTS)[number];

/** An emoji counts as one character, as it does to the person who types it. */
function isShortEnough(title: string): boolean {
  return title.length <= MAX_TITLE_LENGTH || countGraphemes(title) <= MAX_TITLE_LENGTH;
}

export const titleSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'titleBlank'), z.refine(isShortEnough, 'titleLong'));

const DATE_FAULT = { error: 'date', abort: true };

const dateSchema = z.iso
  .date(DATE_FAULT)
  .check(z.refine((iso) => iso >= `${FIRST_YEAR}` && iso < `${LAST_YEAR + 1}`, DATE_FAULT));

function faultBetweenFields(plan: Omit<Plan, 'leavesDaysFree'>): PlanFault | null {
  const days = dayCount(storedRange(plan));
  if (days < 1) return 'endsBeforeStart';
  if (days > MAX_PLAN_DAYS) return 'tooLong';
  return plan.repeatsYearly === isYearlyKind(plan.kind) ? null : 'repeat';
}

const fieldsSchema = z
  .object({
    id: z.string().check(z.minLength(1)),
    title: titleSchema,
    kind: z.enum(KINDS),
    startDate: dateSchema,
    endDate: dateSchema,
    repeatsYearly: z.boolean(),
    createdAt: z.number(),
    updatedAt: z.number(),
    leavesDaysFree: z.nullish(z.boolean())
  })
  .check(({ value, issues }) => {
    const message = faultBetweenFields(value);
    if (message) issues.push({ code: 'custom', message, input: value });
  });

export const planSchema = z.pipe(
  fieldsSchema,
  z.transform(({ leavesDaysFree, ...plan }): Plan =>
    // Frozen, so that a plan which has passed need never be checked again.
    Object.freeze(leavesDaysFree && !plan.repeatsYearly ? { ...plan, leavesDaysFree } : plan)
  )
);
