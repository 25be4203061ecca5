import { type Atom, atom, useStore } from 'jotai';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import type { DayRange } from '@/lib/types';
import {
  type ChoiceAction,
  nextChoice,
  type RangeChoice,
  type TapHabit
} from '@/utils/picker/rangeChoice';
import { dayCount, isSameRange } from '@/utils/ranges';

import { useSteadyHandler } from '../useSteadyHandler';

export type ChoiceHandler = (action: ChoiceAction) => RangeChoice;

/** `saved` is an edited plan's stored dates, while the choice differs from them. */
export type ChoiceAtom = Atom<{ choice: RangeChoice; saved: DayRange | null }>;

/**
 * Holds the picker's choice, and reports its range after each step that is not part of a drag.
 * It is an atom, so that a new day draws again only the parts that show it.
 */
export function useRangeChoice(
  initial: DayRange | null,
  isEditing: boolean,
  habit: TapHabit,
  onChange: (range: DayRange | null) => void
): [ChoiceAtom, ChoiceHandler] {
  const store = useStore();

  const { heldAtom, choiceAtom } = useMemo(() => {
    const awaitsEnd = !isEditing && initial !== null && dayCount(initial) === 1;
    const heldAtom = atom<RangeChoice>({
      range: initial,
      awaits: awaitsEnd ? 'secondDay' : undefined
    });
    const choiceAtom: ChoiceAtom = atom((get) => {
      const choice = get(heldAtom);
      return { choice, saved: isEditing && !isSameRange(choice.range, initial) ? initial : null };
    });
    return { heldAtom, choiceAtom };
  }, [initial, isEditing]);

  const act = useSteadyHandler((action: ChoiceAction): RangeChoice => {
    const choice = nextChoice(store.get(heldAtom), action, habit);
    store.set(heldAtom, choice);
    if (!choice.drag) {
      Keyboard.dismiss();
      onChange(choice.range);
    }
    return choice;
  });

  return [choiceAtom, act];
}
