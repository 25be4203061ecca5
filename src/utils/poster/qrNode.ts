import { create } from 'qrcode';

import { PALETTES } from '@/lib/theme';

import { element, rounded, type SvgNode } from './svgNodes';

const QUIET_MODULES = 3;

/** A QR code as plain shapes. It is black on white in both themes, as scanners expect. */
export function qrNode(address: string, left: number, top: number, side: number): SvgNode {
  const { modules } = create(address, { errorCorrectionLevel: 'L' });
  const span = modules.size + QUIET_MODULES * 2;
  let squares = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column))
        squares += `M${column + QUIET_MODULES} ${row + QUIET_MODULES}h1v1h-1z`;
    }
  }
  return element(
    'g',
    { transform: `translate(${rounded(left)} ${rounded(top)}) scale(${rounded(side / span)})` },
    [
      element('rect', { width: span, height: span, rx: 1, fill: PALETTES.light.group }),
      element('path', { d: squares, fill: PALETTES.light.text })
    ]
  );
}
