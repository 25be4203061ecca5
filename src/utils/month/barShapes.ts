import type { Day, DayRange } from '@/lib/types';

import type { LanePiece } from '../lanes';
import { barLabel, iconLabel } from './barLabel';
import {
  type Bar,
  type BarBox,
  barBox,
  barRowHeight,
  cutEnds,
  type MonthScale,
  type Span
} from './monthScale';
import { createRowSpace, type Slot } from './rowSpace';
import { runOnLabel } from './runOn';

export type PlacedPiece = LanePiece & Slot & Pick<Bar, 'runOn'>;

/** Widens the pieces, where the scale asks for it, and labels them. */
export function shapeBars(
  pieces: PlacedPiece[],
  titledDays: DayRange[],
  days: DayRange,
  limitsOn: (day: Day) => Span,
  scale: MonthScale
): Bar[] {
  const rowHeight = barRowHeight(scale);
  const space = scale.widens ? createRowSpace(days, limitsOn) : null;
  for (const piece of pieces) space?.take(piece);
  for (const titled of titledDays) space?.take({ ...titled, ...limitsOn(titled.start), gap: 0 });

  function barOf(piece: PlacedPiece): Bar {
    const { occurrence, lane, runOn } = piece;
    const boxOf = (slot: Slot): BarBox =>
      barBox(slot, slot, days.start, scale, cutEnds(slot, piece, occurrence));
    const rect = boxOf(piece);
    const boxes = space ? space.widened(piece).map(boxOf) : [rect];
    const wings = boxes.filter(({ width }) => width > rect.width + 0.01);
    const label = runOn
      ? iconLabel(boxes, scale.label, rowHeight)
      : barLabel(occurrence.plan.title, boxes, scale.label, rowHeight);
    return { occurrence, days: piece, lane, rect, wings, label, runOn };
  }

  // A title that runs on can take the room that another had counted on, so this goes round again.
  for (;;) {
    const bars = pieces.map(barOf);
    if (!space || !scale.label.titleFirst) return bars;
    const unnamed = pieces.filter((piece, at) => !piece.runOn && !bars[at].label?.isWhole);

    // Titles widen to the right and mostly run on downwards, so those there choose first.
    unnamed.sort((one, other) => other.left - one.left || other.start - one.start);
    for (const piece of unnamed) {
      piece.runOn = runOnLabel(piece.occurrence.plan.title, piece, space, days.start, scale);
    }
    if (!unnamed.some(({ runOn }) => runOn)) return bars;
  }
}
