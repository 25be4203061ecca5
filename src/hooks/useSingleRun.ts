import { useSetAtom } from 'jotai';
import { useRef } from 'react';

import { withdrawFailureAtom } from '@/atoms/messages';

/** Gives a runner that ignores a task while another is under way, and clears the last failure. */
export function useSingleRun(): (task: () => Promise<unknown>) => Promise<void> {
  const withdrawFailure = useSetAtom(withdrawFailureAtom);
  const isRunning = useRef(false);

  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    withdrawFailure();
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
}
