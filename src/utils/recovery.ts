import type { Plan } from '@/lib/types';

import { mergePlans } from './planList';
import type { StoredList } from './storedList';

/**
 * The lists that hold the newest plans: the newest whole one, after any damaged ones that are
 * newer still. `copies` come newest first, which decides between lists that have no revision.
 */
export function listsToUse(saved: StoredList | undefined, copies: StoredList[]): StoredList[] {
  function rank(list: StoredList): number {
    const isDamaged = list.state === 'damaged';

    // The save is written before its copies, so only a revision can show it to be behind them.
    if (list.revision === undefined) return list === saved && isDamaged ? Number.MAX_VALUE : 0;
    return isDamaged ? list.revision - 0.5 : list.revision;
  }

  const lists = (saved ? [saved, ...copies] : [...copies])
    .map((list, place) => ({ list, place }))
    .sort((one, other) => rank(other.list) - rank(one.list) || one.place - other.place)
    .map(({ list }) => list);
  const whole = lists.findIndex(({ state }) => state === 'whole');
  return whole < 0 ? lists : lists.slice(0, whole + 1);
}

/** The first list's plans, with what damage took from it filled in from the older ones. */
export function mendedPlans([newest, ...older]: StoredList[]): Plan[] {
  if (!newest) return [];
  if (older.length === 0) return newest.plans;

  // A plan whose id the newer list does not have was deleted.
  const spares = mendedPlans(older).filter(({ id }) => newest.ids?.has(id) ?? true);
  return mergePlans(newest.plans, spares);
}

/** What a list that was set aside has, and the present one lacks by loss and not by deletion. */
function plansLostWith(setAside: Plan[], presentIds: Set<string>): Plan[] {
  const kept = setAside.filter(({ id }) => presentIds.has(id));
  const missing = setAside.filter(({ id }) => !presentIds.has(id));
  if (kept.length <= missing.length) return missing;

  // Most of it came back, from a copy or a backup, which held all that was made before it.
  const copiedAt = kept.reduce((latest, { createdAt }) => Math.max(latest, createdAt), -Infinity);
  return missing.filter(({ createdAt }) => createdAt >= copiedAt);
}

/** The plans to bring back from lists that were set aside whole, each as it was last edited. */
export function lostPlans(setAside: Plan[][], present: Plan[]): Plan[] {
  const presentIds = new Set(present.map(({ id }) => id));
  const lost = new Map<string, Plan>();
  for (const plan of setAside.flatMap((plans) => plansLostWith(plans, presentIds))) {
    if (plan.updatedAt > (lost.get(plan.id)?.updatedAt ?? -Infinity)) lost.set(plan.id, plan);
  }
  return [...lost.values()];
}
