import type { Plan } from '@/lib/types';
import { appStore } from '@/platform/keyValue';
import { writeSafetyCopy } from '@/platform/safetyCopy';
import { fitsInBackup } from '@/utils/backup';
import { checkPlans } from '@/utils/planList';
import { type StoredList, writeStoredList } from '@/utils/storedList';

import { PLANS_KEY, type Survey, surveyPlans } from './planSources';
import { keepReplacedList } from './replacedList';
import { dropRepeatsSetAside, loadSetAside, markRecovered, setAside } from './setAside';

export type PlanReading = Pick<Survey, 'plans' | 'revision' | 'trouble'>;

export type PlanChange = (stored: Plan[]) => Plan[];

export type Refusal = 'failed' | 'invalid' | 'overLimit' | 'newerVersion';

export type PlanWrite =
  | { refusal: Refusal }
  | {
      before: Plan[];
      after: PlanReading;
      hasCopy: boolean;

      /** After a change that kept the list it replaced, puts back the one that was kept before. */
      restoreKept?: () => void;
    };

// Every write reads first. While MMKV holds the same sound text, that read costs one comparison.
let latest: Survey | undefined;

function survey(): Survey {
  try {
    if (latest?.saved && !latest.trouble && latest.saved.text === appStore.getString(PLANS_KEY)) {
      return latest;
    }
  } catch {
    // The full survey meets the same error, and reports it.
  }
  return (latest = surveyPlans(latest?.saved));
}

/** Returns whether it was written. */
function refreshCopy(text: string): boolean {
  try {
    writeSafetyCopy(text);
    return true;
  } catch {
    return false;
  }
}

/** Never writes. */
export function loadPlans(): PlanReading {
  return survey();
}

/** For a launch or a resume: reads every place that holds the plans, and brings them into step. */
export function repairPlans(): PlanReading {
  const found = (latest = surveyPlans(latest?.saved));
  const { trouble, saved, isCopyStale } = found;
  if (!trouble && saved && isCopyStale) refreshCopy(saved.text);
  if (trouble !== 'copyUsed' && trouble !== 'recovered') return found;
  const write = changeStoredPlans((plans) => plans);
  return 'refusal' in write ? found : { ...write.after, trouble };
}

/** Every text that could not be read, whether it has been set aside yet or not. */
export function loadUnreadable(): string[] {
  const { damaged, carried } = survey();
  return [...new Set([...loadSetAside(), ...carried, ...damaged.map(({ text }) => text)])];
}

/** Sets the damaged lists aside. Gives what the new list must carry, where there is no room. */
function clearWay({ saved, damaged, carried }: Survey): string[] {
  if (saved?.revision === undefined) dropRepeatsSetAside();
  const unplaced = damaged.filter(({ text }) => !setAside(text));
  return [...new Set([...carried, ...unplaced.flatMap(({ unreadable }) => unreadable)])];
}

/** An empty list, or one replaced by its like, must not push out the list that is kept. */
function keepIfLost(before: Plan[], afterJson: string, revision: number): (() => void) | undefined {
  const beforeJson = JSON.stringify(before);
  if (before.length === 0 || beforeJson === afterJson) return undefined;
  return keepReplacedList(writeStoredList(beforeJson, revision, []));
}

/** Applies a change to what is stored now, in one write, so it happens wholly or not at all. */
export function changeStoredPlans(change: PlanChange, keepsReplaced = false): PlanWrite {
  const stored = survey();
  if (stored.trouble === 'newerVersion') return { refusal: 'newerVersion' };
  if (stored.trouble === 'unopened') return { refusal: 'failed' };

  const before = stored.plans;
  const checked = checkPlans(change([...before]), new Set(before));
  if ('fault' in checked) {
    return { refusal: checked.fault.cause === 'tooManyPlans' ? 'overLimit' : 'invalid' };
  }
  const { plans } = checked;
  const plansJson = JSON.stringify(plans);
  if (!fitsInBackup(plans, plansJson)) return { refusal: 'overLimit' };

  const revision = stored.revision + 1;
  let saved: StoredList;
  let restoreKept: (() => void) | undefined;
  try {
    const unreadable = clearWay(stored);
    if (keepsReplaced) restoreKept = keepIfLost(before, plansJson, revision);
    const text = writeStoredList(plansJson, revision, unreadable);
    appStore.set(PLANS_KEY, text);
    saved = { text, state: 'whole', revision, plans, unreadable };
  } catch {
    restoreKept?.();
    return { refusal: 'failed' };
  }

  markRecovered();
  const hasCopy = refreshCopy(saved.text);
  latest = {
    plans,
    revision,
    saved,
    isCopyStale: !hasCopy,
    damaged: [],
    carried: saved.unreadable
  };
  return { before, after: latest, hasCopy, restoreKept };
}
