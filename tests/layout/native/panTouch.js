import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { fromScreen } from './geometry';
import { pansOn } from './gestureHandlers';
import { hitTest } from './hitTest';
import { lineageOf } from './viewTree';

/** How far a finger goes before a pan or a list takes it, unless the pan says otherwise. */
export const SYSTEM_SLOP = 10;

function isWithinHitSlop({ view, config: { hitSlop = {} } }, onScreen) {
  const { x, y } = fromScreen(view, onScreen);
  const [left, top] = [-(hitSlop.left ?? 0), -(hitSlop.top ?? 0)];
  const { width = view.frame.width - left, height = view.frame.height - top } = hitSlop;
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

/** Android's search passes through a view group with no background (`GestureHandlerOrchestrator.kt`). */
function stopsSearch(view, pans) {
  const { backgroundColor = 'transparent' } = view.style;
  const isLeaf = view.runs !== undefined;
  return (
    Platform.OS === 'ios' ||
    isLeaf ||
    backgroundColor !== 'transparent' ||
    pans.some((pan) => pan.view === view)
  );
}

function isPastSlop({ config }, { x, y }) {
  const { minDist, activeOffsetXStart, activeOffsetXEnd, activeOffsetYStart, activeOffsetYEnd } =
    config;
  const offsets = [activeOffsetXStart, activeOffsetXEnd, activeOffsetYStart, activeOffsetYEnd];
  const reach =
    minDist ?? (offsets.some((offset) => offset !== undefined) ? Infinity : SYSTEM_SLOP);
  return (
    x < offsets[0] ||
    x > offsets[1] ||
    y < offsets[2] ||
    y > offsets[3] ||
    Math.hypot(x, y) >= reach
  );
}

/** One touch as gesture-handler's native side follows it. The first pan to start cancels the rest. */
export function beginPans(display, origin) {
  const pans = pansOn(display);
  const lineage = lineageOf(hitTest(display.root, origin, (view) => stopsSearch(view, pans)));
  const beganAt = Date.now();
  let waiting = lineage.flatMap((view) =>
    pans.filter((pan) => pan.view === view && isWithinHitSlop(pan, origin))
  );
  let active = null;
  let point = origin;
  let velocity = { x: 0, y: 0 };

  function send(pan, state, oldState) {
    const view = display.viewOf(pan.view.handle) ?? pan.view;
    DeviceEventEmitter.emit(
      oldState === undefined ? 'onGestureHandlerEvent' : 'onGestureHandlerStateChange',
      {
        ...fromScreen(view, point),
        handlerTag: pan.tag,
        numberOfPointers: 1,
        state,
        oldState,
        absoluteX: point.x,
        absoluteY: point.y,
        translationX: point.x - origin.x,
        translationY: point.y - origin.y,
        velocityX: velocity.x,
        velocityY: velocity.y
      }
    );
  }

  function fail(shouldFail) {
    waiting.filter(shouldFail).forEach((pan) => send(pan, State.FAILED, State.BEGAN));
    waiting = waiting.filter((pan) => !shouldFail(pan));
  }

  waiting.forEach((pan) => send(pan, State.BEGAN, State.UNDETERMINED));

  return {
    isActive: () => active !== null,

    /** The finger is at `next`, `elapsedMs` after its last report. */
    follow(next, elapsedMs) {
      const hasMoved = next.x !== point.x || next.y !== point.y;
      velocity = {
        x: ((next.x - point.x) / elapsedMs) * 1000,
        y: ((next.y - point.y) / elapsedMs) * 1000
      };
      point = next;
      if (active) return hasMoved && send(active, State.ACTIVE);

      const travel = { x: point.x - origin.x, y: point.y - origin.y };
      const holdMsOf = (pan) => pan.config.activateAfterLongPress || Infinity;
      if (Math.hypot(travel.x, travel.y) > SYSTEM_SLOP) fail((pan) => holdMsOf(pan) < Infinity);
      active =
        waiting.find((pan) => Date.now() - beganAt >= holdMsOf(pan) || isPastSlop(pan, travel)) ??
        null;
      if (!active) return;
      fail((pan) => pan !== active);
      send(active, State.ACTIVE, State.BEGAN);
    },

    end(isCancelled) {
      fail((pan) => pan !== active);
      if (active) send(active, isCancelled ? State.CANCELLED : State.END, State.ACTIVE);
      waiting = [];
      active = null;
    }
  };
}
