import { PixelRatio, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Direction, Edge, Errata, loadYoga, MeasureMode } from 'yoga-layout/load';

import { breakLines, runsOf } from './paragraph';
import { applyStyle } from './yogaStyle';

const ALIGNMENTS = { center: 0.5, right: 1 };

let yoga;

export async function loadLayoutEngine() {
  yoga ??= await loadYoga();
}

function styleOf(element) {
  const { style, jestAnimatedStyle } = element.props;
  if (!jestAnimatedStyle) return StyleSheet.flatten(style) ?? {};

  // Under jest, Reanimated can leave an animation in a style in place of its value.
  const animated = Object.entries(getAnimatedStyle(element)).map(([key, value]) => [
    key,
    value?.toValue ?? value
  ]);
  return { ...StyleSheet.flatten(style), ...Object.fromEntries(animated) };
}

function runsIn(element) {
  if (element.type === 'Text') return runsOf(element);
  const { value, placeholder, placeholderTextColor, style } = element.props;
  const text = value || placeholder || ' ';
  return runsOf({
    props: { style: [style, !value && { color: placeholderTextColor }] },
    children: [text]
  });
}

// A field scrolls its one line, and never wraps it.
const paragraphOf = (view, room) =>
  breakLines(view.runs, view.type === 'Text' ? room : Infinity, view.props.numberOfLines);

function measureText(view, room, mode) {
  const { width, height } = paragraphOf(view, mode === MeasureMode.Undefined ? Infinity : room);
  const density = PixelRatio.get();
  return {
    width: Math.ceil(width * density) / density,
    height: Math.ceil(height * density) / density
  };
}

/** The lines of a text, placed in its own frame. */
function placeText(view, node) {
  const inset = (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge);
  const [left, top] = [inset(Edge.Left), inset(Edge.Top)];
  const width = view.frame.width - left - inset(Edge.Right);
  const height = view.frame.height - top - inset(Edge.Bottom);

  // Frames are rounded to pixels, which can take up to one from the width that was measured.
  const paragraph = paragraphOf(view, width + 1 / PixelRatio.get());
  const drop = view.type === 'TextInput' ? (height - paragraph.height) / 2 : 0;
  const share = ALIGNMENTS[view.style.textAlign ?? view.props.textAlign] ?? 0;
  const lines = paragraph.lines.map((line) => ({
    ...line,
    left: left + Math.max(width - line.width, 0) * share,
    top: top + drop + line.top
  }));
  return { ...paragraph, lines };
}

/**
 * Lays out what jest rendered, and returns the root of a tree of views. Each has its element's
 * `type` and `props`, a flat `style`, and a `frame` in its parent. Children are in drawing order.
 */
export function layOut(rendered, { width, height }) {
  const config = yoga.Config.create();
  config.setPointScaleFactor(PixelRatio.get());
  config.setErrata(Errata.All);
  const modals = [];
  const nodes = new Map();

  function add(element, parent) {
    const { type, props } = element;
    const style = styleOf(element);

    // react-native-screens takes an inactive screen out of the window.
    if (style.display === 'none' || props.activityState === 0) return null;
    const view = { type, props, style, parent, children: [], handle: props.handle };
    const node = yoga.Node.create(config);
    applyStyle(node, style);
    nodes.set(view, node);
    if (parent) {
      nodes.get(parent).insertChild(node, parent.children.length);
      parent.children.push(view);
    }

    if (type === 'Text' || type === 'TextInput') {
      view.runs = runsIn(element);
      node.setMeasureFunc((room, mode) => measureText(view, room, mode));
    } else if (type.startsWith('RNSVG')) {
      view.drawing = element.children;
    } else {
      for (const child of element.children ?? []) {
        if (child.type === 'Modal') modals.push(child);
        else add(child, view);
      }
    }
    return view;
  }

  const root = add({
    type: 'Window',
    props: { style: { width, height } },
    children: [rendered ?? []].flat()
  });
  for (const modal of modals) add({ ...modal, props: { style: StyleSheet.absoluteFill } }, root);
  nodes.get(root).calculateLayout(width, height, Direction.LTR);

  for (const [view, node] of nodes) {
    const { left, top, width, height } = node.getComputedLayout();
    view.frame = { left, top, width, height };
    if (view.runs) view.paragraph = placeText(view, node);
    view.children.sort((one, other) => (one.style.zIndex ?? 0) - (other.style.zIndex ?? 0));
  }
  nodes.get(root).freeRecursive();
  config.free();
  return root;
}
