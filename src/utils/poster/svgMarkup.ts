import type { Poster } from './drawPoster';
import { rounded, type SvgNode } from './svgNodes';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// XML has no way to write control characters or half of a surrogate pair.
const NOT_XML = /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** All text is escaped here. Attribute values are always the app's own, never a user's. */
function markupOf(node: SvgNode | string): string {
  if (typeof node === 'string') {
    return node.replace(NOT_XML, ' ').replace(/[&<>]/g, (mark) => ESCAPES[mark]);
  }
  const attributes = Object.entries(node.attributes).map(([key, value]) => {
    const name = key.replace(/[A-Z]/g, '-$&').toLowerCase();
    return ` ${name}="${typeof value === 'number' ? rounded(value) : value}"`;
  });
  return `<${node.tag}${attributes.join('')}>${node.children.map(markupOf).join('')}</${node.tag}>`;
}

/** The poster as SVG, with a style sheet of its own. */
export function svgMarkup({ width, height, drawing }: Poster, css = ''): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><style>${css}</style>${markupOf(drawing)}</svg>`;
}
