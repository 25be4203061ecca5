import type { Day, DayRange, Kind, PlanOccurrence, Rect } from '@/lib/types';

import { assignLanes, type LaneGroup, type LanePiece } from '../lanes';
import { covers, gapsBetween, runsOf } from '../ranges';
import { type BarLabel, barLabel, type LabelRule } from './barLabel';
import { type Bar, barBox, barRowHeight, cutEnds, type MonthScale, type Span } from './monthScale';

/** Plans that leave their days free: stripes at the left of the lanes, which no bar covers. */
export type SeasonLayout = {
  stripes: Bar[];

  /** The width that the stripes take on some days. */
  insets: (DayRange & { width: number })[];

  /** The days on which a title stands where bars otherwise would. */
  titledDays: DayRange[];
  hidden: Map<Day, number>;
};

// Stripes and their titles never take more of the lanes' width than this.
const LARGEST_SHARE = 0.4;
const TITLE_COLUMN_EMS = 1.35;

function ruleOf({ label }: MonthScale): LabelRule {
  return { ...label, largest: Math.max(label.largest * 0.85, label.smallest) };
}

export function seasonLayout(
  seasons: PlanOccurrence[],
  busy: DayRange[],
  days: DayRange,
  scale: MonthScale
): SeasonLayout {
  const { gutter, stripeWidth, rowHeight, seasonTitle } = scale;
  const layout: SeasonLayout = { stripes: [], insets: [], titledDays: [], hidden: new Map() };
  const rule = ruleOf(scale);
  const mostWidth = (scale.width - gutter) * LARGEST_SHARE;
  const barePitch = stripeWidth * 1.6;
  const titledPitch = stripeWidth + rule.largest * TITLE_COLUMN_EMS;

  const labelIn = ({ occurrence }: LanePiece, boxes: Rect[]): BarLabel | null =>
    barLabel(occurrence.plan.title, boxes, rule, barRowHeight(scale));

  function labelByStripe(piece: LanePiece): BarLabel | null {
    const left = gutter + piece.lane * titledPitch;
    const column = { left: left + stripeWidth, right: left + titledPitch };
    return labelIn(piece, [barBox(column, piece, days.start, scale)]);
  }

  function labelOnFreeDays(piece: LanePiece, inset: number): BarLabel | null {
    const taken = [...busy, ...layout.titledDays].sort((one, other) => one.start - other.start);
    const span = { left: gutter + inset, right: scale.width - scale.margin };
    const runs = gapsBetween(taken, piece);
    return labelIn(
      piece,
      runs.map((run) => barBox(span, run, days.start, scale))
    );
  }

  /** A column beside each stripe costs the bars width, so a narrow month has it only at need. */
  function hasTitleColumns({ pieces, laneCount }: LaneGroup): boolean {
    if (seasonTitle === 'nowhere' || laneCount * titledPitch > mostWidth) return false;
    const needsColumn = (piece: LanePiece): boolean | undefined =>
      !labelOnFreeDays(piece, laneCount * barePitch)?.isWhole && labelByStripe(piece)?.isWhole;
    return seasonTitle === 'byStripe' || pieces.some(needsColumn);
  }

  function labelOf(piece: LanePiece, hasColumn: boolean, inset: number): BarLabel | null {
    if (seasonTitle === 'nowhere') return null;
    const byStripe = hasColumn ? labelByStripe(piece) : null;
    const onFreeDays = byStripe?.isWhole ? null : labelOnFreeDays(piece, inset);
    if (!onFreeDays?.lines.length) return byStripe;
    const { top, height } = onFreeDays.box;
    const dayAt = (y: number): Day => days.start + Math.floor(y / rowHeight);
    layout.titledDays.push({ start: dayAt(top), end: dayAt(top + height) });
    return onFreeDays;
  }

  const mostStripes = Math.min(Math.max(Math.floor(mostWidth / barePitch), 1), scale.maxLanes);
  for (const group of assignLanes(seasons, days, mostStripes)) {
    const hasColumns = hasTitleColumns(group);
    const pitch = hasColumns ? titledPitch : barePitch;
    const width = pitch * group.laneCount;
    layout.insets.push({ start: group.start, end: group.end, width });
    group.hidden.forEach((count, day) => layout.hidden.set(day, count));

    for (const piece of group.pieces) {
      const { occurrence, lane } = piece;
      const left = gutter + lane * pitch;
      const stripe: Span = { left, right: left + stripeWidth };
      const rect = barBox(stripe, piece, days.start, scale, cutEnds(piece, piece, occurrence));
      const label = labelOf(piece, hasColumns, width);
      layout.stripes.push({ occurrence, days: piece, lane, rect, wings: [], label });
    }
  }
  return layout;
}

/** The tints of a month. Where seasons overlap only one shows, as two would darken the numbers. */
export function tintsOf(stripes: Bar[], days: DayRange): (DayRange & { kind: Kind })[] {
  if (stripes.length === 0) return [];
  const kindOn = (day: Day): Kind | undefined =>
    stripes.findLast((stripe) => covers(stripe.days, day))?.occurrence.plan.kind;
  return runsOf(days, kindOn).flatMap(({ start, end, value }) =>
    value ? { start, end, kind: value } : []
  );
}
