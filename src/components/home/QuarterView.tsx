import { type ReactElement, useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { useDragToCreate } from '@/hooks/home/useDragToCreate';
import { usePageTurn } from '@/hooks/home/usePageTurn';
import { useQuarterPages } from '@/hooks/home/useQuarterPages';
import type { Size } from '@/lib/types';
import { edgePush } from '@/utils/edgeScroll';
import { quarterLayout } from '@/utils/month/columnLayout';

import HoldArea from '../views/HoldArea';
import MonthColumns from './MonthColumns';
import PageTurnSign from './PageTurnSign';

/** Exported by name, so that the other views start without the carousel's code. */
export function QuarterView({ width, height }: Size): ReactElement {
  const { quarter, quarterIn, carouselProps } = useQuarterPages(width);
  const { side, handlePush } = usePageTurn(quarter);

  const layout = useMemo(() => quarterLayout({ width, height }, PixelRatio.get()), [width, height]);
  const drag = useDragToCreate({
    dayAt: (point) => layout.dayAt(quarter * 3, point),
    isOnDay: (point) => layout.isOnDay(quarter * 3, point),
    edge: {
      // The zone is the margin, so a finger on any day never turns the page.
      pushAt: (finger, origin) => edgePush(finger.x, origin.x, width, layout.margins.left),
      onPush: handlePush
    }
  });

  function renderSlot({ item }: { item: number }): ReactElement {
    const shown = quarterIn(item);
    if (shown === null) return <View />;
    return <MonthColumns firstMonth={shown * 3} layout={layout} touch={drag.origin} />;
  }

  return (
    <HoldArea drag={drag}>
      <Carousel
        style={{ width, height }}
        itemSize={width}
        renderItem={renderSlot}
        {...carouselProps}
      />
      {side !== 0 && <PageTurnSign side={side} month={quarter * 3 + (side > 0 ? 3 : -1)} />}
    </HoldArea>
  );
}
