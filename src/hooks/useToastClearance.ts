import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { footHeightAtom } from '@/atoms/toastPlace';

/** Keeps Home's toast above something that reaches this far up from the bottom of the screen. */
export function useToastClearance(height: number): void {
  const setHeight = useSetAtom(footHeightAtom);

  useEffect(() => {
    setHeight(height);
    return () => setHeight(0);
  }, [height, setHeight]);
}
