import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showsFreeDaysAtom } from '@/atoms/freeDays';
import { isBlankSlateAtom } from '@/atoms/plans';
import { LOW_SHEET_HEIGHT } from '@/components/free/FreeSheet';
import FreeSheetSlot from '@/components/free/FreeSheetSlot';
import CalendarBody from '@/components/home/CalendarBody';
import EmptyHint, { HINT_HEIGHT } from '@/components/home/EmptyHint';
import HomeHeader from '@/components/home/HomeHeader';
import Preload from '@/components/pages/Preload';
import Measured from '@/components/views/Measured';
import { useDisplay } from '@/hooks/useDisplay';

export default function HomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { palette } = useDisplay();

  const showsFreeDays = useAtomValue(showsFreeDaysAtom);
  const isEmpty = useAtomValue(isBlankSlateAtom);

  // The view shrinks to stay whole above the free days' sheet or the hint.
  const showsHint = isEmpty && !showsFreeDays;
  const bottom = insets.bottom + (showsFreeDays ? LOW_SHEET_HEIGHT : showsHint ? HINT_HEIGHT : 0);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, backgroundColor: palette.page }}>
      <HomeHeader />
      <Measured>
        {({ width, height }) => (
          <>
            <CalendarBody width={width} height={height - bottom} />
            {showsHint && <EmptyHint />}
            <FreeSheetSlot height={height} isShown={showsFreeDays} />
          </>
        )}
      </Measured>
      <Preload name="PlanEditor" />
    </View>
  );
}
