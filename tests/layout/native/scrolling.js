import { clamp } from '@/utils/numbers';

/** Each scroll view's offset, the `contentOffset` that it last had, and what JS has heard. */
const states = new WeakMap();

const ORIGIN = { x: 0, y: 0 };
const isSame = (one, other) => one?.x === other?.x && one?.y === other?.y;

export function withinContent(view, { x = 0, y = 0 }) {
  const content = view.children[0].frame;
  return {
    x: view.props.horizontal ? clamp(x, 0, Math.max(content.width - view.frame.width, 0)) : 0,
    y: view.props.horizontal ? 0 : clamp(y, 0, Math.max(content.height - view.frame.height, 0))
  };
}

function stateOf(handle) {
  if (!states.has(handle))
    states.set(handle, { offset: ORIGIN, reported: ORIGIN, given: handle.props.contentOffset });
  return states.get(handle);
}

/** Takes effect at the next layout, as a command to a native view does. */
export function requestScroll(handle, offset) {
  stateOf(handle).wanted = offset;
}

/** Gives a freshly laid out scroll view its `offset`. */
export function restoreOffset(view) {
  const state = stateOf(view.handle);
  const { contentOffset } = view.props;
  const isGivenAnew = contentOffset && (!state.isMounted || !isSame(contentOffset, state.given));
  view.offset = withinContent(view, state.wanted ?? (isGivenAnew ? contentOffset : state.offset));
  Object.assign(state, {
    offset: view.offset,
    given: contentOffset,
    wanted: null,
    isMounted: true
  });
}

export function scrollEventOf(view) {
  const sizeOf = ({ frame: { width, height } }) => ({ width, height });
  return {
    timeStamp: Date.now(),
    nativeEvent: {
      contentOffset: view.offset,
      contentSize: sizeOf(view.children[0]),
      layoutMeasurement: sizeOf(view),
      velocity: ORIGIN
    }
  };
}

/** A function that reports the offset to JS, if JS has yet to hear of it. */
export function takeScrollReport(view) {
  const state = stateOf(view.handle);
  if (isSame(state.reported, view.offset)) return null;
  state.reported = view.offset;
  const event = scrollEventOf(view);
  return () => view.props.onScroll?.(event);
}
