import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { Settings } from '@/lib/types';
import { loadSettings, saveSettings } from '@/storage/settingsStore';

import { deviceAtom } from './device';
import { toastAtom, withdrawFailureAtom, WRITE_FAILED } from './messages';

const loadedSettingsAtom = atomWithLazy(loadSettings);

/** A change shows only after it is written. */
export const settingsAtom = atom(
  (get) => get(loadedSettingsAtom),
  (get, set, change: Partial<Settings>): void => {
    set(withdrawFailureAtom);
    if (saveSettings(change)) set(loadedSettingsAtom, { ...get(loadedSettingsAtom), ...change });
    else set(toastAtom, WRITE_FAILED);
  }
);

export const languageAtom = atom((get) => {
  const { language } = get(settingsAtom);
  return language === 'system' ? get(deviceAtom).language : language;
});

export const yearlyLeaveDayFreeAtom = atom((get) => get(settingsAtom).yearlyPlansLeaveDayFree);
