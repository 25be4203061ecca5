import { useSetAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { stepQuarterAtom } from '@/atoms/position';
import { useColumnLayout } from '@/hooks/useColumnLayout';
import { useDragToCreate } from '@/hooks/useDragToCreate';
import { useQuarterPages } from '@/hooks/useQuarterPages';
import { useSwipeFeel } from '@/hooks/useSwipeFeel';
import type { Size } from '@/lib/types';
import { edgePush } from '@/utils/edgeScroll';

import HoldArea from '../views/HoldArea';
import MonthColumns from './MonthColumns';

const EDGE_ZONE = 24;
const EDGE_WAIT_MS = 600;

export default function QuarterView(size: Size): ReactElement {
  const { quarter, quarterIn, carouselProps } = useQuarterPages();
  const swipeFeel = useSwipeFeel(size.width, carouselProps.onSnapToItem);
  const layout = useColumnLayout(3, size);
  const drag = useDragToCreate({
    dayAt: (point) => layout.dayAt(quarter * 3, point),
    edge: {
      pushAt: (finger, origin) => edgePush(finger.x, origin.x, size.width, EDGE_ZONE),
      onPush: handlePush
    }
  });

  const stepQuarter = useSetAtom(stepQuarterAtom);

  const waitedAtEdgeMs = useRef(0);

  /** A drag that rests at a side turns the page, within the viewed year. */
  function handlePush(push: number, elapsedMs: number): void {
    const step = Math.sign(push);
    const mayTurn = step !== 0 && Math.floor((quarter + step) / 4) === Math.floor(quarter / 4);
    waitedAtEdgeMs.current = mayTurn ? waitedAtEdgeMs.current + elapsedMs : 0;
    if (waitedAtEdgeMs.current < EDGE_WAIT_MS) return;

    // The next turn takes longer, which leaves time to see this one.
    waitedAtEdgeMs.current = -EDGE_WAIT_MS / 2;
    stepQuarter(step);
  }

  function renderSlot({ item }: { item: number }): ReactElement {
    const shown = quarterIn(item);
    return shown === null ? <View /> : <MonthColumns firstMonth={shown * 3} layout={layout} />;
  }

  return (
    <HoldArea drag={drag}>
      <Carousel
        style={size}
        itemSize={size.width}

        renderItem={renderSlot}
        {...swipeFeel}
        {...carouselProps}
      />
    </HoldArea>
  );
}
