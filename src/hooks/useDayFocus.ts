import { type RefObject, useEffect, useLayoutEffect, useState } from 'react';
import type { View } from 'react-native';

import type { Day } from '@/lib/types';
import { focusByTestId, listenForArrows } from '@/platform/focus';
import { ALL_DAYS, fromIso, toIso } from '@/utils/days';
import { clamp } from '@/utils/numbers';

import { useLatest } from './useLatest';

const PREFIX = 'pick-';

type DayFocus = {
  /** The day that was last tapped or reached by key. Its row stays drawn, or focus would be lost. */
  focusedDay: Day | undefined;
  noteTap: (day: Day) => void;
};

/** Arrow keys move the focus from day to day. */
export function useDayFocus(
  areaRef: RefObject<View | null>,
  keepInSight: (day: Day) => void
): DayFocus {
  const latestKeepInSight = useLatest(keepInSight);

  const [focus, setFocus] = useState<{ day: Day; isByKey: boolean }>();

  useEffect(() => {
    if (!areaRef.current) return;
    return listenForArrows(areaRef.current, (step, testID) => {
      if (!testID.startsWith(PREFIX)) return;
      const day = clamp(fromIso(testID.slice(PREFIX.length)) + step, ALL_DAYS.start, ALL_DAYS.end);
      latestKeepInSight.current(day);
      setFocus({ day, isByKey: true });
    });
  }, [areaRef, latestKeepInSight]);

  useLayoutEffect(() => {
    if (focus?.isByKey) focusByTestId(PREFIX + toIso(focus.day));
  }, [focus]);

  return { focusedDay: focus?.day, noteTap: (day) => setFocus({ day, isByKey: false }) };
}
