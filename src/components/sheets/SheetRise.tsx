import { useBottomSheet, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';

/** Raises the closed sheet that it is in. Bottom-sheet drops a request that comes before layout. */
export default function SheetRise(): null {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const { animatedDetentsState } = useBottomSheetInternal();

  useEffect(() => {
    let frame = 0;

    function ask(): void {
      // A browser gives a waiting screen a height of zero, at which open and closed are one.
      const hasRoom = (animatedDetentsState.get().closedDetentPosition ?? 0) > 0;
      if (hasRoom && animatedIndex.get() >= 0) return;
      if (hasRoom) snapToIndex(0);
      frame = requestAnimationFrame(ask);
    }

    ask();
    return () => cancelAnimationFrame(frame);
  }, [animatedDetentsState, animatedIndex, snapToIndex]);

  return null;
}
