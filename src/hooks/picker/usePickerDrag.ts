import { edgePush, edgeSpeed } from '@/utils/edgeScroll';
import { clamp } from '@/utils/numbers';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { WeekGrid } from '@/utils/picker/weekRows';

import { type DragArea, type RangeDrag, useRangeDrag } from '../useRangeDrag';
import type { ChoiceHandler } from './useRangeChoice';
import type { WeekScroll } from './useWeekScroll';

// Under half a row, so that a finger can rest on the first or last row in sight.
const EDGE_ZONE = 20;
const TOP_POINTS_PER_MS = 0.5;

export function usePickerDrag(
  grid: WeekGrid,
  { cellWidth, rowHeight }: PickerMetrics,
  { offset, height, nudge }: WeekScroll,
  onAction: ChoiceHandler
): RangeDrag {
  const area: DragArea = {
    dayAt: ({ x, y }) =>
      grid.dayAt(
        Math.floor((clamp(y, 0, height - 1) + offset.current) / rowHeight),
        Math.floor(x / cellWidth)
      ),
    edge: {
      pushAt: (finger, origin) => edgePush(finger.y, origin.y, height, EDGE_ZONE),
      onPush: (push, elapsedMs) => nudge(edgeSpeed(push) * TOP_POINTS_PER_MS * elapsedMs)
    }
  };
  return useRangeDrag('picker-drag', area, onAction);
}
