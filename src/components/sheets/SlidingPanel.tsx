import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue } from 'react-native-reanimated';

import { SHEET_SLIDE_MS } from '@/hooks/useSheetDismissal';
import { COLUMN_WIDTH } from '@/lib/constants';
import { useScreenSize } from '@/platform/screenSize';

import SheetBackground from './SheetBackground';
import SheetRise from './SheetRise';

type SlidingPanelProps = BottomSheetProps & {
  ref: Ref<BottomSheet>;
  color: string;
  isHidden: boolean;

  /** It begins closed, and rises once this is true. */
  rises: boolean;

  /** The height of the area that it slides in. */
  room: number;
};

const SLIDE = { duration: SHEET_SLIDE_MS, easing: Easing.out(Easing.exp) };

const styles = StyleSheet.create({
  shown: { pointerEvents: 'box-none' },

  // It keeps its layout and its native views.
  hidden: { pointerEvents: 'none', opacity: 0 }
});

/** Bottom-sheet as every sheet here uses it: moved by its handle alone, and narrow on a tablet. */
export default function SlidingPanel(props: SlidingPanelProps): ReactElement {
  const { color, isHidden, rises, room, children, ...rest } = props;
  const { width } = useScreenSize();

  const area = useDerivedValue(
    () => ({ height: room, offset: { top: 0, right: 0, bottom: 0, left: 0 } }),
    [room]
  );

  return (
    // A browser scrolls hidden overflow to reach a focused button, which would shift the sheet.
    <View
      aria-hidden={isHidden}
      collapsable={false}
      className={`absolute inset-0 overflow-hidden web:!overflow-clip ${isHidden ? 'web:invisible' : ''}`}
      style={isHidden ? styles.hidden : styles.shown}
    >
      <BottomSheet
        index={-1}
        animationConfigs={SLIDE}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // With these two it takes its room as given, and does not wait to measure it.
        $modal
        containerLayoutState={area}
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
      >
        {children}
        {rises && <SheetRise />}
      </BottomSheet>
    </View>
  );
}
