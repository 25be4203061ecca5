import { useSetAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { stepQuarterAtom } from '@/atoms/position';
import { useColumnLayout } from '@/hooks/useColumnLayout';
import { useDragToCreate } from '@/hooks/useDragToCreate';
import { useQuarterPages } from '@/hooks/useQuarterPages';
import type { Point, Size } from '@/lib/types';
import { edgePush } from '@/utils/edgeScroll';

import HoldArea from '../views/HoldArea';
import MonthColumns from './MonthColumns';

const EDGE_ZONE = 24;
const EDGE_WAIT_MS = 600;
const SLIDE = { type: 'timing', duration: 240 } as const;

// A finger that trembles while it holds must not start a swipe.
function configureSwipe(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-12, 12]);
}

export default function QuarterView(size: Size): ReactElement {
  const { quarter, quarterIn, carouselProps } = useQuarterPages();
  const layout = useColumnLayout(3, size);
  const drag = useDragToCreate({
    dayAt: (point) => layout.dayAt(quarter * 3, point),
    onFrame: handleDragFrame
  });

  const stepQuarter = useSetAtom(stepQuarterAtom);

  const waitedAtEdgeMs = useRef(0);

  /** A drag that rests at a side turns the page, within the viewed year. */
  function handleDragFrame(finger: Point, origin: Point, elapsedMs: number): void {
    const step = Math.sign(edgePush(finger.x, origin.x, size.width, EDGE_ZONE));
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
        animation={SLIDE}
        renderItem={renderSlot}
        onConfigurePanGesture={configureSwipe}
        {...carouselProps}
      />
    </HoldArea>
  );
}
