import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { DayRange } from '@/lib/types';
import {
  type ChoiceAction,
  nextChoice,
  type RangeChoice,
  type TapHabit
} from '@/utils/picker/rangeChoice';

import { useLatest } from '../useLatest';
import { useSteadyHandler } from '../useSteadyHandler';

export type ChoiceHandler = (action: ChoiceAction) => RangeChoice;

/** Holds the picker's choice, and reports its range after each step that is not part of a drag. */
export function useRangeChoice(
  initial: RangeChoice,
  habit: TapHabit,
  onChange: (range: DayRange | null) => void
): [RangeChoice, ChoiceHandler] {
  const [choice, setChoice] = useState(initial);
  const [beganWith, setBeganWith] = useState(initial.range);

  // A drag can act twice before the state has caught up.
  const latest = useLatest(choice);

  if (beganWith !== initial.range) {
    setBeganWith(initial.range);
    setChoice(initial);
  }

  const act = useSteadyHandler((action: ChoiceAction): RangeChoice => {
    latest.current = nextChoice(latest.current, action, habit);
    setChoice(latest.current);
    if (!latest.current.drag) {
      Keyboard.dismiss();
      onChange(latest.current.range);
    }
    return latest.current;
  });

  return [choice, act];
}
