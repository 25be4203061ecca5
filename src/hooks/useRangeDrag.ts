import { type RefObject, useEffect, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { HOLD_MS } from '@/lib/constants';
import type { Day, Point } from '@/lib/types';
import { tick } from '@/platform/haptics';
import { guardTouches } from '@/platform/touchGuard';

import { useLatest } from './useLatest';

/** Points are measured from the top left of the area that the hold gesture is on. */
export type RangeDragHandlers = {
  dayAt: (point: Point) => Day;
  onStart: (day: Day, finger: Point) => void;
  onDay: (day: Day, finger: Point) => void;

  /** Runs on each frame of a drag, to scroll or turn the page at an edge. */
  onFrame?: (finger: Point, origin: Point, elapsedMs: number) => void;
  onCommit: () => void;
  onCancel: () => void;
};

export type RangeDrag = {
  areaRef: RefObject<View | null>;
  hold: PanGesture;

  /** Makes another pan drive the same drag. `toArea` converts its points. */
  drive: (pan: PanGesture, toArea: (point: Point) => Point) => PanGesture;
};

// After a stall, scrolling goes on from where it was and does not leap.
const LONGEST_FRAME_MS = 50;

// At its usual distance, a swipe that lands exactly on the slop would start a drag without a hold.
const OUT_OF_REACH = 10_000;

/** Hold, then drag across days: the one gesture behind every view and the picker. */
export function useRangeDrag(testID: string, handlers: RangeDragHandlers): RangeDrag {
  const latest = useLatest(handlers);
  const areaRef = useRef<View>(null);
  const origin = useRef<Point>({ x: 0, y: 0 });
  const drag = useRef<{ finger: Point; day: Day; frame: number } | null>(null);

  const gestures = useMemo(() => {
    function follow(finger: Point): void {
      if (!drag.current) return;
      const day = latest.current.dayAt(finger);
      const isNewDay = day !== drag.current.day;
      Object.assign(drag.current, { finger, day });
      if (!isNewDay) return;
      tick();
      latest.current.onDay(day, finger);
    }

    function runFrame(time: number, lastTime = time): void {
      if (!drag.current) return;
      const { finger } = drag.current;
      latest.current.onFrame?.(finger, origin.current, Math.min(time - lastTime, LONGEST_FRAME_MS));
      follow(finger);
      drag.current.frame = requestAnimationFrame((next) => runFrame(next, time));
    }

    function start(finger: Point): void {
      const day = latest.current.dayAt(origin.current);
      drag.current = { finger, day, frame: requestAnimationFrame(runFrame) };
      tick();
      latest.current.onStart(day, finger);
      follow(finger);
    }

    // Gesture-handler also ends a gesture that was cancelled, without success.
    function end(finger: Point, isSuccess: boolean): void {
      if (!drag.current) return;
      if (isSuccess) follow(finger);
      cancelAnimationFrame(drag.current.frame);
      drag.current = null;
      if (isSuccess) latest.current.onCommit();
      else latest.current.onCancel();
    }

    // The handlers use atoms and luxon, which would crash a worklet, so they run on JS.
    const drive: RangeDrag['drive'] = (pan, toArea) =>
      pan
        .runOnJS(true)
        .maxPointers(1)
        .onBegin((event) => (origin.current = toArea(event)))
        .onStart((event) => start(toArea(event)))
        .onUpdate((event) => follow(toArea(event)))
        .onEnd((event, isSuccess) => end(toArea(event), isSuccess));

    const hold = Gesture.Pan()
      .withTestId(testID)
      .activateAfterLongPress(HOLD_MS)
      .minDistance(OUT_OF_REACH);
    return { hold: drive(hold, ({ x, y }) => ({ x, y })), drive };
  }, [latest, testID]);

  useEffect(() => {
    const stopGuard = areaRef.current && guardTouches(areaRef.current, () => drag.current !== null);
    const handlersAtEnd = latest;
    return () => {
      stopGuard?.();
      if (drag.current) handlersAtEnd.current.onCancel();
      drag.current = null;
    };
  }, [latest]);

  return { areaRef, ...gestures };
}
