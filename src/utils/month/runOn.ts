import type { Day } from '@/lib/types';

import { wordsOf } from '../textFit';
import { drawableTitle } from '../titles';
import { type BarLabel, wholeTitle } from './barLabel';
import { barBox, barRowHeight, type MonthScale } from './monthScale';
import type { RowSpace, Slot } from './rowSpace';

const MOST_DAYS = 8;

// It stays near the smallest size, so that it takes few days.
const LARGEST_SHARE = 1.12;

// A title across is worth this many more days than a turned one.
const ACROSS_DAYS = 2;

/** The width of the line that ties a title to its bar. */
export function tieWidthOf(scale: MonthScale): number {
  return scale.label.smallest * 0.1;
}

/**
 * Finds the fewest empty days, after a bar or else before it, that hold its whole title, and takes
 * them, so that no other bar widens into them.
 */
export function runOnLabel(
  title: string,
  bar: Slot,
  space: RowSpace,
  firstDay: Day,
  scale: MonthScale
): BarLabel | undefined {
  const rule = { ...scale.label, largest: scale.label.smallest * LARGEST_SHARE };
  const words = wordsOf(drawableTitle(title));
  let best: { slot: Slot; label: BarLabel } | undefined;
  let leastCost = Infinity;

  for (const isAfter of [true, false]) {
    for (let count = 1; count <= MOST_DAYS && count < leastCost; count++) {
      const start = isAfter ? bar.end + 1 : bar.start - count;
      const days = { ...bar, start, end: start + count - 1 };
      const empty = space.emptyAround(days);
      if (!empty) break;

      // It starts in line with its bar, and takes more than the bar's lane only if it must.
      const left = Math.max(empty.left, bar.left);
      for (const right of new Set([Math.min(empty.right, bar.right), empty.right])) {
        const box = barBox({ left: left + tieWidthOf(scale) / 2, right }, days, firstDay, scale);
        const label = wholeTitle(words, box, rule, barRowHeight(scale));
        if (!label) continue;
        const cost = count + (label.isTurned ? ACROSS_DAYS : 0) + (isAfter ? 0 : 0.5);
        if (cost >= leastCost) continue;
        best = { slot: { ...days, left, right }, label: { ...label, box } };
        leastCost = cost;
      }
    }
  }

  if (best) space.take(best.slot);
  return best?.label;
}
