import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange, PlanOccurrence } from '@/lib/types';
import { assignLanes } from '@/utils/lanes';
import { type PickerMetrics, PLAN_LINES } from '@/utils/pickerMetrics';

import Tile from '../tiles/Tile';

type PlanLinesProps = {
  days: DayRange;
  weekStart: Day;
  occurrences: PlanOccurrence[];
  metrics: PickerMetrics;
};

/** A line stops this far short of the cell's side where its plan begins or ends. */
const END_INSET = 7;

/** A week's existing plans, as thin lines under their days. */
function PlanLines({ days, weekStart, occurrences, metrics }: PlanLinesProps): ReactElement[] {
  const { palette } = useDisplay();

  const { cellWidth, disc, linePitch } = metrics;
  const pieces = assignLanes(occurrences, days, PLAN_LINES).flatMap((group) => group.pieces);

  return pieces.map(({ start, end, lane, occurrence }, index) => {
    const { fill, edge } = palette.kinds[occurrence.plan.kind];
    const left = (start - weekStart) * cellWidth + (start === occurrence.start ? END_INSET : 0);
    const right = (end - weekStart + 1) * cellWidth - (end === occurrence.end ? END_INSET : 0);
    return (
      <Tile
        key={index}
        testID={`line-${occurrence.plan.id}`}
        style={{
          left,
          top: disc + 1 + lane * linePitch,
          width: right - left,
          height: linePitch * 0.78,
          borderRadius: 2,
          borderBottomWidth: 1,
          borderColor: edge,
          backgroundColor: fill
        }}
      />
    );
  });
}

export default memo(PlanLines);
