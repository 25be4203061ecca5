import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

import Touchable from '../buttons/Touchable';
import FreeFilters from './FreeFilters';

export const FREE_HANDLE_HEIGHT = 64;

/** The grabber and the filters. Either can pull the sheet up, and a tap on the grabber does too. */
export default function FreeSheetHandle(): ReactElement {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const { palette, t } = useDisplay();

  return (
    <View style={{ height: FREE_HANDLE_HEIGHT }}>
      <Touchable
        testID="free-grabber"
        aria-label={t('free.resize')}
        className="h-5 items-center justify-center"
        onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
      >
        <View className="h-1 w-9 rounded-full" style={{ backgroundColor: palette.past }} />
      </Touchable>
      <FreeFilters />
    </View>
  );
}
