import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { deviceAtom } from '@/atoms/device';
import { verifyEntitlementAtom } from '@/atoms/entitlement';
import { reloadPlansAtom } from '@/atoms/plans';
import { viewAtom, yearAtom } from '@/atoms/position';
import { readClock, readDevice } from '@/platform/device';
import { clearTemporaryFiles } from '@/platform/files';
import { saveSettings } from '@/storage/settingsStore';

const PAST_MIDNIGHT_MS = 500;

/** Keeps the app in step with the device: at launch, on resume and at midnight. */
export function useAppLifecycle(): void {
  const store = useStore();

  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout>;

    function refresh(): void {
      store.set(deviceAtom, readDevice());
      store.set(reloadPlansAtom);
      store.set(verifyEntitlementAtom);
      clearTimeout(midnight);
      midnight = setTimeout(refresh, readClock().endsInMs + PAST_MIDNIGHT_MS);
    }

    refresh();
    clearTemporaryFiles();
    const resume = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      clearTimeout(midnight);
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
