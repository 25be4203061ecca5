import { useStore } from 'jotai';
import { useRef } from 'react';

import { draggedDaysAtom, fingerAtom } from '@/atoms/drag';
import type { Day } from '@/lib/types';
import { rangeBetween } from '@/utils/ranges';

import { type RangeDrag, type RangeDragHandlers, useRangeDrag } from './useRangeDrag';
import { useRoutes } from './useRoutes';

/** Hold and drag in a view of the year: it shows the selection, then opens the plan sheet. */
export function useDragToCreate(view: Pick<RangeDragHandlers, 'dayAt' | 'onFrame'>): RangeDrag {
  const routes = useRoutes();
  const store = useStore();
  const anchor = useRef<Day>(0);

  function handleDay(day: Day): void {
    store.set(draggedDaysAtom, rangeBetween(anchor.current, day));
  }

  function handleStart(day: Day): void {
    anchor.current = day;
    handleDay(day);
  }

  function handleCommit(): void {
    const range = store.get(draggedDaysAtom);
    store.set(draggedDaysAtom, null);
    if (range) routes.navigate('PlanEditor', { range });
  }

  return useRangeDrag('create-drag', {
    ...view,
    onStart: handleStart,
    onDay: handleDay,
    onFinger: (point) => store.set(fingerAtom, point),
    onCommit: handleCommit,
    onCancel: () => store.set(draggedDaysAtom, null)
  });
}
