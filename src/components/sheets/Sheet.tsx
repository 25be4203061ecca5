import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Question } from '@/atoms/messages';
import { useDisplay } from '@/hooks/useDisplay';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useKeyboardCover } from '@/hooks/useKeyboardCover';
import { useSheetDismissal } from '@/hooks/useSheetDismissal';
import { STOPS_TOUCHES } from '@/lib/theme';
import { keepTabWithin } from '@/platform/focus';
import { useScreenSize } from '@/platform/screenSize';
import { clamp } from '@/utils/numbers';

import ToastSlot from '../messages/ToastSlot';
import SheetHeader, {
  SHEET_HEADER_HEIGHT,
  type SheetHeading,
  SheetHeadingContext
} from './SheetHeader';
import SheetScrim from './SheetScrim';
import SlidingPanel from './SlidingPanel';

type SheetProps = SheetHeading & {
  testID: string;

  /** The height of its content at the usual text size. It takes less where the screen is short. */
  contentHeight: number;

  /** It is built, and stays out of sight and out of reach. */
  isWaiting?: boolean;
  questionBeforeLeaving?: () => Question | null;
  onRisen?: () => void;
  children: ReactNode;
};

/** A toast of four lines, with its margins. With less room above it, a sheet takes the toast in. */
const TOAST_ROOM = 120;

/** A bottom sheet that is the whole of a transparent route. */
export default function Sheet(props: SheetProps): ReactElement {
  const {
    testID,
    contentHeight,
    isWaiting = false,
    onRisen,
    questionBeforeLeaving,
    children,
    ...heading
  } = props;
  const screen = useScreenSize();
  const insets = useSafeAreaInsets();
  const { palette, textScale } = useDisplay();
  const covered = useKeyboardCover();
  const { sheetRef, isLeaving, dismiss } = useSheetDismissal(questionBeforeLeaving);

  const handleTapOutside = useGuardedPress(dismiss);

  const areaRef = useRef<View>(null);

  const topGap = insets.top + clamp((screen.height - 640) / 8, 6, 24);
  const wanted = SHEET_HEADER_HEIGHT + contentHeight * textScale + insets.bottom;
  const height = Math.min(wanted, screen.height - topGap);
  const snapPoints = useMemo(() => [height], [height]);
  const hasRoomAbove = screen.height - insets.top - height >= TOAST_ROOM * textScale;

  useEffect(() => (areaRef.current ? keepTabWithin(areaRef.current) : undefined), []);

  return (
    <View
      ref={areaRef}
      collapsable={false}
      className="flex-1"
      {...(isWaiting
        ? { pointerEvents: 'none' }
        : { testID, role: 'dialog', 'aria-modal': true, 'aria-label': heading.title })}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1"
        style={STOPS_TOUCHES}
        onPress={handleTapOutside}
      />
      <SheetHeadingContext
        value={{ ...heading, leavesFocus: isWaiting || heading.leavesFocus, onClose: dismiss }}
      >
        <SlidingPanel
          ref={sheetRef}
          rises={!isWaiting && !isLeaving}
          isHidden={isWaiting}
          room={screen.height}
          snapPoints={snapPoints}
          handleComponent={SheetHeader}
          backdropComponent={SheetScrim}
          color={palette.sheet}
          onChange={(index) => index === 0 && onRisen?.()}
          onClose={dismiss}
        >
          <View
            className="px-4"
            style={{ height: height - SHEET_HEADER_HEIGHT, paddingBottom: covered }}
          >
            {children}
            {!hasRoomAbove && !isWaiting && (
              <ToastSlot isHidden={isLeaving} skipsEarlier className="pb-2" />
            )}
          </View>
        </SlidingPanel>
      </SheetHeadingContext>
      {hasRoomAbove && (
        <ToastSlot
          isHidden={isLeaving}
          className="absolute inset-x-4 pb-2"
          style={{ bottom: height }}
        />
      )}
      {isLeaving && (
        <View testID="sheet-leaving" className="absolute inset-0" style={STOPS_TOUCHES} />
      )}
    </View>
  );
}
