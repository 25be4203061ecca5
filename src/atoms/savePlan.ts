import { atom } from 'jotai';

import { FREE_PLANS } from '@/lib/constants';
import type { Plan } from '@/lib/types';
import { askForRatingIfDue } from '@/services/askForRating';
import { yearRange } from '@/utils/days';
import { createOccurrenceLookup, storedRange } from '@/utils/occurrences';
import { withPlan } from '@/utils/planList';
import { intersection } from '@/utils/ranges';

import { mayAddPlanAtom, verifyEntitlementAtom } from './entitlement';
import { changePlansAtom, planCountAtom, plansAtom, reloadPlansAtom } from './plans';
import { revealAtom, yearAtom } from './position';

/** Stores a plan and brings it into sight, unless it is a new one past the free limit. */
export const savePlanAtom = atom(
  null,
  async (get, set, plan: Plan): Promise<'saved' | 'locked' | 'failed'> => {
    set(reloadPlansAtom);
    const isNew = !get(plansAtom).some(({ id }) => id === plan.id);
    if (isNew && get(planCountAtom) >= FREE_PLANS) {
      await set(verifyEntitlementAtom);
      if (!get(mayAddPlanAtom)) return 'locked';
    }
    const isStored = set(changePlansAtom, {
      change: (stored) => withPlan(stored, plan),
      report: isNew ? undefined : () => ({ key: 'plan.edited' })
    });
    if (!isStored) return 'failed';

    const viewedDays = yearRange(get(yearAtom));
    const inViewedYear = createOccurrenceLookup([plan])(viewedDays).pop();
    set(revealAtom, (inViewedYear && intersection(inViewedYear, viewedDays)) ?? storedRange(plan));
    if (isNew) askForRatingIfDue();
    return 'saved';
  }
);
