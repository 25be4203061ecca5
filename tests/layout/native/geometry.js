import { clips, lineageOf } from './viewTree';

// A matrix has the six parts of a canvas's transform.
const shift = (x, y) => ({ a: 1, b: 0, c: 0, d: 1, e: x, f: y });
const stretch = (x, y) => ({ a: Number(x), b: 0, c: 0, d: Number(y), e: 0, f: 0 });

function turn(angle) {
  const radians = parseFloat(angle) * (angle.endsWith('deg') ? Math.PI / 180 : 1);
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { a: cos, b: sin, c: -sin, d: cos, e: 0, f: 0 };
}

const STEPS = {
  translateX: (x) => shift(parseFloat(x), 0),
  translateY: (y) => shift(0, parseFloat(y)),
  scale: (factor) => stretch(factor, factor),
  scaleX: (factor) => stretch(factor, 1),
  scaleY: (factor) => stretch(1, factor),
  rotate: turn,
  rotateZ: turn
};

const multiply = ({ a, b, c, d, e, f }, inner) => ({
  a: a * inner.a + c * inner.b,
  b: b * inner.a + d * inner.b,
  c: a * inner.c + c * inner.d,
  d: b * inner.c + d * inner.d,
  e: a * inner.e + c * inner.f + e,
  f: b * inner.e + d * inner.f + f
});

const apply = ({ a, b, c, d, e, f }, { x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f });

function undo({ a, b, c, d, e, f }, { x, y }) {
  const determinant = a * d - b * c;
  return {
    x: (d * (x - e) - c * (y - f)) / determinant,
    y: (a * (y - f) - b * (x - e)) / determinant
  };
}

function stepsOf(transform) {
  const steps =
    typeof transform === 'string'
      ? [...transform.matchAll(/(\w+)\((.+?)\)/g)].map((match) => match.slice(1))
      : transform.flatMap(Object.entries);
  return steps.map(([name, value]) => STEPS[name](value));
}

/** From a view's own points to its parent's: its frame, its transform and the parent's scrolling. */
export function matrixOf({ frame, style, parent }) {
  const { x, y } = parent?.offset ?? { x: 0, y: 0 };
  const placed = shift(frame.left - x, frame.top - y);
  if (!style.transform) return placed;
  const [midX, midY] = [frame.width / 2, frame.height / 2];
  return [placed, shift(midX, midY), ...stepsOf(style.transform), shift(-midX, -midY)].reduce(
    multiply
  );
}

const screenMatrixOf = (view) => lineageOf(view).map(matrixOf).reduceRight(multiply);

export const fromParent = (view, point) => undo(matrixOf(view), point);
export const fromScreen = (view, point) => undo(screenMatrixOf(view), point);

/** Where a view, or a part of it, is on the screen. */
export function boxOf(view, part = { ...view.frame, left: 0, top: 0 }) {
  const matrix = screenMatrixOf(view);
  const one = apply(matrix, { x: part.left, y: part.top });
  const other = apply(matrix, { x: part.left + part.width, y: part.top + part.height });
  return {
    left: Math.min(one.x, other.x),
    top: Math.min(one.y, other.y),
    right: Math.max(one.x, other.x),
    bottom: Math.max(one.y, other.y)
  };
}

export function intersection(one, other) {
  return {
    left: Math.max(one.left, other.left),
    top: Math.max(one.top, other.top),
    right: Math.min(one.right, other.right),
    bottom: Math.min(one.bottom, other.bottom)
  };
}

/** The part of a view that no ancestor clips. It may be empty. */
export const visibleBoxOf = (view) =>
  lineageOf(view.parent)
    .filter(clips)
    .map((clipper) => boxOf(clipper))
    .reduce(intersection, boxOf(view));

export const isEmpty = ({ left, top, right, bottom }) => right - left < 0.5 || bottom - top < 0.5;

/** The point at those shares of a box's width and height. */
export const pointIn = ({ left, top, right, bottom }, across = 0.5, down = 0.5) => ({
  x: left + (right - left) * across,
  y: top + (bottom - top) * down
});

/** How far a box sticks out of another, at its worst side. */
export const overhang = (box, bounds) =>
  Math.max(
    bounds.left - box.left,
    bounds.top - box.top,
    box.right - bounds.right,
    box.bottom - bounds.bottom,
    0
  );
