import { MAX_PLANS } from '@/lib/constants';
import type { Plan } from '@/lib/types';

import { PLAN_FAULTS, type PlanFault, planSchema } from './planSchema';

export type ListFault =
  | { cause: 'tooManyPlans' }
  | { cause: PlanFault | 'field' | 'repeatedId'; number: number; title?: string; field?: string };

/** Checks plans from outside, and stops at the first that is wrong. */
export function checkPlans(items: unknown[]): { plans: Plan[] } | { fault: ListFault } {
  if (items.length > MAX_PLANS) return { fault: { cause: 'tooManyPlans' } };

  const plans = new Map<string, Plan>();
  for (const item of items) {
    const { data, error } = planSchema.safeParse(item);
    if (data && !plans.has(data.id)) {
      plans.set(data.id, data);
      continue;
    }
    const title = (item as { title?: unknown } | null)?.title;
    const where = { number: plans.size + 1, title: typeof title === 'string' ? title : undefined };
    if (!error) return { fault: { ...where, cause: 'repeatedId' } };
    const [{ message, path }] = error.issues;
    const cause = PLAN_FAULTS.find((fault) => fault === message) ?? 'field';
    return { fault: { ...where, cause, field: String(path[0] ?? 'id') } };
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
