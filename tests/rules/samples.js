import fc from 'fast-check';

import { KINDS } from '@/lib/constants';
import { fromIso, toIso } from '@/utils/days';
import { isYearlyKind } from '@/utils/occurrences';
import { textWidth } from '@/utils/textFit';

import { plan } from '../support/plans.mjs';

/** A date without a year is in 2027. */
export const day = (date) => fromIso(date.length === 5 ? `2027-${date}` : date);
export const range = (start, end = start) => ({ start: day(start), end: day(end) });
export const written = ({ start, end }) => `${toIso(start)} ${toIso(end)}`;

const anyPlan = fc.record({
  title: fc.string({ unit: 'grapheme', maxLength: 20 }).map((text) => `<${text}>`),
  kind: fc.constantFrom(...KINDS),
  isSeason: fc.nat(7).map((number) => number === 0),
  start: fc.integer({ min: day('2026-10-01'), max: day('12-31') }),
  extraDays: fc.oneof({ arbitrary: fc.nat(12), weight: 8 }, { arbitrary: fc.nat(365), weight: 1 })
});

export const anyPlans = fc.array(anyPlan, { maxLength: 90, size: 'max' }).map((drafts) =>
  drafts.map(({ title, kind, start, extraDays, isSeason }, index) => ({
    ...plan(title, toIso(start), toIso(start + extraDays), kind),
    ...(isSeason && !isYearlyKind(kind) && { leavesDaysFree: true }),
    id: `plan-${index}`
  }))
);

const ROUNDING = 1e-6;

const areApart = (a, b) =>
  a.left + a.width <= b.left + ROUNDING ||
  b.left + b.width <= a.left + ROUNDING ||
  a.top + a.height <= b.top + ROUNDING ||
  b.top + b.height <= a.top + ROUNDING;

export const liesIn = (inner, outer) =>
  inner.left >= outer.left - ROUNDING &&
  inner.top >= outer.top - ROUNDING &&
  inner.left + inner.width <= outer.left + outer.width + ROUNDING &&
  inner.top + inner.height <= outer.top + outer.height + ROUNDING;

/** The pairs of different owners that have boxes which overlap. */
export const collisions = (owners) =>
  owners.flatMap((boxes, at) =>
    owners
      .slice(at + 1)
      .flatMap((others) =>
        boxes.some((box) => others.some((other) => !areApart(box, other))) ? [[boxes, others]] : []
      )
  );

/** The box of each line's letters. */
export const inkOf = (label) =>
  (label?.lines ?? []).map(({ text, start: { x, y } }) => {
    const [length, thickness] = [textWidth(text, label.fontSize), label.fontSize * 0.95];
    return label.isTurned
      ? { left: x - thickness / 2, top: y, width: thickness, height: length }
      : { left: x, top: y - thickness / 2, width: length, height: thickness };
  });

export const textOf = (label) => (label?.lines ?? []).map(({ text }) => text).join(' ');
