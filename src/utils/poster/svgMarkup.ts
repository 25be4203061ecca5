import type { Point, Rect } from '@/lib/types';

type Attributes = Record<string, string | number>;

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// XML has no way to write control characters or half of a surrogate pair.
const NOT_XML = /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeText(text: string): string {
  return text.replace(NOT_XML, ' ').replace(/[&<>]/g, (mark) => ESCAPES[mark]);
}

/** For react-native-svg, whose parser leaves entities as they are. */
export function unescapeText(text: string): string {
  return text.replace(/&lt;/g, '<').replace(/&gt;/g, '>').replace(/&amp;/g, '&');
}

export function rounded(value: number): number {
  return Math.round(value * 100) / 100;
}

/** `content` is markup. Attribute values are always the app's own, never a user's. */
export function element(name: string, attributes: Attributes, content = ''): string {
  let opening = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    opening += ` ${key}="${typeof value === 'number' ? rounded(value) : value}"`;
  }
  return `${opening}>${content}</${name}>`;
}

export function textElement(text: string, attributes: Attributes): string {
  return element('text', attributes, escapeText(text));
}

export function spanElement(text: string, attributes: Attributes): string {
  return element('tspan', attributes, escapeText(text));
}

/** One path for each fill, as every element is a native view on a phone. */
export function joinedPaths(shapes: { d: string; fill: string }[]): string {
  const byFill = new Map<string, string>();
  for (const { d, fill } of shapes) byFill.set(fill, (byFill.get(fill) ?? '') + d);
  return [...byFill].map(([fill, d]) => element('path', { d, fill })).join('');
}

export function moved(box: Rect, by: Point): Rect {
  return { ...box, left: box.left + by.x, top: box.top + by.y };
}

/** The baseline that centres Nunito on `middle`, as phones have no `dominant-baseline`. */
export function baseline(middle: number, fontSize: number): number {
  return middle + fontSize * 0.35;
}

/** The outline of a box whose top and bottom corners are rounded separately. */
export function boxPath({ left, top, width, height }: Rect, upper = 0, lower = 0): string {
  const turn = (radius: number, x: number, y: number): string =>
    radius
      ? `a${rounded(radius)} ${rounded(radius)} 0 0 1 ${rounded(x * radius)} ${rounded(y * radius)}`
      : '';
  return (
    `M${rounded(left + upper)} ${rounded(top)}H${rounded(left + width - upper)}${turn(upper, 1, 1)}` +
    `V${rounded(top + height - lower)}${turn(lower, -1, 1)}H${rounded(left + lower)}${turn(lower, -1, -1)}` +
    `V${rounded(top + upper)}${turn(upper, 1, -1)}Z`
  );
}
