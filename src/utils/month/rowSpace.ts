import type { Day, DayRange } from '@/lib/types';

import { clamp, sequence } from '../numbers';
import type { Span } from './monthScale';

/** What stands on some days of a month: a bar in its lane, or a title. */
export type Slot = DayRange &
  Span & {
    /** The space that it leaves to its neighbours. */
    gap: number;
  };

/** What is taken and what is empty, for each day of a month. */
export type RowSpace = {
  take: (slot: Slot) => void;

  /** The largest boxes that a taken slot can widen to. Together they cover it. */
  widened: (slot: Slot) => Slot[];

  /** The widest span around a slot's own that is empty on all of its days, if there is one. */
  emptyAround: (slot: Slot) => Span | null;
};

const ROUNDING = 1e-6;

const holds = (outer: Span, inner: Span): boolean =>
  outer.left <= inner.left + ROUNDING && inner.right <= outer.right + ROUNDING;

/** `limitsOn` gives the part of a day's row that is open to bars. */
export function createRowSpace(days: DayRange, limitsOn: (day: Day) => Span): RowSpace {
  // Each row is sorted from left to right.
  const rows = sequence(days.start, days.end).map((): Slot[] => []);

  function spanOn(day: Day, slot: Slot): Span {
    const row = rows[day - days.start];
    const at = row.indexOf(slot);
    const limits = limitsOn(day);

    // An empty lane goes to the bar on its left, so that two bars never both take it.
    return {
      left: at === 0 ? limits.left : slot.left,
      right:
        at === row.length - 1 ? limits.right : Math.max(row[at + 1].left - slot.gap, slot.right)
    };
  }

  return {
    take(slot) {
      for (let day = slot.start; day <= slot.end; day++) {
        const row = rows[day - days.start];
        let at = row.length;
        while (at > 0 && row[at - 1].left > slot.left) at--;
        row.splice(at, 0, slot);
      }
    },

    widened(slot) {
      const spans = sequence(slot.start, slot.end).map((day) => spanOn(day, slot));
      const boxes: Slot[] = [];
      spans.forEach((span, row) => {
        const day = slot.start + row;
        if (boxes.some((box) => box.end >= day && holds(box, span))) return;
        let [first, last] = [row, row];
        while (first > 0 && holds(spans[first - 1], span)) first--;
        while (last < spans.length - 1 && holds(spans[last + 1], span)) last++;
        boxes.push({ ...span, gap: slot.gap, start: slot.start + first, end: slot.start + last });
      });
      return boxes;
    },

    emptyAround(slot) {
      if (slot.start < days.start || slot.end > days.end) return null;
      let [left, right] = [-Infinity, Infinity];
      const middle = (slot.left + slot.right) / 2;
      for (let day = slot.start; day <= slot.end; day++) {
        const limits = limitsOn(day);
        left = Math.max(left, limits.left);
        right = Math.min(right, limits.right);
        for (const other of rows[day - days.start]) {
          if (clamp(middle, other.left, other.right) === middle) return null;
          if (other.left > middle) right = Math.min(right, other.left - other.gap);
          else left = Math.max(left, other.right + other.gap);
        }
      }
      return left < middle && middle < right ? { left, right } : null;
    }
  };
}
