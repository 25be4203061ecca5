import { useStore } from 'jotai';
import { useDeferredValue, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { dayInSightAtom, jumpAtom } from '@/atoms/position';
import type { Day, Month } from '@/lib/types';
import { firstDayOf, monthOf, yearOf } from '@/utils/days';
import {
  type DayListLayout,
  dayListLayout,
  HEADING_HEIGHT,
  LIST_REACH
} from '@/utils/month/dayListLayout';
import { clamp } from '@/utils/numbers';

import { useSteadyHandler } from '../useSteadyHandler';
import { type SteeredScroll, useSteeredScroll } from '../useSteeredScroll';

type DayListScroll = SteeredScroll & {
  layout: DayListLayout;
  middleYear: number;

  /** The months near enough to the screen to be drawn. */
  near: { first: Month; last: Month };
};

/** A place in the list that outlasts a change of layout: a day, and how many rows down it stands. */
type Spot = { day: Day; rows: number };

/** The day in sight stands this many rows down, so that the days before it show too. */
const LEAD_ROWS = 2;
const DRAWN_AHEAD = 400;
export const END_PADDING = 32;

function spotFor(day: Day): Spot {
  return { day, rows: Math.min(day - firstDayOf(monthOf(day)), LEAD_ROWS) };
}

/** Scrolls through the years around a middle one, which moves with every jump. */
export function useDayListScroll(rowHeight: number, height: number): DayListScroll {
  const store = useStore();

  const [drawnSpot, setDrawnSpot] = useState(() => spotFor(store.get(dayInSightAtom)));
  const [middle, setMiddle] = useState({ year: yearOf(drawnSpot.day) });
  const spot = useRef(drawnSpot);

  // The first frame has only what is in sight.
  const ahead = useDeferredValue(DRAWN_AHEAD, 0);

  const layout = useMemo(() => dayListLayout(middle.year, rowHeight), [middle, rowHeight]);
  const maxOffset = layout.height + END_PADDING - height;
  const initialOffset = offsetOf(drawnSpot);
  const scroll = useSteeredScroll({ initialOffset, maxOffset, onOffset: handleOffset });
  const near = nearMonths(clamp(initialOffset, 0, maxOffset));

  const restoreSpot = useSteadyHandler(() => scroll.scrollTo(offsetOf(spot.current)));
  const handleJump = useSteadyHandler(() => {
    const { start, end, keepsPlace } = store.get(jumpAtom);
    const rows = rowsDown(start, scroll.offset.current);
    const bottom = HEADING_HEIGHT + (rowsDown(end, scroll.offset.current) + 1) * rowHeight;
    if (keepsPlace) moveTo({ day: start, rows: spot.current.rows });
    else if (rows < 0 || bottom > height) moveTo(spotFor(start));
    else spot.current = { day: start, rows };
  });

  useLayoutEffect(() => restoreSpot(), [layout, restoreSpot]);
  useEffect(() => store.sub(jumpAtom, handleJump), [store, handleJump]);

  function offsetOf({ day, rows }: Spot): number {
    return layout.topOf(day) - HEADING_HEIGHT - rows * rowHeight;
  }

  function rowsDown(day: Day, offset: number): number {
    return (layout.topOf(day) - HEADING_HEIGHT - offset) / rowHeight;
  }

  function nearMonths(offset: number): DayListScroll['near'] {
    return {
      first: layout.monthAt(offset - ahead),
      last: layout.monthAt(offset + height + ahead)
    };
  }

  function moveTo(next: Spot): void {
    spot.current = next;
    setDrawnSpot(next);
    setMiddle({ year: yearOf(next.day) });
  }

  function handleOffset(offset: number): void {
    const day = layout.dayAt(offset + HEADING_HEIGHT + (LEAD_ROWS + 0.5) * rowHeight);
    const { first, last } = nearMonths(offset);
    spot.current = { day, rows: rowsDown(day, offset) };
    store.set(dayInSightAtom, day);
    if (Math.abs(yearOf(day) - middle.year) >= LIST_REACH) moveTo(spot.current);
    else if (first !== near.first || last !== near.last) setDrawnSpot(spot.current);
  }

  return { ...scroll, layout, middleYear: middle.year, near };
}
