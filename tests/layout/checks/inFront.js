import { boxOf, intersection, pointIn } from '../native/geometry';
import { withinContent } from '../native/scrolling';
import { isScrollView, lineageOf, viewsIn } from '../native/viewTree';

// Decoration is hidden from a screen reader too, but it is still there to be seen.
const isSetAside = (view) =>
  (view.props['aria-hidden'] && viewsIn(view).some(isControl)) || view.style.opacity === 0;

export function isControl({ type, props }) {
  if (type === 'TextInput' || (type === 'Text' && props.onPress)) return true;
  return props.onStartShouldSetResponder !== undefined && props.accessible !== false;
}

/** The views that are meant to be used now: those of a dialog, or else of the front screen. */
export function viewsInFront({ root }) {
  const gather = (view) => (isSetAside(view) ? [] : [view, ...view.children.flatMap(gather)]);
  return gather(root.children.findLast(({ type }) => type === 'Modal') ?? root);
}

/** Looks at a view with its lists scrolled as near to it as they go, then scrolls them back. */
export function whileScrolledTo(view, look) {
  const lists = lineageOf(view.parent).filter(isScrollView);
  const offsets = lists.map(({ offset }) => offset);
  for (const list of lists) {
    const [wanted, middle] = [pointIn(boxOf(view)), pointIn(boxOf(list))];
    const { x, y } = list.offset;
    list.offset = withinContent(list, { x: x + wanted.x - middle.x, y: y + wanted.y - middle.y });
  }
  const seen = look(lists);
  lists.forEach((list, index) => (list.offset = offsets[index]));
  return seen;
}

/** Of a box too long for its list, only the part in the list can be in sight at once. */
export function partInLists(box, lists) {
  return lists.reduce((part, list) => {
    const room = boxOf(list);
    const [start, end] = list.props.horizontal ? ['left', 'right'] : ['top', 'bottom'];
    if (part[end] - part[start] <= room[end] - room[start]) return part;
    const cut = intersection(part, room);
    return { ...part, [start]: cut[start], [end]: cut[end] };
  }, box);
}
