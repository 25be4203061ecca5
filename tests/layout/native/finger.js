import { act } from '@testing-library/react-native';

import { hitTest } from './hitTest';
import { beginPans, SYSTEM_SLOP } from './panTouch';
import { beginPress } from './pressTouch';
import { requestScroll, scrollEventOf } from './scrolling';
import { isScrollView, lineageOf } from './viewTree';

export const FRAME_MS = 16;

// The first steps are short, so that the pan with the least slop is the one that starts.
const FIRST_STEPS = [4, 8, 14];
const LATER_STEPS = 4;

function pathBetween(from, to) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const later = Array.from({ length: LATER_STEPS }, (_, step) => (step + 1) / LATER_STEPS);
  const shares = [
    ...FIRST_STEPS.map((distance) => distance / length).filter((share) => share < 1),
    ...later
  ];
  return shares
    .sort((one, other) => one - other)
    .map((share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }));
}

/** Puts a finger on the screen. A pan, a list or a press takes it, as on a phone. */
export function touch(display, origin) {
  const target = hitTest(display.root, origin);
  let point = origin;
  let list = null;
  let scrolled = { x: 0, y: 0 };
  let pans;
  let press;

  act(() => {
    pans = beginPans(display, origin);
    press = beginPress(display, target, origin);
  });

  function scroll() {
    const [x, y] = [origin.x - point.x, origin.y - point.y];
    if (!list && Math.hypot(x, y) > SYSTEM_SLOP) {
      const isSideways = Math.abs(x) > Math.abs(y);
      list = lineageOf(target).find(
        (view) =>
          isScrollView(view) &&
          view.props.scrollEnabled !== false &&
          Boolean(view.props.horizontal) === isSideways
      );
      if (list) pans.end(true);
      list?.props.onScrollBeginDrag?.(scrollEventOf(list));
    }
    if (!list) return;

    // A list moves from wherever it is now, since the app may have moved it under the finger.
    const { offset } = display.viewOf(list.handle);
    requestScroll(list.handle, { x: offset.x + x - scrolled.x, y: offset.y + y - scrolled.y });
    scrolled = { x, y };
  }

  async function step(next, elapsedMs) {
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
    act(() => {
      point = next;
      pans.follow(point, elapsedMs);
      if (!pans.isActive()) scroll();
      if (pans.isActive() || list) press.end(point, true);
      else press.follow(point);
    });
    display.refresh();
  }

  function end(isCancelled) {
    act(() => {
      pans.end(isCancelled);
      press.end(point, isCancelled);
      const view = list && display.viewOf(list.handle);
      view?.props.onScrollEndDrag?.(scrollEventOf(view));
    });
  }

  return {
    /** Rests where it is. The screen is laid out again every `stepMs`. */
    async rest(ms, stepMs = ms) {
      for (let waited = 0; waited < ms; waited += stepMs) await step(point, stepMs);
    },
    stepTo: (next) => step(next, FRAME_MS),
    async moveTo(next) {
      for (const each of pathBetween(point, next)) await step(each, FRAME_MS);
    },
    lift: () => end(false),
    cancel: () => end(true)
  };
}
