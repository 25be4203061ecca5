import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { Plan } from '@/lib/types';
import { changeStoredPlans, loadPlans } from '@/storage/planStore';
import { createOccurrenceLookup } from '@/utils/occurrences';

import { toastAtom, type ToastMessage, WRITE_FAILED } from './messages';

const NO_PLANS: Plan[] = [];

/** Null while the stored plans cannot be read. */
const loadedPlansAtom = atomWithLazy(loadPlans);

export const plansAtom = atom((get) => get(loadedPlansAtom) ?? NO_PLANS);
export const planCountAtom = atom((get) => get(plansAtom).length);
export const lookupAtom = atom((get) => createOccurrenceLookup(get(plansAtom)));

/** Picks up what another browser tab has written. After a failed read, what is shown stays. */
export const reloadPlansAtom = atom(null, (_, set): void => {
  const plans = loadPlans();
  if (plans) set(loadedPlansAtom, plans.length > 0 ? plans : NO_PLANS);
  else set(toastAtom, { key: 'storage.readFailed', detail: 'storage.readFailedDetail' });
});

/** Writes a change and then shows it. Returns whether it was written. */
export const changePlansAtom = atom(
  null,
  (
    _,
    set,
    change: (stored: Plan[]) => Plan[],
    success?: (added: number) => ToastMessage
  ): boolean => {
    const write = changeStoredPlans(change);
    if (!('plans' in write)) {
      const isOverLimit = write.outcome === 'overLimit';
      set(toastAtom, isOverLimit ? { ...WRITE_FAILED, detail: 'storage.overLimit' } : WRITE_FAILED);
      return false;
    }
    set(loadedPlansAtom, write.plans);
    if (write.outcome === 'savedWithoutCopy') set(toastAtom, { key: 'storage.copyFailed' });
    else if (success) set(toastAtom, success(write.plans.length - write.countBefore));
    return true;
  }
);
