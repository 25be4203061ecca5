import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

/** In place of bottom-sheet's own, which a screen reader announces in English as a slider. */
export default function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { palette } = useDisplay();

  return (
    <View
      className="rounded-t-[24px] border-t"
      style={[style, { borderColor: palette.hairline }]}
    />
  );
}
