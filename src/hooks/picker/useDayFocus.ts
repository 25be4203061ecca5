import { type RefObject, useCallback, useEffect, useState } from 'react';
import type { View } from 'react-native';

import type { Day } from '@/lib/types';
import { listenForArrows } from '@/platform/focus';
import { ALL_DAYS } from '@/utils/days';
import { clamp } from '@/utils/numbers';

import { useSteadyHandler } from '../useSteadyHandler';

export type DayFocus = { day: Day; isByKey: boolean };

/** The day with a browser's keyboard focus, which arrow keys move. A phone never has one. */
export function useDayFocus(
  areaRef: RefObject<View | null>,
  keepInSight: (day: Day) => void
): [DayFocus | undefined, (day: Day) => void] {
  const [focus, setFocus] = useState<DayFocus>();

  const handleArrow = useSteadyHandler((step: number): void => {
    if (!focus) return;
    const day = clamp(focus.day + step, ALL_DAYS.start, ALL_DAYS.end);
    keepInSight(day);
    setFocus({ day, isByKey: true });
  });

  const handleFocus = useCallback(
    (day: Day) => setFocus((last) => (last?.day === day ? last : { day, isByKey: false })),
    []
  );

  useEffect(
    () => (areaRef.current ? listenForArrows(areaRef.current, handleArrow) : undefined),
    [areaRef, handleArrow]
  );

  return [focus, handleFocus];
}
