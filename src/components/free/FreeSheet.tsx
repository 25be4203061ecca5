import type BottomSheet from '@gorhom/bottom-sheet';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showsFreeDaysAtom } from '@/atoms/freeDays';
import { revealedAtom } from '@/atoms/position';
import { useBackAction } from '@/hooks/useBackAction';
import { useDisplay } from '@/hooks/useDisplay';
import { COLUMN_WIDTH } from '@/lib/constants';
import type { Size } from '@/lib/types';

import SlidingPanel from '../sheets/SlidingPanel';
import FreeSheetHandle, { FREE_HANDLE_HEIGHT } from './FreeSheetHandle';
import StretchList from './StretchList';

type FreeSheetProps = Size & { lowHeight: number };

const RAISED_SHARE = 0.85;

export default function FreeSheet({ width, height, lowHeight }: FreeSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { palette } = useDisplay();

  const revealed = useAtomValue(revealedAtom);
  const setShowsFreeDays = useSetAtom(showsFreeDaysAtom);

  const sheetRef = useRef<BottomSheet>(null);
  const lastRevealed = useRef(revealed);

  const [stop, setStop] = useState(0);

  const snapPoints = useMemo(() => [lowHeight, height * RAISED_SHARE], [lowHeight, height]);
  const sheetWidth = Math.min(width, COLUMN_WIDTH);

  useBackAction(true, handleClose);

  // What was brought into sight must not lie behind the raised sheet.
  useEffect(() => {
    if (revealed !== lastRevealed.current) sheetRef.current?.snapToIndex(0);
  }, [revealed]);

  function handleClose(): void {
    setShowsFreeDays(false);
  }

  return (
    <SlidingPanel
      ref={sheetRef}
      snapPoints={snapPoints}
      animateOnMount={false}
      handleComponent={FreeSheetHandle}
      color={palette.group}
      onAnimate={(_, to) => setStop(Math.max(to, stop))}
      onChange={(index) => setStop(Math.max(index, 0))}
      onClose={handleClose}
    >
      <StretchList
        width={sheetWidth}
        height={snapPoints[stop] - FREE_HANDLE_HEIGHT - insets.bottom}
      />
    </SlidingPanel>
  );
}
