import { type RefObject, useLayoutEffect, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { clamp } from '@/utils/numbers';

import { useLatest } from './useLatest';

type SteeredScrollOptions = {
  initialOffset: number;
  maxOffset: number;
  onOffset: (offset: number) => void;
};

export type SteeredScroll = {
  offset: RefObject<number>;
  scrollTo: (offset: number) => void;

  /** One frame of scrolling under a drag. */
  nudge: (distance: number) => void;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
};

// A phone reports a scroll some frames late, which would pull a nudged list back.
const LATE_REPORT_MS = 80;

/** A vertical list whose offset is known at once, whether a finger or the app moved it. */
export function useSteeredScroll(options: SteeredScrollOptions): SteeredScroll {
  const latest = useLatest(options);
  const ref = useRef<ScrollView>(null);
  const offset = useRef(clamp(options.initialOffset, 0, options.maxOffset));

  const scroll = useMemo((): SteeredScroll => {
    let nudgedAt = -Infinity;

    function report(y: number): void {
      if (y === offset.current) return;
      offset.current = y;
      latest.current.onOffset(y);
    }

    function scrollTo(target: number): void {
      const y = clamp(target, 0, latest.current.maxOffset);
      ref.current?.scrollTo({ y, animated: false });
      report(y);
    }

    function nudge(distance: number): void {
      if (distance === 0) return;
      nudgedAt = performance.now();
      scrollTo(offset.current + distance);
    }

    const scrollProps: SteeredScroll['scrollProps'] = {
      ref,
      contentOffset: { x: 0, y: offset.current },
      scrollEventThrottle: 16,
      scrollsToTop: false,
      showsVerticalScrollIndicator: false,
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        // A browser reports an offset of 0 for a list that has just been hidden or removed.
        if (layoutMeasurement.height === 0) return;
        const isEcho = Math.abs(contentOffset.y - offset.current) < 1;
        if (!isEcho && performance.now() - nudgedAt > LATE_REPORT_MS) report(contentOffset.y);
      }
    };
    return { offset, scrollTo, nudge, scrollProps };
  }, [latest]);

  // A browser ignores `contentOffset`.
  useLayoutEffect(() => scroll.scrollTo(offset.current), [scroll]);

  return scroll;
}
