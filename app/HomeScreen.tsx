import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showsFreeDaysAtom } from '@/atoms/freeDays';
import FreeSheet from '@/components/free/FreeSheet';
import CalendarBody from '@/components/home/CalendarBody';
import EmptyHint from '@/components/home/EmptyHint';
import HomeHeader from '@/components/home/HomeHeader';
import Measured from '@/components/views/Measured';
import { useDisplay } from '@/hooks/useDisplay';
import { clamp } from '@/utils/numbers';

export default function HomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { palette } = useDisplay();

  const showsFreeDays = useAtomValue(showsFreeDaysAtom);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, backgroundColor: palette.page }}>
      <HomeHeader />
      <Measured>
        {({ width, height }) => {
          // The view shrinks to stay whole above the free days' sheet.
          const bottom = insets.bottom + (showsFreeDays ? clamp(height * 0.32, 170, 260) : 0);
          return (
            <>
              <CalendarBody width={width} height={height - bottom} />
              <EmptyHint bottom={bottom} />
              {showsFreeDays && <FreeSheet width={width} height={height} lowHeight={bottom} />}
            </>
          );
        }}
      </Measured>
    </View>
  );
}
