import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { SideScrollState } from '@/hooks/useSideScroll';

import RoundButton from '../buttons/RoundButton';

type SideScrollProps = {
  scroll: SideScrollState;
  color: string;
  moreLabel: string;
  children: ReactNode;
};

/** A row that scrolls sideways to the screen's edges, with an arrow while more lies to its right. */
export default function SideScroll(props: SideScrollProps): ReactElement {
  const { scroll, color, moreLabel, children } = props;

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        {...scroll.scrollProps}
      >
        {children}
      </ScrollView>
      {scroll.hasMore && (
        <View
          className="absolute inset-y-0 right-0 justify-center"
          style={{ backgroundColor: `${color}E6` }}
        >
          <RoundButton
            testID="scroll-on"
            icon="chevron-right"
            look="bare"
            label={moreLabel}
            onPress={scroll.showMore}
          />
        </View>
      )}
    </View>
  );
}
