import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { DayRange } from '@/lib/types';
import { type ChoiceAction, nextChoice, type RangeChoice } from '@/utils/rangeChoice';

import { useSteadyHandler } from './useSteadyHandler';

/** Holds the picker's choice, and reports its range after each step that is not part of a drag. */
export function useRangeChoice(
  initial: DayRange | null,
  onChange: (range: DayRange | null) => void
): [RangeChoice, (action: ChoiceAction) => void] {
  const [choice, setChoice] = useState<RangeChoice>({ range: initial });

  // A drag can act twice before the state has caught up.
  const latest = useRef(choice);

  const act = useSteadyHandler((action: ChoiceAction): void => {
    latest.current = nextChoice(latest.current, action);
    setChoice(latest.current);
    if (latest.current.drag) return;
    Keyboard.dismiss();
    onChange(latest.current.range);
  });

  return [choice, act];
}
