import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';

/** Raises the closed sheet that it is in. Bottom-sheet drops a request that comes before layout. */
export default function SheetRise(): null {
  const { animatedIndex, snapToIndex } = useBottomSheet();

  useEffect(() => {
    let frame = 0;

    function ask(): void {
      if (animatedIndex.get() >= 0) return;
      snapToIndex(0);
      frame = requestAnimationFrame(ask);
    }

    ask();
    return () => cancelAnimationFrame(frame);
  }, [animatedIndex, snapToIndex]);

  return null;
}
