import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { footHeightsAtom } from '@/atoms/toastPlace';

/** Keeps Home's toast above something that reaches this far up from the bottom of the screen. */
export function useToastClearance(height: number): void {
  const setHeights = useSetAtom(footHeightsAtom);

  useEffect(() => {
    const mine = { height };
    setHeights((heights) => [...heights, mine]);
    return () => setHeights((heights) => heights.filter((other) => other !== mine));
  }, [height, setHeights]);
}
