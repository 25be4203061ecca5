import uuid from 'react-native-uuid';
import { z } from 'zod';

import type { Plan } from '@/lib/types';
import { appStore } from '@/platform/keyValue';
import { readSafetyCopy, writeSafetyCopy } from '@/platform/safetyCopy';
import { fitsInBackup } from '@/utils/backup';
import { checkPlans } from '@/utils/planList';

import { parseStored } from './records';

export type PlanWrite =
  | { outcome: 'saved' | 'savedWithoutCopy'; plans: Plan[]; countBefore: number }
  | { outcome: 'failed' | 'overLimit' };

type Reading = { plans?: Plan[]; unreadable: string[]; threw: boolean };

const KEY = 'plans';
const VERSION = 1;

const storedSchema = z.object({
  version: z.literal(VERSION),
  plans: z.custom<unknown[]>(Array.isArray)
});

// Every write reads first. Text that was checked before is not checked again.
let lastChecked: { text: string; plans: Plan[] } | undefined;

function parsePlans(text: string): Plan[] | undefined {
  if (lastChecked?.text === text) return lastChecked.plans;
  const stored = parseStored(text, storedSchema);
  const checked = stored && checkPlans(stored.plans);
  if (!checked || 'fault' in checked) return undefined;
  lastChecked = { text, plans: checked.plans };
  return checked.plans;
}

/** Reads MMKV, and the safety copy only when MMKV's list is missing or invalid. */
function read(): Reading {
  const reading: Reading = { unreadable: [], threw: false };
  for (const readText of [() => appStore.getString(KEY), readSafetyCopy]) {
    try {
      const text = readText();
      if (text === undefined) continue;
      reading.plans = parsePlans(text);
      if (reading.plans) break;
      reading.unreadable.push(text);
    } catch {
      reading.threw = true;
    }
  }
  return reading;
}

/** Gives null when plans were stored and cannot be read. It never writes. */
export function loadPlans(): Plan[] | null {
  const { plans, unreadable, threw } = read();
  return plans ?? (threw || unreadable.length > 0 ? null : []);
}

/** Applies a change to what is stored now, in one write, so it happens wholly or not at all. */
export function changeStoredPlans(change: (stored: Plan[]) => Plan[]): PlanWrite {
  const { plans: stored = [], unreadable, threw } = read();

  // What could not even be fetched cannot be set aside, so it must not be written over.
  if (threw) return { outcome: 'failed' };

  const plans = change(stored);
  if (!fitsInBackup(plans)) return { outcome: 'overLimit' };
  const text = JSON.stringify({ version: VERSION, plans });
  try {
    for (const damaged of unreadable) appStore.set(`${KEY}.unreadable.${uuid.v4()}`, damaged);
    appStore.set(KEY, text);
  } catch {
    return { outcome: 'failed' };
  }
  lastChecked = { text, plans };

  try {
    writeSafetyCopy(text);
    return { outcome: 'saved', plans, countBefore: stored.length };
  } catch {
    return { outcome: 'savedWithoutCopy', plans, countBefore: stored.length };
  }
}
