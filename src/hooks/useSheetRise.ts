import type BottomSheet from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef, useState } from 'react';

type SheetRise = { firstIndex: number; handleMove: () => void };

/** Raises a sheet that was mounted closed, once its wait is over. */
export function useSheetRise(
  sheetRef: RefObject<BottomSheet | null>,
  isWaiting: boolean
): SheetRise {
  const [firstIndex] = useState(isWaiting ? -1 : 0);
  const isDown = useRef(isWaiting);

  useEffect(() => {
    if (isWaiting) return;
    let frame = 0;

    // Bottom-sheet drops a request that comes before it has been laid out.
    function ask(): void {
      if (!isDown.current) return;
      sheetRef.current?.expand();
      frame = requestAnimationFrame(ask);
    }
    ask();
    return () => cancelAnimationFrame(frame);
  }, [sheetRef, isWaiting]);

  return { firstIndex, handleMove: () => void (isDown.current = false) };
}
