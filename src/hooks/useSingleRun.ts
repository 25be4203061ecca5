import { useRef } from 'react';

type SingleRun = (task: () => Promise<unknown>, name?: string) => Promise<void>;

const DOUBLE_TAP_MS = 400;

/**
 * Gives a runner that ignores a task while another is under way. A task that can finish between
 * the taps of a double tap gives its name, and is then not repeated so soon.
 */
export function useSingleRun(): SingleRun {
  const isRunning = useRef(false);
  const last = useRef<{ name?: string; startedAt: number }>({ startedAt: 0 });

  return async (task, name) => {
    const isRepeat =
      name !== undefined &&
      name === last.current.name &&
      performance.now() - last.current.startedAt < DOUBLE_TAP_MS;
    if (isRunning.current || isRepeat) return;
    isRunning.current = true;
    last.current = { name, startedAt: performance.now() };
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
}
