import { useStore } from 'jotai';
import { useRef } from 'react';

import { todayAtom } from '@/atoms/device';
import { freeRuleAtom } from '@/atoms/freeDays';
import { firstDayOf } from '@/utils/days';
import { busyOnly } from '@/utils/freeDays';
import type { OccurrenceLookup } from '@/utils/occurrences';
import { nextFree, type QuickChoice } from '@/utils/picker/nextFree';

import { useSteadyHandler } from '../useSteadyHandler';
import type { ChoiceAtom, ChoiceHandler } from './useRangeChoice';
import type { WeekScroll } from './useWeekScroll';

/** Searches on from the last answer or, once the user has moved, from the month in view. */
export function useQuickChoice(
  lookup: OccurrenceLookup,
  choiceAtom: ChoiceAtom,
  scroll: WeekScroll,
  act: ChoiceHandler
): (kind: QuickChoice) => void {
  const store = useStore();
  const last = useRef<{ kind: QuickChoice; moves: number }>(null);

  return useSteadyHandler((kind: QuickChoice): void => {
    const { choice } = store.get(choiceAtom);
    const goesOn = last.current?.kind === kind && last.current.moves === scroll.moves.current;
    const from =
      goesOn && choice.isAnswer && choice.range
        ? choice.range.end + 1
        : Math.max(firstDayOf(scroll.shownMonth), store.get(todayAtom));
    const range = nextFree(busyOnly(lookup, store.get(freeRuleAtom)), from, kind);
    if (!range) return void act({ type: 'notice', notice: kind === '7' ? 'noWeek' : 'noWeekend' });
    act({ type: 'answer', range });
    scroll.reveal(range);
    last.current = { kind, moves: scroll.moves.current };
  });
}
