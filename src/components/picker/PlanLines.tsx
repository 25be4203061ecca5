import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange, PlanOccurrence } from '@/lib/types';
import { assignLanes, type LanePiece } from '@/utils/lanes';
import { isSeason } from '@/utils/occurrences';
import { type PickerMetrics, PLAN_LINES } from '@/utils/picker/pickerMetrics';

import Tile from '../tiles/Tile';

type PlanLinesProps = {
  days: DayRange;
  weekStart: Day;
  occurrences: PlanOccurrence[];
  metrics: PickerMetrics;
};

/** A line stops this far short of the cell's side where its plan begins or ends. */
const END_INSET = 7;
const SEASON_LANES = 2;
const STRIPE = 2;

/** A week's existing plans: lines close under their numbers, or a tint with a stripe on top. */
function PlanLines({ days, weekStart, occurrences, metrics }: PlanLinesProps): ReactElement {
  const { palette } = useDisplay();

  const { cellWidth, rowHeight, bandTop, bandHeight, linePitch } = metrics;
  const piecesOf = (some: PlanOccurrence[], lanes: number): LanePiece[] =>
    assignLanes(some, days, lanes).flatMap((group) => group.pieces);
  const seasons = piecesOf(occurrences.filter(isSeason), SEASON_LANES);
  const lines = piecesOf(
    occurrences.filter((occurrence) => !isSeason(occurrence)),
    PLAN_LINES
  );

  return (
    <>
      {seasons.map(({ start, end, lane, occurrence: { plan } }, index) => (
        <Tile
          key={index}
          testID={`line-${plan.id}`}
          style={{
            left: (start - weekStart) * cellWidth,
            top: lane * STRIPE,
            width: (end - start + 1) * cellWidth,
            height: rowHeight - lane * STRIPE,
            borderTopWidth: STRIPE,
            borderColor: `${palette.kinds[plan.kind].edge}66`,
            backgroundColor: palette.kinds[plan.kind].wash
          }}
        />
      ))}
      {lines.map(({ start, end, lane, occurrence }, index) => {
        const { fill, edge } = palette.kinds[occurrence.plan.kind];
        const left = (start - weekStart) * cellWidth + (start === occurrence.start ? END_INSET : 0);
        const right = (end - weekStart + 1) * cellWidth - (end === occurrence.end ? END_INSET : 0);
        return (
          <Tile
            key={index}
            testID={`line-${occurrence.plan.id}`}
            style={{
              left,
              top: bandTop + bandHeight + lane * linePitch,
              width: right - left,
              height: linePitch * 0.8,
              borderRadius: 2,
              borderBottomWidth: 1,
              borderColor: edge,
              backgroundColor: fill
            }}
          />
        );
      })}
    </>
  );
}

export default memo(PlanLines);
