import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { deviceAtom } from '@/atoms/device';
import { noticeExpiryAtom, verifyEntitlementAtom } from '@/atoms/entitlement';
import { repairPlansAtom } from '@/atoms/plans';
import { viewAtom, yearAtom } from '@/atoms/position';
import { readDevice } from '@/platform/device';
import { clearTemporaryFiles } from '@/platform/files';
import { saveSettings } from '@/storage/settingsStore';

// Every zone's day begins on a quarter of an hour, also where midnight is skipped or comes twice.
const QUARTER_HOUR_MS = 15 * 60_000;
const PAST_QUARTER_MS = 500;

/** Keeps the app in step with the device: at launch, on resume and as the day changes. */
export function useAppLifecycle(): void {
  const store = useStore();

  useEffect(() => {
    let nextLook: ReturnType<typeof setTimeout>;

    function lookAtClock(): void {
      store.set(deviceAtom, readDevice());
      store.set(noticeExpiryAtom);
      clearTimeout(nextLook);
      const untilQuarter = QUARTER_HOUR_MS - (Date.now() % QUARTER_HOUR_MS);
      nextLook = setTimeout(lookAtClock, untilQuarter + PAST_QUARTER_MS);
    }

    function refresh(): void {
      lookAtClock();
      store.set(repairPlansAtom);
      store.set(verifyEntitlementAtom);
    }

    refresh();
    clearTemporaryFiles();
    const resume = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      clearTimeout(nextLook);
      resume.remove();
    };
  }, [store]);

  useEffect(() => {
    // Full storage must not stop anyone from looking at their plans, so a failure is let go.
    const remember = (): boolean =>
      saveSettings({ lastView: store.get(viewAtom), lastYear: store.get(yearAtom) });
    const stops = [store.sub(viewAtom, remember), store.sub(yearAtom, remember)];
    return () => stops.forEach((stop) => stop());
  }, [store]);
}
