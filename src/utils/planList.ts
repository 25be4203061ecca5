import { MAX_PLANS } from '@/lib/constants';
import type { Plan } from '@/lib/types';

import { PLAN_FAULTS, type PlanFault, planSchema } from './planSchema';

export type WrongPlan = {
  cause: PlanFault | 'field' | 'repeatedId';
  number: number;
  title?: string;
  field?: string;
  value?: string;
};
export type ListFault = WrongPlan | { cause: 'tooManyPlans' };

// What a person sees of a plan. The rest follows from these, or is bookkeeping.
const SHOWN_FIELDS = ['title', 'kind', 'startDate', 'endDate', 'leavesDaysFree'] as const;

function textAt(item: unknown, field: string): string | undefined {
  const value = (item as Record<string, unknown> | null | undefined)?.[field];
  return typeof value === 'string' ? value : undefined;
}

/** Checks plans, and stops at the first that is wrong. Those in `sound` have passed before. */
export function checkPlans(
  items: unknown[],
  sound?: ReadonlySet<unknown>
): { plans: Plan[] } | { fault: ListFault } {
  if (items.length > MAX_PLANS) return { fault: { cause: 'tooManyPlans' } };

  const plans = new Map<string, Plan>();
  for (const item of items) {
    const { data, error } = sound?.has(item) ? { data: item as Plan } : planSchema.safeParse(item);
    if (data && !plans.has(data.id)) {
      plans.set(data.id, data);
      continue;
    }
    const where = { number: plans.size + 1, title: textAt(item, 'title') };
    if (!error) return { fault: { ...where, cause: 'repeatedId' } };
    const [{ message, path }] = error.issues;
    const cause = PLAN_FAULTS.find((fault) => fault === message) ?? 'field';
    const field = String(path[0] ?? 'id');
    return { fault: { ...where, cause, field, value: textAt(item, field) } };
  }
  return { plans: [...plans.values()] };
}

/** Adds a plan, or replaces the one with its id, so that saving twice stores it once. */
export function withPlan(plans: Plan[], plan: Plan): Plan[] {
  const index = plans.findIndex(({ id }) => id === plan.id);
  return index < 0 ? [...plans, plan] : plans.map((other, at) => (at === index ? plan : other));
}

/** Adds the incoming plans whose ids are new. */
export function mergePlans(plans: Plan[], incoming: Plan[]): Plan[] {
  const ids = new Set(plans.map(({ id }) => id));
  return [...plans, ...incoming.filter(({ id }) => !ids.has(id))];
}

/** The incoming plans that a merge would skip although they are not the same as the stored ones. */
export function differingPlans(plans: Plan[], incoming: Plan[]): Plan[] {
  const byId = new Map(plans.map((plan) => [plan.id, plan]));
  return incoming.filter((plan) => {
    const known = byId.get(plan.id);
    return known && SHOWN_FIELDS.some((field) => known[field] !== plan[field]);
  });
}
