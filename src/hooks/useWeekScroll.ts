import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Day, DayRange, Month } from '@/lib/types';
import { firstDayOf, LAST_MONTH, monthOf } from '@/utils/days';
import { clamp } from '@/utils/numbers';
import { FEWEST_WEEK_ROWS } from '@/utils/pickerMetrics';
import type { WeekGrid } from '@/utils/weekRows';

import { type SteeredScroll, useSteeredScroll } from './useSteeredScroll';

export type WeekScroll = SteeredScroll & {
  height: number;
  contentHeight: number;
  firstDrawnRow: number;
  lastDrawnRow: number;
  shownMonth: Month;
  showMonth: (month: Month) => void;

  /** Scrolls to a range, unless all of it is in sight. */
  reveal: (range: DayRange) => void;

  /** Scrolls no further than it takes to show a day. */
  keepInSight: (day: Day) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
};

// Once scrolling has begun, the window moves a month at a time, with rows to spare at each edge.
const MOST_MONTH_ROWS = 6;
const SPARE_ROWS = 3;

/** The picker's window onto its weeks. `tallest` stands in for its height until that is known. */
export function useWeekScroll(
  grid: WeekGrid,
  rowHeight: number,
  tallest: number,
  opening: DayRange
): WeekScroll {
  const firstRowOf = (month: Month): number => grid.rowOf(firstDayOf(month));

  const [height, setHeight] = useState(tallest);
  const [openingRow] = useState(() => topRowFor(opening));
  const [scrolledMonth, setScrolledMonth] = useState<Month | null>(null);

  const shownMonth = scrolledMonth ?? grid.rowAt(openingRow).month;
  const rowsInSight = Math.floor(height / rowHeight);
  const [firstRow, lastRow] =
    scrolledMonth === null
      ? [openingRow, openingRow + rowsInSight]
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
    onOffset: (offset) =>
      setScrolledMonth(
        grid.rowAt(clamp(Math.round(offset / rowHeight), 0, grid.rowCount - 1)).month
      )
  });

  /** The top of the range's month, or as far below it as even the shortest picker needs. */
  function topRowFor({ start, end }: DayRange): number {
    const forEnd = Math.min(grid.rowOf(end) - FEWEST_WEEK_ROWS + 1, grid.rowOf(start));
    return Math.max(firstRowOf(monthOf(start)), forEnd);
  }

  function reveal(range: DayRange): void {
    const top = grid.rowOf(range.start) * rowHeight - scroll.offset.current;
    const bottom = (grid.rowOf(range.end) + 1) * rowHeight - scroll.offset.current;
    if (top < 0 || bottom > height) scroll.scrollTo(topRowFor(range) * rowHeight);
  }

  function keepInSight(day: Day): void {
    const top = grid.rowOf(day) * rowHeight;
    scroll.scrollTo(clamp(scroll.offset.current, top + rowHeight - height, top));
  }

  return {
    ...scroll,
    height,
    contentHeight: maxOffset + height,
    firstDrawnRow: Math.max(firstRow, 0),
    lastDrawnRow: Math.min(lastRow, grid.rowCount - 1),
    shownMonth,
    showMonth: (month) => scroll.scrollTo(firstRowOf(month) * rowHeight),
    reveal,
    keepInSight,
    handleLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)
  };
}
