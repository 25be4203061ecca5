import { useAtomValue, useStore } from 'jotai';
import { useLayoutEffect, useRef, useState } from 'react';

import { dayInSightAtom, revealedAtom } from '@/atoms/position';
import type { Day } from '@/lib/types';
import type { DayListLayout } from '@/utils/dayListLayout';
import { firstDayOf, monthOf } from '@/utils/days';

import { type SteeredScroll, useSteeredScroll } from './useSteeredScroll';

type DayListScroll = SteeredScroll & {
  /** Whether a month, from 0 to 11, is near enough to the screen to be drawn. */
  isNear: (monthOfYear: number) => boolean;
};

/** The day in sight stands this many rows down, so that the days before it show too. */
const LEAD_ROWS = 2;
const DRAWN_AHEAD = 400;
export const END_PADDING = 32;

export function useDayListScroll(layout: DayListLayout, height: number): DayListScroll {
  const store = useStore();

  const revealed = useAtomValue(revealedAtom);
  const lastRevealed = useRef(revealed);

  const { rowHeight, headingHeight } = layout;
  const maxOffset = Math.max(layout.height + END_PADDING - height, 0);

  const [initialOffset] = useState(() => offsetFor(store.get(dayInSightAtom)));
  const [offsetDrawn, setOffsetDrawn] = useState(Math.min(initialOffset, maxOffset));
  const scroll = useSteeredScroll({ initialOffset, maxOffset, onOffset: handleOffset });

  const [first, last] = nearMonths(offsetDrawn);

  useLayoutEffect(() => {
    if (!revealed || revealed === lastRevealed.current) return;
    lastRevealed.current = revealed;
    const top = layout.topOf(revealed.start) - scroll.offset.current;
    const bottom = layout.topOf(revealed.end) + rowHeight - scroll.offset.current;
    if (top < headingHeight || bottom > height) scroll.scrollTo(offsetFor(revealed.start));
  });

  function offsetFor(day: Day): number {
    return layout.topOf(Math.max(day - LEAD_ROWS, firstDayOf(monthOf(day)))) - headingHeight;
  }

  function nearMonths(offset: number): number[] {
    return [offset - DRAWN_AHEAD, offset + height + DRAWN_AHEAD].map((y) => layout.monthAt(y) % 12);
  }

  function handleOffset(offset: number): void {
    store.set(dayInSightAtom, layout.dayAt(offset + headingHeight + (LEAD_ROWS + 0.5) * rowHeight));
    const [nextFirst, nextLast] = nearMonths(offset);
    if (nextFirst !== first || nextLast !== last) setOffsetDrawn(offset);
  }

  return { ...scroll, isNear: (monthOfYear) => first <= monthOfYear && monthOfYear <= last };
}
