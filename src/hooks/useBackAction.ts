import { useEffect } from 'react';

import { listenForBack } from '@/platform/backButton';

import { useLatest } from './useLatest';

/** While enabled, the system's Back does this and nothing else. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  const latestOnBack = useLatest(onBack);
  useEffect(
    () => (isEnabled ? listenForBack(() => latestOnBack.current()) : undefined),
    [isEnabled, latestOnBack]
  );
}
