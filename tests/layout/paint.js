import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { FONTS } from '@/lib/theme';

import { cssFont, textWidth } from './native/fonts';
import { matrixOf } from './native/geometry';
import { clips } from './native/viewTree';

const SCALE = 2;
const CORNERS = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'];
const SIDES = ['Top', 'Right', 'Bottom', 'Left'];
const UNSAFE_AREA = '#FF00FF30';
const KEYBOARD = '#9A9AA2E0';
const UNPAINTED = '#80808040';

// From the middle of a line to its baseline.
const baselineDrop = ({ fontFamily, fontSize }) =>
  fontSize * (fontFamily === FONTS.icons ? 0.375 : 0.329);

function traceOutline(pen, { style, frame }, [top, right, bottom, left] = [0, 0, 0, 0]) {
  const [width, height] = [frame.width - left - right, frame.height - top - bottom];
  if (width <= 0 || height <= 0) return;
  const radii = CORNERS.map((corner) => style[`border${corner}Radius`] ?? style.borderRadius ?? 0);
  const largest = Math.min(width, height) / 2;
  pen.roundRect(
    left,
    top,
    width,
    height,
    radii.map((radius) => Math.max(Math.min(radius - top, largest), 0))
  );
}

function paintBox(pen, view) {
  const { style } = view;
  if (style.backgroundColor || view.drawing) {
    pen.beginPath();
    traceOutline(pen, view);
    pen.fillStyle = view.drawing ? UNPAINTED : style.backgroundColor;
    pen.fill();
  }

  const widths = SIDES.map((side) => style[`border${side}Width`] ?? style.borderWidth ?? 0);
  if (!widths.some(Boolean)) return;
  pen.beginPath();
  traceOutline(pen, view);
  traceOutline(pen, view, widths);
  pen.fillStyle =
    SIDES.map((side) => style[`border${side}Color`]).find(Boolean) ??
    style.borderColor ??
    '#000000';
  pen.fill('evenodd');
}

function paintText(pen, { paragraph: { lines, isCut }, frame }) {
  for (const line of lines) {
    for (const { text, style, left } of line.pieces) {
      pen.font = cssFont(style);
      pen.fillStyle = style.color;
      pen.fillText(text, line.left + left, line.top + line.height / 2 + baselineDrop(style));
    }
  }
  if (!isCut) return;
  const { left, top, width, height, pieces } = lines.at(-1);
  const { style } = pieces.at(-1);
  pen.fillText(
    '…',
    Math.min(left + width, frame.width - textWidth('…', style)),
    top + height / 2 + baselineDrop(style)
  );
}

function paintView(pen, view) {
  pen.save();
  const { a, b, c, d, e, f } = matrixOf(view);
  pen.transform(a, b, c, d, e, f);
  pen.globalAlpha *= view.style.opacity ?? 1;
  paintBox(pen, view);
  if (clips(view) || view.paragraph) {
    pen.beginPath();
    traceOutline(pen, view);
    pen.clip();
  }
  if (view.paragraph) paintText(pen, view);
  for (const child of view.children) paintView(pen, child);
  pen.restore();
}

/** Writes a display to a PNG. The unsafe areas are pink, and the keyboard and any SVG are grey. */
export function paint({ root, device, keyboard }, file) {
  const { width, height, top, bottom } = device;
  const canvas = createCanvas(width * SCALE, height * SCALE);
  const pen = canvas.getContext('2d');
  pen.scale(SCALE, SCALE);
  paintView(pen, root);

  pen.fillStyle = KEYBOARD;
  pen.fillRect(0, keyboard.top() ?? height, width, height);
  pen.fillStyle = UNSAFE_AREA;
  pen.fillRect(0, 0, width, top);
  pen.fillRect(0, height - bottom, width, bottom);

  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, canvas.toBuffer('image/png'));
}
