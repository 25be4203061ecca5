import { useAtomValue, useSetAtom } from 'jotai';
import { type RefObject, useRef, useState } from 'react';
import type { CarouselProps, CarouselRef } from 'react-native-reanimated-carousel';

import { quarterAtom, stepQuarterAtom } from '@/atoms/position';
import { FIRST_YEAR, LAST_YEAR } from '@/lib/constants';
import { modulo } from '@/utils/numbers';

import { useSteadyHandler } from './useSteadyHandler';

type QuarterPages = {
  quarter: number;

  /** The quarter that a slot of the carousel shows now, if any. */
  quarterIn: (slot: number) => number | null;
  carouselProps: Pick<
    CarouselProps<number>,
    'data' | 'loop' | 'onScrollStart' | 'onProgressChange'
  > & { ref: RefObject<CarouselRef | null>; onSnapToItem: (page: number) => void };
};

const SLOTS = [0, 1, 2];

const exists = (quarter: number): boolean =>
  quarter >= FIRST_YEAR * 4 && quarter < (LAST_YEAR + 1) * 4;

/** -1, 0 or 1: where a slot lies from another on the loop. */
const stepBetween = (from: number, to: number): number => modulo(to - from + 1, SLOTS.length) - 1;

/**
 * Pages through two centuries on a loop of three slots. The slot in front always shows the viewed
 * quarter, so the arrows and Today change its content and never have to move the carousel.
 */
export function useQuarterPages(): QuarterPages {
  const quarter = useAtomValue(quarterAtom);
  const stepQuarter = useSetAtom(stepQuarterAtom);

  const ref = useRef<CarouselRef>(null);

  // Progress can be reported twice before the state has caught up.
  const latestFront = useRef(0);

  const [front, setFront] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);

  function turnTo(slot: number): boolean {
    const step = stepBetween(latestFront.current, slot);
    if (step === 0) return true;
    if (!stepQuarter(step)) return false;
    latestFront.current = slot;
    setFront(slot);
    return true;
  }

  const handleSnap = useSteadyHandler((page: number): void => {
    const slot = modulo(page, SLOTS.length);
    if (turnTo(slot)) return setIsSwiping(false);

    // The swipe went past 1900 or 2100.
    if (stepBetween(latestFront.current, slot) > 0) ref.current?.prev();
    else ref.current?.next();
  });

  function quarterIn(slot: number): number | null {
    const shown = quarter + stepBetween(front, slot);
    return (slot === front || isSwiping) && exists(shown) ? shown : null;
  }

  return {
    quarter,
    quarterIn,
    carouselProps: {
      ref,
      data: SLOTS,
      loop: true,
      onScrollStart: () => setIsSwiping(true),
      onProgressChange: (progress) => turnTo(modulo(Math.round(progress), SLOTS.length)),
      onSnapToItem: handleSnap
    }
  };
}
