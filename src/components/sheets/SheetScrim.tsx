import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useDisplay } from '@/hooks/useDisplay';

/** Dims the screen behind a sheet by as much as the sheet has risen. */
export default function SheetScrim({
  animatedIndex,
  style
}: BottomSheetBackdropProps): ReactElement {
  const { palette } = useDisplay();

  // The index runs from -1, closed, to 0, open.
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }), [animatedIndex]);

  return (
    <Animated.View
      style={[style, { backgroundColor: palette.scrim, pointerEvents: 'none' }, fade]}
    />
  );
}
