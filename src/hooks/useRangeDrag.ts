import { type RefObject, useEffect, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload as PanEvent
} from 'react-native-gesture-handler';

import { HOLD_MS } from '@/lib/constants';
import type { Day, Point } from '@/lib/types';
import { tick } from '@/platform/haptics';
import { guardTouches } from '@/platform/touchGuard';
import type { ChoiceAction, RangeChoice } from '@/utils/picker/rangeChoice';

import { useLatest } from './useLatest';

/** Points are measured from the top left of the area that the hold gesture is on. */
export type DragArea = {
  /** The day at a point, or the nearest. */
  dayAt: (point: Point) => Day;

  /** Where this is false, a hold starts nothing. */
  isOnDay?: (point: Point) => boolean;

  /** How hard a finger pushes at an edge, from -1 to 1, and what that does on each frame. */
  edge?: {
    pushAt: (finger: Point, origin: Point) => number;
    onPush: (push: number, elapsedMs: number) => void;
  };
};

export type RangeDrag = {
  areaRef: RefObject<View | null>;
  hold: PanGesture;

  /** Where the latest touch began, whether or not it became a drag. */
  origin: RefObject<Point>;

  /** Makes another pan drive the same drag. `toArea` converts the point at which it begins. */
  drive: (pan: PanGesture, toArea: (point: Point) => Point) => PanGesture;
};

type Drag = { finger: Point; day: Day; blocked: number; frame: number };

// After a stall, scrolling goes on from where it was and does not leap.
const LONGEST_FRAME_MS = 50;

// At its usual distance, a swipe that lands exactly on the slop would start a drag without a hold.
const OUT_OF_REACH = 10_000;

/** Hold, then drag across days: the one gesture behind every view and the picker. */
export function useRangeDrag(
  testID: string,
  area: DragArea,
  onAction: (action: ChoiceAction, finger: Point) => RangeChoice
): RangeDrag {
  const latest = useLatest({ ...area, onAction });
  const areaRef = useRef<View>(null);
  const origin = useRef<Point>({ x: 0, y: 0 });
  const drag = useRef<Drag | null>(null);

  const { cancel, ...gestures } = useMemo(() => {
    // A finger is followed on the screen, as its place in scrolling content is reported late.
    let areaCorner = { x: 0, y: 0 };
    const fingerOf = ({ absoluteX, absoluteY }: PanEvent): Point => ({
      x: absoluteX - areaCorner.x,
      y: absoluteY - areaCorner.y
    });

    function begin(point: Point, { absoluteX, absoluteY }: PanEvent): void {
      origin.current = point;
      areaCorner = { x: absoluteX - point.x, y: absoluteY - point.y };
    }

    function follow(finger: Point): void {
      if (!drag.current) return;
      const day = latest.current.dayAt(finger);
      const isNewDay = day !== drag.current.day;
      Object.assign(drag.current, { finger, day });
      if (!isNewDay) return;
      const choice = latest.current.onAction({ type: 'dragTo', day }, finger);
      drag.current.blocked = choice.drag?.blocked ?? 0;
      if (drag.current.blocked === 0) tick();
    }

    function runFrame(time: number, lastTime = time): void {
      const { edge } = latest.current;
      if (!drag.current || !edge) return;
      const { finger, blocked } = drag.current;
      const push = edge.pushAt(finger, origin.current);
      const elapsedMs = Math.min(time - lastTime, LONGEST_FRAME_MS);
      edge.onPush(Math.sign(push) === blocked ? 0 : push, elapsedMs);
      follow(finger);
      drag.current.frame = requestAnimationFrame((next) => runFrame(next, time));
    }

    function start(finger: Point): void {
      if (latest.current.isOnDay?.(origin.current) === false) return;
      const day = latest.current.dayAt(origin.current);
      drag.current = { finger, day, blocked: 0, frame: requestAnimationFrame(runFrame) };
      tick();
      latest.current.onAction({ type: 'dragStart', day }, finger);
      follow(finger);
    }

    function stop(type: 'dragEnd' | 'dragCancel'): void {
      if (!drag.current) return;
      const { finger, frame } = drag.current;
      cancelAnimationFrame(frame);
      drag.current = null;
      latest.current.edge?.onPush(0, 0);
      latest.current.onAction({ type }, finger);
    }

    // Gesture-handler also ends a gesture that was cancelled, without success.
    function end(event: PanEvent, isSuccess: boolean): void {
      if (isSuccess) follow(fingerOf(event));
      stop(isSuccess ? 'dragEnd' : 'dragCancel');
    }

    // The handlers use atoms and luxon, which would crash a worklet, so they run on JS.
    const drive: RangeDrag['drive'] = (pan, toArea) =>
      pan
        .runOnJS(true)
        .maxPointers(1)
        .onBegin((event) => begin(toArea(event), event))
        .onStart((event) => start(fingerOf(event)))
        .onUpdate((event) => follow(fingerOf(event)))
        .onEnd(end);

    const hold = Gesture.Pan()
      .withTestId(testID)
      .activateAfterLongPress(HOLD_MS)
      .minDistance(OUT_OF_REACH);
    return { hold: drive(hold, ({ x, y }) => ({ x, y })), drive, cancel: () => stop('dragCancel') };
  }, [latest, testID]);

  useEffect(() => {
    const stopGuard = areaRef.current && guardTouches(areaRef.current, () => drag.current !== null);
    return () => {
      stopGuard?.();
      cancel();
    };
  }, [cancel]);

  return { areaRef, origin, ...gestures };
}
