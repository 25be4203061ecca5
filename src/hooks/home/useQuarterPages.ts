import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture, CarouselProps } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { quarterAtom, stepQuarterAtom } from '@/atoms/position';
import { TAP_SLOP } from '@/lib/constants';
import { FIRST_MONTH, LAST_MONTH } from '@/utils/days';
import { modulo } from '@/utils/numbers';

import { useSteadyHandler } from '../useSteadyHandler';

type QuarterPages = {
  quarter: number;

  /** The quarter that a slot of the carousel shows now, if any. */
  quarterIn: (slot: number) => number | null;
  carouselProps: Pick<
    CarouselProps<number>,
    'data' | 'loop' | 'animation' | 'scrollOffsetValue' | 'onScrollStart' | 'onConfigurePanGesture'
  >;
};

const SLOTS = [0, 1, 2];
const SLIDE = { type: 'timing', duration: 240 } as const;

/** Points a second. Any slower, and a swipe must cover this share of the page to turn it. */
const FLICK_SPEED = 120;
const TURNING_SHARE = 0.4;

export function quarterExists(quarter: number): boolean {
  return quarter * 3 >= FIRST_MONTH && quarter * 3 <= LAST_MONTH;
}

/**
 * Pages through two centuries on a loop of three slots. The slot in front always shows the viewed
 * quarter, so the arrows and Today change its content and never have to move the carousel.
 */
export function useQuarterPages(pageWidth: number): QuarterPages {
  const quarter = useAtomValue(quarterAtom);
  const stepQuarter = useSetAtom(stepQuarterAtom);

  const offset = useSharedValue(0);
  const restingPage = useSharedValue(0);

  const [page, setPage] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);

  // Each release is counted here. The carousel goes by its offset, and misses a swipe that begins
  // before the last has settled, or whose finger drifts back as it lifts.
  const handleRelease = useSteadyHandler((step: number): void => {
    const next = restingPage.get() + (step !== 0 && stepQuarter(step) ? step : 0);
    restingPage.set(next);
    setPage(next);
    offset.set(
      withTiming(-next * pageWidth, SLIDE, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setIsSwiping, false);
      })
    );
  });

  const onConfigurePanGesture = useCallback(
    (pan: CarouselPanGesture): void => {
      pan
        .activeOffsetX([-TAP_SLOP, TAP_SLOP])
        .onBegin(() => {
          'worklet';
          offset.set(-restingPage.get() * pageWidth);
        })
        .onEnd(({ translationX, velocityX }, isSuccess) => {
          'worklet';
          const isFlick = velocityX * Math.sign(translationX) > FLICK_SPEED;
          const turns =
            isSuccess && (isFlick || Math.abs(translationX) > pageWidth * TURNING_SHARE);
          scheduleOnRN(handleRelease, turns ? -Math.sign(translationX) : 0);
        })
        .onFinalize((_, wasSwipe) => {
          'worklet';
          if (!wasSwipe) scheduleOnRN(setIsSwiping, false);
        });
    },
    [offset, restingPage, pageWidth, handleRelease]
  );

  function quarterIn(slot: number): number | null {
    const step = modulo(slot - page + 1, SLOTS.length) - 1;
    return (step === 0 || isSwiping) && quarterExists(quarter + step) ? quarter + step : null;
  }

  return {
    quarter,
    quarterIn,
    carouselProps: {
      data: SLOTS,
      loop: true,
      animation: SLIDE,
      scrollOffsetValue: offset,
      onScrollStart: () => setIsSwiping(true),
      onConfigurePanGesture
    }
  };
}
