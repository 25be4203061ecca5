import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH } from '@/lib/constants';
import { useScreenSize } from '@/platform/screenSize';

import SheetBackground from './SheetBackground';

type SlidingPanelProps = BottomSheetProps & { ref: Ref<BottomSheet>; color: string };

const styles = StyleSheet.create({ host: { pointerEvents: 'box-none' } });

/** Bottom-sheet as every sheet here uses it: moved by its handle alone, and narrow on a tablet. */
export default function SlidingPanel({ color, ...rest }: SlidingPanelProps): ReactElement {
  const { width } = useScreenSize();

  return (
    // A browser scrolls hidden overflow to reach a focused button, which would shift the sheet.
    <View className="absolute inset-0 web:[&>div]:!overflow-clip" style={styles.host}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose
        backgroundComponent={SheetBackground}
        backgroundStyle={{ backgroundColor: color }}
        style={{ marginHorizontal: Math.max(width - COLUMN_WIDTH, 0) / 2 }}
        {...rest}
      />
    </View>
  );
}
