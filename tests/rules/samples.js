import fc from 'fast-check';

import { KINDS } from '@/lib/constants';
import { fromIso, toIso } from '@/utils/days';

import { plan } from '../support/plans.mjs';

/** A date without a year is in 2027. */
export const day = (date) => fromIso(date.length === 5 ? `2027-${date}` : date);
export const range = (start, end = start) => ({ start: day(start), end: day(end) });
export const written = ({ start, end }) => `${toIso(start)} ${toIso(end)}`;

const anyPlan = fc.record({
  title: fc.string({ unit: 'grapheme', maxLength: 20 }).map((text) => `<${text}>`),
  kind: fc.constantFrom(...KINDS),
  start: fc.integer({ min: day('2026-10-01'), max: day('12-31') }),
  extraDays: fc.oneof({ arbitrary: fc.nat(12), weight: 8 }, { arbitrary: fc.nat(365), weight: 1 })
});

export const anyPlans = fc.array(anyPlan, { maxLength: 90, size: 'max' }).map((drafts) =>
  drafts.map(({ title, kind, start, extraDays }, index) => ({
    ...plan(title, toIso(start), toIso(start + extraDays), kind),
    id: `plan-${index}`
  }))
);
