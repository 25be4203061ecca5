import { useStore } from 'jotai';
import { startTransition, useEffect, useState } from 'react';

import { isTouchedAtom } from '@/atoms/touch';

const LULL_MS = 150;

/**
 * For work done ahead of time. It turns true once it is wanted and the screen has been left alone
 * for a moment. What that draws is built in the background, and given up if a finger comes down.
 */
export function useLull(isWanted: boolean): boolean {
  const store = useStore();

  const [hasCome, setHasCome] = useState(false);

  useEffect(() => {
    if (!isWanted || hasCome) return;
    let timer: ReturnType<typeof setTimeout>;

    function waitAfresh(): void {
      clearTimeout(timer);
      if (store.get(isTouchedAtom)) setHasCome(false);
      else timer = setTimeout(() => startTransition(() => setHasCome(true)), LULL_MS);
    }

    waitAfresh();
    const stop = store.sub(isTouchedAtom, waitAfresh);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [store, isWanted, hasCome]);

  if (hasCome && !isWanted) setHasCome(false);
  return hasCome;
}
