import { useCallback } from 'react';

import { useLatest } from './useLatest';

/** A handler whose identity never changes, so that passing it redraws nothing. */
export function useSteadyHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result
): (...args: Args) => Result {
  const latest = useLatest(handler);
  return useCallback((...args) => latest.current(...args), [latest]);
}
