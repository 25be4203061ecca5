import { useRef } from 'react';

/** Gives a runner that ignores a task while another is under way. */
export function useSingleRun(): (task: () => Promise<unknown>) => Promise<void> {
  const isRunning = useRef(false);

  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
}
