import type { Point, Rect } from '@/lib/types';

type Attributes = Record<string, string | number>;

/** An SVG element, with its attributes named as in React. A string among its children is plain text. */
export type SvgNode = {
  tag: 'g' | 'path' | 'rect' | 'text' | 'tspan';
  attributes: Attributes;
  children: (SvgNode | string)[];
};

export function rounded(value: number): number {
  return Math.round(value * 100) / 100;
}

export function element(
  tag: SvgNode['tag'],
  attributes: Attributes,
  children: SvgNode['children'] = []
): SvgNode {
  return { tag, attributes, children };
}

export function textElement(text: string, attributes: Attributes): SvgNode {
  return element('text', attributes, [text]);
}

/** One path for each fill, as every element is a native view on a phone. */
export function joinedPaths(shapes: { d: string; fill: string }[]): SvgNode[] {
  const byFill = new Map<string, string>();
  for (const { d, fill } of shapes) byFill.set(fill, (byFill.get(fill) ?? '') + d);
  return [...byFill].map(([fill, d]) => element('path', { d, fill }));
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
