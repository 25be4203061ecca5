import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH } from '@/lib/constants';
import { useScreenSize } from '@/platform/screenSize';

import SheetBackground from './SheetBackground';

type SlidingPanelProps = BottomSheetProps & {
  ref: Ref<BottomSheet>;
  color: string;
  isHidden: boolean;
};

const styles = StyleSheet.create({
  shown: { pointerEvents: 'box-none' },

  // It keeps its layout and its native views.
  hidden: { pointerEvents: 'none', opacity: 0 }
});

/** Bottom-sheet as every sheet here uses it: moved by its handle alone, and narrow on a tablet. */
export default function SlidingPanel(props: SlidingPanelProps): ReactElement {
  const { color, isHidden, ...rest } = props;
  const { width } = useScreenSize();

  return (
    // A browser scrolls hidden overflow to reach a focused button, which would shift the sheet.
    <View
      aria-hidden={isHidden}
      collapsable={false}
      className={`absolute inset-0 overflow-hidden web:!overflow-clip ${isHidden ? 'web:invisible' : ''}`}
      style={isHidden ? styles.hidden : styles.shown}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Otherwise it lays out its content again on each frame of a slide.
        detached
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
