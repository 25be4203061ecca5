import { fromParent } from './geometry';
import { clips } from './viewTree';

/**
 * The front-most view that takes a touch at a point in `view`'s parent, or null.
 * A view for which `isSolid` is false lets the touch through.
 */
export function hitTest(view, pointInParent, isSolid = () => true) {
  const mode = view.style.pointerEvents ?? view.props.pointerEvents;
  if (mode === 'none') return null;

  const point = fromParent(view, pointInParent);
  const { width, height } = view.frame;
  const isInside = point.x >= 0 && point.x < width && point.y >= 0 && point.y < height;
  if (!isInside && clips(view)) return null;

  for (let index = view.children.length - 1; index >= 0 && mode !== 'box-only'; index--) {
    const hit = hitTest(view.children[index], point, isSolid);
    if (hit) return hit;
  }
  return isInside && mode !== 'box-none' && isSolid(view) ? view : null;
}
