import type { Day, DayRange, Month, PlanOccurrence, Rect } from '@/lib/types';

import { monthRange } from '../days';
import { dayCount } from '../ranges';
import type { BarLabel, LabelRule } from './barLabel';

/** The measures of a month at one size. Every view and export is this grid of days by lanes. */
export type MonthScale = {
  width: number;
  rowHeight: number;

  /** The column of day numbers, left of the lanes, and the space right of them. */
  gutter: number;
  margin: number;

  /** The space between two bars. */
  gap: number;
  radius: number;
  maxLanes: number;

  /** The column that a crowded group gives up for its "+n". */
  moreWidth: number;

  /** Whether a bar also takes the lanes beside it, on the days when they are empty. */
  widens: boolean;
  label: LabelRule;
  stripeWidth: number;

  /** Where a season's title goes, if it can. */
  seasonTitle: 'nowhere' | 'byStripe' | 'onFreeDays';
};

/** A radius is zero, for a square end, where the plan goes on past the box. */
export type BarBox = Rect & { topRadius: number; bottomRadius: number };

export type Bar = {
  occurrence: PlanOccurrence;
  days: DayRange;
  lane: number;

  /** Its own lane, or a season's stripe. */
  rect: BarBox;

  /** Where it widens. They overlap `rect` and each other, and together are its shape. */
  wings: BarBox[];
  label: BarLabel | null;

  /** In an export, a title that stands in the empty days next to the bar. */
  runOn?: BarLabel;
};

/** A stretch of a row, from left to right. */
export type Span = { left: number; right: number };

/** The full-width box of some days of the month that begins on `firstDay`. */
export function rowsRect(days: DayRange, firstDay: Day, scale: MonthScale): Rect {
  const top = (days.start - firstDay) * scale.rowHeight;
  return { left: 0, top, width: scale.width, height: dayCount(days) * scale.rowHeight };
}

export function monthHeight(month: Month, scale: MonthScale): number {
  return dayCount(monthRange(month)) * scale.rowHeight;
}

/** The space above and below a bar's ends. */
export function insetOf({ gap, rowHeight }: MonthScale): number {
  return Math.min(gap * 0.75, rowHeight * 0.08);
}

/** The height of a bar of one day. */
export function barRowHeight(scale: MonthScale): number {
  return scale.rowHeight - insetOf(scale) * 2;
}

/** The box of a span over some days, with a square end where `isCut` says so. */
export function barBox(
  { left, right }: Span,
  days: DayRange,
  firstDay: Day,
  scale: MonthScale,
  isCut = { above: false, below: false }
): BarBox {
  const inset = insetOf(scale);
  const radius = Math.min(scale.radius, (right - left) / 2, barRowHeight(scale) / 2);
  const top = (days.start - firstDay) * scale.rowHeight + (isCut.above ? 0 : inset);
  const bottom = (days.end - firstDay + 1) * scale.rowHeight - (isCut.below ? 0 : inset);
  return {
    left,
    top,
    width: right - left,
    height: bottom - top,
    topRadius: isCut.above ? 0 : radius,
    bottomRadius: isCut.below ? 0 : radius
  };
}

/** Which ends of `days` are ends of a piece at which its plan goes on. */
export function cutEnds(
  days: DayRange,
  piece: DayRange,
  occurrence: DayRange
): { above: boolean; below: boolean } {
  return {
    above: days.start === piece.start && piece.start > occurrence.start,
    below: days.end === piece.end && piece.end < occurrence.end
  };
}
