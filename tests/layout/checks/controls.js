import { boxOf, isEmpty, overhang, pointIn, visibleBoxOf } from '../native/geometry';
import { hitTest } from '../native/hitTest';
import { lineageOf, nameOf } from '../native/viewTree';
import { isControl, partInLists, viewsInFront, whileScrolledTo } from './inFront';

const TOLERANCE = 1;
const SAMPLES = [0.25, 0.5, 0.75].flatMap((across) =>
  [0.25, 0.5, 0.75].map((down) => [across, down])
);

/** What takes the touches over most of a control, if that is not the control. */
function coverOf(control, box, root, lists) {
  // What is pinned in a list keeps its place here, though it would move as the list scrolled.
  const isPinned = (view) => {
    const lineage = lineageOf(view);
    return lineage
      .slice(0, Math.max(lineage.indexOf(lists[0]), 0))
      .some(({ style }) => style.transform);
  };
  const covers = SAMPLES.map((shares) => hitTest(root, pointIn(box, ...shares))).filter(
    (hit) => !lineageOf(hit).includes(control) && !isPinned(hit)
  );
  return covers.length > SAMPLES.length / 2 ? covers[0] : null;
}

function faultOf(control, lists, { root, device, keyboard }) {
  const screen = boxOf(root);
  const box = partInLists(boxOf(control), lists);
  const visible = visibleBoxOf(control);
  const keyboardTop = keyboard.top();

  if (keyboardTop !== null) {
    if (!isEmpty(visible) && visible.bottom > keyboardTop + TOLERANCE)
      return 'is under the keyboard';

    // The keyboard may squeeze a control out of sight, but not a field.
    if (control.type !== 'TextInput' && overhang(box, visible) > TOLERANCE) return null;
  }
  if (overhang(box, screen) > TOLERANCE) return 'is off the screen';
  if (isEmpty(box) || overhang(box, visible) > TOLERANCE) return 'is cut off';
  if (box.top < device.top - TOLERANCE) return 'is under the notch';
  if (box.bottom > screen.bottom - device.bottom + TOLERANCE) return 'is under the bottom bar';

  const cover = coverOf(control, box, root, lists);
  return cover && `is covered by ${nameOf(cover)}`;
}

/** The controls that a person could not reach, even by scrolling. */
export function controlFaults(display) {
  return viewsInFront(display)
    .filter(isControl)
    .flatMap((control) => {
      const fault = whileScrolledTo(control, (lists) => faultOf(control, lists, display));
      return fault ? `${nameOf(control)} ${fault}` : [];
    });
}
