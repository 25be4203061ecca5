import type BottomSheet from '@gorhom/bottom-sheet';
import { useSetAtom, useStore } from 'jotai';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { chosenStartAtom, showsFreeDaysAtom } from '@/atoms/freeDays';
import { jumpAtom } from '@/atoms/position';
import { useBackAction } from '@/hooks/useBackAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useToastClearance } from '@/hooks/useToastClearance';

import SlidingPanel from '../sheets/SlidingPanel';
import FreeSheetHandle, { FREE_HANDLE_HEIGHT } from './FreeSheetHandle';
import StretchList from './StretchList';
import { STRETCH_ROW_HEIGHT } from './StretchRow';

/** The filters and one row, which leaves Year most of the screen. */
export const LOW_SHEET_HEIGHT = FREE_HANDLE_HEIGHT + STRETCH_ROW_HEIGHT;

const RAISED_SHARE = 0.85;

export type FreeSheetProps = { height: number; isShown: boolean };

/** Exported by name, so that start-up does not run bottom-sheet's code. */
export function FreeSheet({ height, isShown }: FreeSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const store = useStore();
  const { palette } = useDisplay();

  const setShowsFreeDays = useSetAtom(showsFreeDaysAtom);

  const sheetRef = useRef<BottomSheet>(null);

  const [stop, setStop] = useState(0);

  const snapPoints = useMemo(
    () => [LOW_SHEET_HEIGHT + insets.bottom, height * RAISED_SHARE],
    [insets.bottom, height]
  );

  useBackAction(isShown, handleClose);
  useToastClearance(isShown ? snapPoints[stop] : 0);

  useEffect(() => {
    // What was brought into sight must not lie behind the raised sheet.
    const stopLowering = store.sub(jumpAtom, () => {
      if (!store.get(jumpAtom).keepsPlace) sheetRef.current?.snapToIndex(0);
    });
    return () => {
      stopLowering();
      store.set(chosenStartAtom, null);
    };
  }, [store]);

  function handleClose(): void {
    setShowsFreeDays(false);
  }

  return (
    <SlidingPanel
      ref={sheetRef}
      room={height}
      snapPoints={snapPoints}
      isHidden={!isShown}
      rises
      handleComponent={FreeSheetHandle}
      color={palette.group}
      onAnimate={(_, to) => setStop(Math.max(to, stop))}
      onChange={(index) => setStop(Math.max(index, 0))}
      onClose={handleClose}
    >
      {isShown && (
        <StretchList
          height={snapPoints[stop] - FREE_HANDLE_HEIGHT - insets.bottom}
          isRaised={stop > 0}
        />
      )}
    </SlidingPanel>
  );
}
