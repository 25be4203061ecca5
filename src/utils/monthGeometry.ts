import type { Day, DayRange, Month, PlanOccurrence, Point, Rect } from '@/lib/types';

import { type BarLabel, barLabel } from './barLabel';
import { monthRange } from './days';
import { assignLanes } from './lanes';
import { clamp } from './numbers';
import type { OccurrenceLookup } from './occurrences';
import { dayCount } from './ranges';

/** The measures of a month at one size. Every view and export is this grid of days by lanes. */
export type MonthScale = {
  width: number;
  rowHeight: number;

  /** The column of day numbers, left of the lanes. */
  gutter: number;

  /** The space between two bars, and between a bar and the month's right edge. */
  gap: number;
  radius: number;
  barFont: number;
  maxLanes: number;

  /** The column that a crowded group gives up for its "+n". */
  moreWidth: number;
};

export type Bar = {
  occurrence: PlanOccurrence;
  days: DayRange;
  lane: number;
  rect: Rect;

  /** Zero, for a square end, where the plan goes on past the bar. */
  topRadius: number;
  bottomRadius: number;
  label: BarLabel | null;
};

export type MonthGeometry = { bars: Bar[]; hidden: Map<Day, number> };

/** The full-width box of some days of the month that begins on `firstDay`. */
export function rowsRect(days: DayRange, firstDay: Day, scale: MonthScale): Rect {
  const top = (days.start - firstDay) * scale.rowHeight;
  return { left: 0, top, width: scale.width, height: dayCount(days) * scale.rowHeight };
}

export function monthGeometry(
  month: Month,
  lookup: OccurrenceLookup,
  scale: MonthScale
): MonthGeometry {
  const { rowHeight, gutter, gap } = scale;
  const days = monthRange(month);
  const inset = Math.min(gap * 0.75, rowHeight * 0.08);
  const geometry: MonthGeometry = { bars: [], hidden: new Map() };

  for (const group of assignLanes(lookup(days), days, scale.maxLanes)) {
    group.hidden.forEach((count, day) => geometry.hidden.set(day, count));
    const lanesWidth = scale.width - gutter - (group.hidden.size > 0 ? scale.moreWidth : 0);
    const pitch = lanesWidth / group.laneCount;
    const width = pitch - Math.min(gap, pitch / 4);
    const radius = Math.min(scale.radius, width / 2, rowHeight / 2 - inset);

    for (const piece of group.pieces) {
      const { occurrence, lane } = piece;
      const startsHere = piece.start === occurrence.start;
      const endsHere = piece.end === occurrence.end;
      const top = (piece.start - days.start) * rowHeight + (startsHere ? inset : 0);
      const bottom = (piece.end - days.start + 1) * rowHeight - (endsHere ? inset : 0);
      const rect = { left: gutter + lane * pitch, top, width, height: bottom - top };
      geometry.bars.push({
        occurrence,
        days: piece,
        lane,
        rect,
        topRadius: startsHere ? radius : 0,
        bottomRadius: endsHere ? radius : 0,
        label: barLabel(occurrence.plan.title, rect, scale.barFont, rowHeight - inset * 2)
      });
    }
  }
  return geometry;
}

/** The geometry's inverse: the day at a height in the month, or the nearest day outside it. */
export function dayAtHeight(month: Month, y: number, rowHeight: number): Day {
  const { start, end } = monthRange(month);
  return clamp(start + Math.floor(y / rowHeight), start, end);
}

/** The bar nearest to a point, when one lies within `reach` of it. */
export function barNear(bars: Bar[], { x, y }: Point, reach: number): Bar | undefined {
  let nearest: Bar | undefined;
  let shortest = reach;
  for (const bar of bars) {
    const { left, top, width, height } = bar.rect;
    const distance = Math.hypot(x - clamp(x, left, left + width), y - clamp(y, top, top + height));
    if (distance > shortest) continue;
    nearest = bar;
    shortest = distance;
  }
  return nearest;
}
