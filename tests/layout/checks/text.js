import { boxOf, intersection, overhang } from '../native/geometry';
import { clips, isScrollView, lineageOf, textOf } from '../native/viewTree';
import { viewsInFront } from './inFront';

const TOLERANCE = 1;

// From the top of a capital to the foot of a "g", about the middle of the line.
const INK_EMS = 0.9;

function inkOf({ left, top, width, height, pieces }) {
  const inkHeight = Math.max(...pieces.map(({ style }) => style.fontSize)) * INK_EMS;
  return { left, top: top + (height - inkHeight) / 2, width, height: inkHeight };
}

/** Where a text can be seen. Along a list's length that is anywhere, as the list scrolls. */
function roomOf(text, display) {
  let room = boxOf(text);
  const scrolls = { sideways: false, upright: display.keyboard.top() !== null };
  for (const view of lineageOf(text.parent).filter((each) => clips(each) || !each.parent)) {
    if (isScrollView(view)) scrolls[view.props.horizontal ? 'sideways' : 'upright'] = true;
    room = intersection(room, {
      ...boxOf(view),
      ...(scrolls.sideways && { left: -Infinity, right: Infinity }),
      ...(scrolls.upright && { top: -Infinity, bottom: Infinity })
    });
  }
  return room;
}

function faultOf(text, display, isOwnersText) {
  const { lines, isCut, splitsWord } = text.paragraph;
  if (!isOwnersText(textOf(text))) {
    if (isCut) return 'ends in an ellipsis';
    if (splitsWord) return 'breaks inside a word';
  }
  const room = roomOf(text, display);
  const inked = lines.filter(({ width }) => width > 0);
  return inked.some((line) => overhang(boxOf(text, inkOf(line)), room) > TOLERANCE) && 'is clipped';
}

/** The texts that cannot be read whole. A plan's title has any length, so it may be shortened. */
export function textFaults(display, titles = []) {
  const isOwnersText = (words) => titles.some((title) => words.includes(title));
  return viewsInFront(display)
    .filter(({ type }) => type === 'Text')
    .flatMap((text) => {
      const fault = faultOf(text, display, isOwnersText);
      return fault ? `${JSON.stringify(textOf(text))} ${fault}` : [];
    });
}
