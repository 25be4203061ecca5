import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { DayRange, Point } from '@/lib/types';
import { edgePush, edgeSpeed } from '@/utils/edgeScroll';
import { clamp } from '@/utils/numbers';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { WeekGrid } from '@/utils/picker/weekRows';

import { type DragArea, type RangeDrag, useRangeDrag } from '../useRangeDrag';
import type { ChoiceHandler } from './useRangeChoice';
import type { WeekScroll } from './useWeekScroll';

type PickerDragOptions = {
  grid: WeekGrid;
  metrics: PickerMetrics;
  scroll: WeekScroll;

  /** The range whose ends can be dragged at once, without a hold. */
  handles: DayRange | null;
  onAction: ChoiceHandler;
};

// Under half a row, so that a finger can rest on the first or last row in sight.
const EDGE_ZONE = 20;
const TOP_POINTS_PER_MS = 0.5;

// Less than a list needs to start scrolling, so that the handle wins.
const HANDLE_SLOP = 6;

/** `handlePans` goes on the scrolling content, where each handle stays in one place. */
export function usePickerDrag(
  options: PickerDragOptions
): RangeDrag & { handlePans: ComposedGesture } {
  const { grid, metrics, scroll, handles, onAction } = options;
  const { cellWidth, rowHeight } = metrics;
  const { offset, height } = scroll;

  const area: DragArea = {
    dayAt: ({ x, y }) =>
      grid.dayAt(
        Math.floor((clamp(y, 0, height - 1) + offset.current) / rowHeight),
        Math.floor(x / cellWidth)
      ),
    edge: {
      pushAt: (finger, origin) => edgePush(finger.y, origin.y, height, EDGE_ZONE),
      onPush: (push, elapsedMs) => scroll.nudge(edgeSpeed(push) * TOP_POINTS_PER_MS * elapsedMs)
    }
  };
  const drag = useRangeDrag('picker-drag', area, onAction);

  const { drive } = drag;
  const handlePans = useMemo(() => {
    const toArea = ({ x, y }: Point): Point => ({ x, y: y - offset.current });
    const pans = (['start', 'end'] as const).map((end) => {
      const day = handles?.[end] ?? 0;

      // A negative slop narrows the gesture from the whole content down to one cell.
      const cell = {
        left: -grid.columnOf(day) * cellWidth,
        top: -grid.rowOf(day) * rowHeight,
        width: cellWidth,
        height: rowHeight
      };
      const pan = Gesture.Pan()
        .withTestId(`${end}-handle`)
        .enabled(handles !== null);
      return drive(pan.hitSlop(cell).minDistance(HANDLE_SLOP), toArea);
    });
    return Gesture.Race(...pans);
  }, [handles, grid, cellWidth, rowHeight, offset, drive]);

  return { ...drag, handlePans };
}
