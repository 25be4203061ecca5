import { useStore } from 'jotai';
import { useRef } from 'react';

import { draggedDaysAtom } from '@/atoms/drag';
import type { Day, Point } from '@/lib/types';
import { rangeBetween } from '@/utils/ranges';

import { type RangeDrag, type RangeDragHandlers, useRangeDrag } from './useRangeDrag';
import { useRoutes } from './useRoutes';

/** Hold and drag in a view of the year: it shows the selection, then opens the plan sheet. */
export function useDragToCreate(view: Pick<RangeDragHandlers, 'dayAt' | 'onFrame'>): RangeDrag {
  const routes = useRoutes();
  const store = useStore();
  const anchor = useRef<Day>(0);

  function handleDay(day: Day, finger: Point): void {
    store.set(draggedDaysAtom, { ...rangeBetween(anchor.current, day), fingerY: finger.y });
  }

  function handleStart(day: Day, finger: Point): void {
    anchor.current = day;
    handleDay(day, finger);
  }

  function handleCommit(): void {
    const dragged = store.get(draggedDaysAtom);
    store.set(draggedDaysAtom, null);
    if (dragged) routes.navigate('PlanEditor', { range: rangeBetween(dragged.start, dragged.end) });
  }

  return useRangeDrag('create-drag', {
    ...view,
    onStart: handleStart,
    onDay: handleDay,

    onCommit: handleCommit,
    onCancel: () => store.set(draggedDaysAtom, null)
  });
}
