import uuid from 'react-native-uuid';

import { appStore } from '@/platform/keyValue';

// Stored text that could not be read. Each is kept once, and for good.

const PREFIX = 'plans.unreadable.';
const RECOVERED_KEY = 'plans.recovered';

function keys(): string[] {
  return appStore.getAllKeys().filter((key) => key.startsWith(PREFIX));
}

export function loadSetAside(): string[] {
  return [...new Set(keys().map((key) => appStore.getString(key) ?? ''))];
}

/** Returns whether the text is now kept. */
export function setAside(text: string): boolean {
  try {
    if (!loadSetAside().includes(text)) appStore.set(PREFIX + uuid.v4(), text);
    return true;
  } catch {
    return false;
  }
}

/** The first release set a text aside again at each failed save, which could fill the storage. */
export function dropRepeatsSetAside(): void {
  const seen = new Set<string | undefined>();
  for (const key of keys()) {
    const text = appStore.getString(key);
    if (seen.has(text)) appStore.remove(key);
    seen.add(text);
  }
}

/** The texts whose readable plans have never been in a saved list. */
export function loadUnrecovered(): string[] {
  return appStore.contains(RECOVERED_KEY) ? [] : loadSetAside();
}

/** A saved list's revision says the same, but damage to the list can take that. */
export function markRecovered(): void {
  try {
    if (!appStore.contains(RECOVERED_KEY) && keys().length > 0) appStore.set(RECOVERED_KEY, true);
  } catch {
    // The next save tries again.
  }
}
