import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { DayRange, Point } from '@/lib/types';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { WeekGrid } from '@/utils/picker/weekRows';

import type { RangeDrag } from '../useRangeDrag';
import type { WeekScroll } from './useWeekScroll';

// Less than a list needs to start scrolling, so that the handle wins.
const HANDLE_SLOP = 6;

/**
 * Lets a range's ends be dragged at once, without a hold. The gesture goes on the scrolling
 * content, where each handle stays in one place.
 */
export function useHandlePans(
  handles: DayRange | null,
  grid: WeekGrid,
  { cellWidth, rowHeight }: PickerMetrics,
  { offset }: WeekScroll,
  { drive }: RangeDrag
): ComposedGesture {
  return useMemo(() => {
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
}
