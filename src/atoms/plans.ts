import { atom, type Setter } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { Plan } from '@/lib/types';
import type { Trouble } from '@/storage/planSources';
import {
  changeStoredPlans,
  loadPlans,
  type PlanChange,
  type PlanReading,
  type Refusal,
  repairPlans
} from '@/storage/planStore';
import { createOccurrenceLookup } from '@/utils/occurrences';

import { toastAtom, type ToastMessage, WRITE_FAILED } from './messages';

type ChangeRequest = {
  change: PlanChange;

  /** Keeps the list as it was, for Settings to offer. */
  keepsReplaced?: boolean;

  /** What the toast says, beside its Undo. `added` is how much longer the list has become. */
  report?: (added: number) => ToastMessage;
};

const NO_PLANS: Plan[] = [];

const REFUSALS: Record<Refusal, ToastMessage> = {
  failed: WRITE_FAILED,
  invalid: { ...WRITE_FAILED, detail: 'storage.invalid' },
  overLimit: { ...WRITE_FAILED, detail: 'storage.overLimit' },
  newerVersion: { ...WRITE_FAILED, detail: 'storage.newerVersionDetail' }
};

const readingAtom = atomWithLazy(loadPlans);

/** What the user was last told of the stored plans, so that a resume does not say it again. */
const toldAtom = atom<Trouble | undefined>(undefined);

export const plansAtom = atom((get) => {
  const { plans } = get(readingAtom);
  return plans.length > 0 ? plans : NO_PLANS;
});
export const planCountAtom = atom((get) => get(plansAtom).length);
export const lookupAtom = atom((get) => createOccurrenceLookup(get(plansAtom)));
export const troubleAtom = atom((get) => get(readingAtom).trouble);

/** There are no plans, and not because they could not be read. */
export const isBlankSlateAtom = atom((get) => get(planCountAtom) === 0 && !get(troubleAtom));

/** The words for a reading that had trouble. */
export function troubleMessage(trouble: Trouble, planCount: number): ToastMessage {
  const isPartial = trouble === 'damaged' && planCount > 0;
  return {
    key: `storage.${isPartial ? 'partlyDamaged' : trouble}`,
    detail: `storage.${trouble}Detail`
  };
}

const showReadingAtom = atom(null, (get, set, reading: PlanReading): void => {
  const { plans, revision, trouble } = reading;
  const shown = get(readingAtom);

  // When storage will not even open, what is shown stays.
  set(readingAtom, trouble === 'unopened' ? { ...shown, trouble } : reading);
  if (revision !== shown.revision && trouble !== 'unopened' && get(toastAtom)?.undo) {
    set(toastAtom, null);
  }
  if (trouble && trouble !== get(toldAtom)) set(toastAtom, troubleMessage(trouble, plans.length));
  set(toldAtom, trouble);
});

/** Picks up what another browser tab has written. */
export const reloadPlansAtom = atom(null, (_, set): void => set(showReadingAtom, loadPlans()));

/** Does the same, and also brings the saved list and its safety copy into step. */
export const repairPlansAtom = atom(null, (_, set): void => set(showReadingAtom, repairPlans()));

/** Writes the earlier list again, unless something else has been written since `written`. */
function undoChange(set: Setter, before: Plan[], written: PlanReading, onDone?: () => void): void {
  const stored = loadPlans();
  if (stored.trouble !== 'unopened' && stored.revision !== written.revision) {
    set(showReadingAtom, stored);
    return set(toastAtom, { key: 'undo.tooLate' });
  }
  const write = changeStoredPlans(() => before);
  if ('refusal' in write) {
    const undo = (): void => undoChange(set, before, written, onDone);
    return set(toastAtom, { ...REFUSALS[write.refusal], undo });
  }
  onDone?.();
  set(showReadingAtom, write.after);
  set(toastAtom, { key: 'undo.done', detail: write.hasCopy ? undefined : 'storage.copyFailed' });
}

/** Writes a change and then shows it. Returns whether it was written. */
export const changePlansAtom = atom(null, (get, set, request: ChangeRequest): boolean => {
  const write = changeStoredPlans(request.change, request.keepsReplaced);
  if ('refusal' in write) {
    set(toastAtom, REFUSALS[write.refusal]);
    return false;
  }

  const { before, after, hasCopy, restoreKept } = write;
  const detail = hasCopy ? undefined : 'storage.copyFailed';
  const report = request.report?.(after.plans.length - before.length);
  set(showReadingAtom, after);
  if (report) {
    set(toastAtom, { ...report, detail, undo: () => undoChange(set, before, after, restoreKept) });
  } else if (detail) {
    set(toastAtom, { key: 'plan.saved', detail });
  } else if (!get(toastAtom)?.staysTrue) {
    set(toastAtom, null);
  }
  return true;
});
