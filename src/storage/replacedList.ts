import type { Plan } from '@/lib/types';
import { appStore } from '@/platform/keyValue';
import { readStoredList } from '@/utils/storedList';

// The list that Replace all last replaced.

const KEY = 'plans.replaced';

export function hasReplacedList(): boolean {
  return appStore.contains(KEY);
}

/** Gives as many of its plans as can be read. */
export function loadReplacedPlans(): Plan[] {
  try {
    return readStoredList(appStore.getString(KEY) ?? '').plans;
  } catch {
    return [];
  }
}

/** Throws when it cannot be kept. Gives a function that puts back the list that was kept before. */
export function keepReplacedList(text: string): () => void {
  const earlier = appStore.getString(KEY);
  appStore.set(KEY, text);

  return () => {
    try {
      if (earlier === undefined) appStore.remove(KEY);
      else appStore.set(KEY, earlier);
    } catch {
      // Settings then offers the plans that the phone already has, which harms nothing.
    }
  };
}
