import { useCallback } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

type SwipeProps = {
  animation: typeof SLIDE;
  scrollOffsetValue: SharedValue<number>;
  onConfigurePanGesture: (pan: CarouselPanGesture) => void;
};

const SLIDE = { type: 'timing', duration: 240 } as const;

// A finger that trembles while it holds must not start a swipe.
const SWIPE_SLOP = 12;

/**
 * How a swipe turns the carousel's page. Left alone, it springs back from any distance when the
 * finger has stopped or drifted back as it lifts. Here, past halfway, the page turns.
 */
export function useSwipeFeel(pageWidth: number, onSettled: (page: number) => void): SwipeProps {
  const offset = useSharedValue(0);

  const onConfigurePanGesture = useCallback(
    (pan: CarouselPanGesture): void => {
      pan.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]).onEnd(({ translationX, velocityX }) => {
        'worklet';
        if (translationX * velocityX > 0 || Math.abs(translationX) < pageWidth / 2) return;
        const page = -Math.round(offset.get() / pageWidth);
        offset.set(
          withTiming(-page * pageWidth, SLIDE, (isFinished) => {
            'worklet';
            if (isFinished) scheduleOnRN(onSettled, page);
          })
        );
      });
    },
    [offset, pageWidth, onSettled]
  );

  return { animation: SLIDE, scrollOffsetValue: offset, onConfigurePanGesture };
}
