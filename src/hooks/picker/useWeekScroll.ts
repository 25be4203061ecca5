import { type RefObject, startTransition, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Day, DayRange, Month } from '@/lib/types';
import { firstDayOf, LAST_MONTH, monthOf } from '@/utils/days';
import { clamp } from '@/utils/numbers';
import type { WeekGrid } from '@/utils/picker/weekRows';

import { useSteadyHandler } from '../useSteadyHandler';
import { type SteeredScroll, useSteeredScroll } from '../useSteeredScroll';

export type WeekScroll = SteeredScroll & {
  height: number;
  contentHeight: number;
  firstDrawnRow: number;
  lastDrawnRow: number;
  shownMonth: Month;

  /** Goes up whenever the calendar moves to a month. */
  moves: RefObject<number>;
  showMonth: (month: Month) => void;

  /** Scrolls to a range, unless all of it is in sight. */
  reveal: (range: DayRange) => void;

  /** Scrolls no further than it takes to show a day. */
  keepInSight: (day: Day) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** The weeks that are drawn before layout has found the list's height. */
const FIRST_ROWS = 5;

// Once scrolling has begun, the window moves a month at a time, with rows to spare at each edge.
const MOST_MONTH_ROWS = 6;
const SPARE_ROWS = 3;

/** The picker's window onto its weeks. It opens with `opening` in sight. */
export function useWeekScroll(grid: WeekGrid, rowHeight: number, opening: DayRange): WeekScroll {
  const firstRowOf = (month: Month): number => grid.rowOf(firstDayOf(month));

  const moves = useRef(0);

  const [height, setHeight] = useState(FIRST_ROWS * rowHeight);

  // The first height that layout finds. A keyboard that takes some of it later moves nothing.
  const [openingHeight, setOpeningHeight] = useState<number>();
  const [scrolledMonth, setScrolledMonth] = useState<Month | null>(null);

  const openingRow = topRowFor(opening, openingHeight ?? height);
  const shownMonth = scrolledMonth ?? grid.rowAt(openingRow).month;
  const reportedMonth = useRef(shownMonth);

  const rowsInSight = Math.ceil(height / rowHeight);
  const [firstRow, lastRow] =
    scrolledMonth === null
      ? [openingRow, openingRow + rowsInSight - 1]
      : [
          grid.nameRowOf(shownMonth) - SPARE_ROWS,
          grid.nameRowOf(shownMonth) + MOST_MONTH_ROWS + rowsInSight + SPARE_ROWS
        ];
  const maxOffset = Math.max(
    firstRowOf(LAST_MONTH) * rowHeight,
    grid.rowCount * rowHeight - height
  );

  const scroll = useSteeredScroll({
    initialOffset: openingRow * rowHeight,
    maxOffset,
    onOffset: handleOffset
  });

  const open = useSteadyHandler((): void => {
    scroll.scrollTo(openingRow * rowHeight);
    setScrolledMonth(null);
  });

  useLayoutEffect(open, [open, openingRow, openingHeight]);

  function handleOffset(offset: number): void {
    const { month } = grid.rowAt(clamp(Math.round(offset / rowHeight), 0, grid.rowCount - 1));
    if (month !== reportedMonth.current) moves.current++;
    reportedMonth.current = month;
    setScrolledMonth(month);
  }

  /** The top of the range's month, or as far below it as the range needs. */
  function topRowFor({ start, end }: DayRange, room: number): number {
    const forEnd = grid.rowOf(end) - Math.floor(room / rowHeight) + 1;
    return clamp(forEnd, firstRowOf(monthOf(start)), grid.rowOf(start));
  }

  function reveal(range: DayRange): void {
    const top = grid.rowOf(range.start) * rowHeight - scroll.offset.current;
    const bottom = (grid.rowOf(range.end) + 1) * rowHeight - scroll.offset.current;
    if (top < 0 || bottom > height) scroll.scrollTo(topRowFor(range, height) * rowHeight);
  }

  function keepInSight(day: Day): void {
    const top = grid.rowOf(day) * rowHeight;
    scroll.scrollTo(clamp(scroll.offset.current, top + rowHeight - height, top));
  }

  function showMonth(month: Month): void {
    moves.current++;
    scroll.scrollTo(firstRowOf(month) * rowHeight);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A keyboard can leave it no room.
    if (layout.height < rowHeight) return;

    // The sheet is rising, and must not stop for the weeks that this adds.
    startTransition(() => {
      setHeight(layout.height);
      setOpeningHeight((first) => first ?? layout.height);
    });
  }

  return {
    ...scroll,
    height,
    contentHeight: maxOffset + height,
    firstDrawnRow: Math.max(firstRow, 0),
    lastDrawnRow: Math.min(lastRow, grid.rowCount - 1),
    shownMonth,
    moves,
    showMonth,
    reveal,
    keepInSight,
    handleLayout
  };
}
