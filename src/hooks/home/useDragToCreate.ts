import { useStore } from 'jotai';
import { useRef } from 'react';

import { draggedDaysAtom } from '@/atoms/drag';
import type { Point } from '@/lib/types';
import { type ChoiceAction, nextChoice, type RangeChoice } from '@/utils/picker/rangeChoice';

import { type DragArea, type RangeDrag, useRangeDrag } from '../useRangeDrag';
import { useRoutes } from '../useRoutes';

const NO_CHOICE: RangeChoice = { range: null };

/** Hold and drag in a view of the year: it shows the selection, then opens the plan sheet. */
export function useDragToCreate(area: DragArea): RangeDrag {
  const routes = useRoutes();
  const store = useStore();
  const choice = useRef(NO_CHOICE);

  function handleAction(action: ChoiceAction, finger: Point): RangeChoice {
    const next = nextChoice(choice.current, action, 'restart');
    const { range, drag } = next;
    choice.current = drag ? next : NO_CHOICE;
    store.set(draggedDaysAtom, drag && range ? { range, fingerY: finger.y } : null);
    if (range && !drag) routes.navigate('PlanEditor', { range });
    return next;
  }

  return useRangeDrag('create-drag', area, handleAction);
}
