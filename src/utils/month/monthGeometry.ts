import type { Day, DayRange, Month, Point, Rect } from '@/lib/types';

import { monthRange } from '../days';
import { assignLanes } from '../lanes';
import { clamp } from '../numbers';
import { isSeason, type OccurrenceLookup } from '../occurrences';
import { covers, overlaps } from '../ranges';
import { type PlacedPiece, shapeBars } from './barShapes';
import type { Bar, MonthScale, Span } from './monthScale';
import { seasonLayout } from './seasons';

export type MonthGeometry = {
  bars: Bar[];

  /** One for each plan that leaves its days free. */
  stripes: Bar[];

  /** The days on which a bar or a season's title stands, in order. */
  takenDays: DayRange[];

  /** Where the lanes begin on some days, right of any stripes. */
  leftOf: (days: DayRange) => number;

  /** For each day with more plans than can be drawn, how many are not. */
  hidden: Map<Day, number>;
};

export function monthGeometry(
  month: Month,
  lookup: OccurrenceLookup,
  scale: MonthScale
): MonthGeometry {
  const days = monthRange(month);
  const found = lookup(days);
  const others = found.filter((occurrence) => !isSeason(occurrence));
  const groups = assignLanes(others, days, scale.maxLanes);
  const { stripes, insets, titledDays, hidden } = seasonLayout(
    found.filter(isSeason),
    groups,
    days,
    scale
  );
  for (const group of groups) {
    group.hidden.forEach((count, day) => hidden.set(day, count + (hidden.get(day) ?? 0)));
  }

  /** Bars keep one width for all of a group's days, so it is what its narrowest day allows. */
  function limitsOf(range: DayRange): Span {
    const widths = insets.filter((inset) => overlaps(inset, range)).map(({ width }) => width);
    const isCrowded = [...hidden.keys()].some((day) => covers(range, day));
    return {
      left: scale.gutter + Math.max(0, ...widths),
      right: scale.width - scale.margin - (isCrowded ? scale.moreWidth : 0)
    };
  }

  const limitsByRow: Span[] = [];
  const limitsOn = (day: Day): Span =>
    (limitsByRow[day - days.start] ??= limitsOf({ start: day, end: day }));

  const pieces = groups.flatMap((group) => {
    const limits = limitsOf(group);
    for (let day = group.start; day <= group.end; day++) limitsByRow[day - days.start] = limits;
    const gap = Math.min(scale.gap, (limits.right - limits.left) / group.laneCount / 10);
    const pitch = (limits.right - limits.left + gap) / group.laneCount;
    return group.pieces.map((piece): PlacedPiece => {
      const left = limits.left + piece.lane * pitch;
      return { ...piece, left, right: left + pitch - gap, gap };
    });
  });

  const takenDays = [...groups, ...titledDays].sort((one, other) => one.start - other.start);
  const bars = shapeBars(pieces, titledDays, days, limitsOn, scale);
  return { bars, stripes, takenDays, leftOf: (range) => limitsOf(range).left, hidden };
}

/** The geometry's inverse: the day at a height in the month, or the nearest day outside it. */
export function dayAtHeight(month: Month, y: number, rowHeight: number): Day {
  const { start, end } = monthRange(month);
  return clamp(start + Math.floor(y / rowHeight), start, end);
}

function distanceTo({ left, top, width, height }: Rect, { x, y }: Point): number {
  return Math.hypot(x - clamp(x, left, left + width), y - clamp(y, top, top + height));
}

/** The bar whose shape or label is nearest to a point, when one lies within `reach` of it. */
export function barNear(bars: Bar[], point: Point, reach: number): Bar | undefined {
  let nearest: Bar | undefined;
  let shortest = reach;
  for (const bar of bars) {
    const boxes = [bar.rect, ...bar.wings, ...(bar.label ? [bar.label.box] : [])];
    const distance = Math.min(...boxes.map((box) => distanceTo(box, point)));
    if (distance <= shortest) [nearest, shortest] = [bar, distance];
  }
  return nearest;
}
