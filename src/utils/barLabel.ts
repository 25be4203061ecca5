import { LINE_HEIGHT_EMS } from '@/lib/theme';
import type { Size } from '@/lib/types';

import { clamp } from './numbers';
import { textWidth, wrapText } from './textFit';

/** The space that an icon takes before a title. */
export const ICON_EMS = 1.35;

const SMALLEST_FONT = 5;
const SMALLEST_ICON = 6;
const MOST_LINES = 3;
const WIDE_BAR_EMS = 6.4;

// With less room than this, a cut title is only a letter and an ellipsis.
const SHORTEST_TITLE_EMS = 2.6;

/** How a bar carries its plan's icon and title. Sizes are in the bar's own unit. */
export type BarLabel = {
  direction: 'across' | 'down';
  fontSize: number;
  padding: number;
  hasIcon: boolean;

  /** The length left for the title on one line. With none, the bar has only its icon. */
  titleRoom: number;

  /** How much of the bar's height the label takes. */
  height: number;
  lines: number;
};

function labelAcross(title: string, bar: Size, largestFont: number, rowHeight: number): BarLabel {
  const isWide = bar.width >= largestFont * WIDE_BAR_EMS;
  const fontSize = Math.min(largestFont * (isWide ? 1 : 0.82), bar.height * 0.8);
  const padding = fontSize * (isWide ? 0.6 : 0.35);
  const inner = bar.width - padding * 2;
  const hasIcon = inner >= fontSize * (ICON_EMS + SHORTEST_TITLE_EMS);
  const titleRoom = inner - (hasIcon ? fontSize * ICON_EMS : 0);

  const lineHeight = fontSize * LINE_HEIGHT_EMS;
  const margins = Math.max(Math.min(bar.height, rowHeight) - lineHeight, 0);
  const linesWithRoom = clamp(
    Math.floor((bar.height - margins) / lineHeight + 0.01),
    1,
    MOST_LINES
  );
  const lines = linesWithRoom > 1 ? wrapText(title, fontSize, titleRoom, linesWithRoom).length : 1;
  const height = Math.min(margins + lineHeight * lines, bar.height);
  return { direction: 'across', fontSize, padding, hasIcon, titleRoom, height, lines };
}

function labelDown(title: string, bar: Size, largestFont: number): BarLabel {
  const fontSize = Math.min(largestFont, bar.width * 0.82);
  const padding = fontSize * 0.4;
  const inner = bar.height - padding * 2;
  const wanted = textWidth(title, fontSize);
  const hasIcon =
    fontSize >= SMALLEST_ICON && inner - fontSize * ICON_EMS >= Math.min(wanted, fontSize * 4);
  const iconRoom = hasIcon ? fontSize * ICON_EMS : 0;
  const titleRoom = inner - iconRoom;
  const height = Math.min(padding * 2 + iconRoom + wanted + fontSize, bar.height);
  return { direction: 'down', fontSize, padding, hasIcon, titleRoom, height, lines: 1 };
}

function labelWithIconOnly(bar: Size, largestFont: number, rowHeight: number): BarLabel | null {
  const fontSize = Math.min(largestFont, bar.width * 0.8, bar.height * 0.8);
  if (fontSize < SMALLEST_ICON) return null;
  const height = Math.min(bar.height, rowHeight);
  const padding = (height - fontSize) / 2;
  return { direction: 'down', fontSize, padding, hasIcon: true, titleRoom: 0, height, lines: 1 };
}

/** Across a wide bar, turned to run down a narrow one, or only the icon where no title fits. */
export function barLabel(
  title: string,
  bar: Size,
  largestFont: number,
  rowHeight: number
): BarLabel | null {
  if (bar.width < SMALLEST_FONT) return null;
  const isLegible = ({ fontSize, titleRoom }: BarLabel): boolean =>
    fontSize >= SMALLEST_FONT &&
    titleRoom >= Math.min(fontSize * SHORTEST_TITLE_EMS, textWidth(title, fontSize));

  const across = labelAcross(title, bar, largestFont, rowHeight);
  const staysAcross = bar.width >= largestFont * WIDE_BAR_EMS || bar.width >= bar.height;
  if (staysAcross && isLegible(across)) return across;
  const down = labelDown(title, bar, largestFont);
  return isLegible(down) ? down : labelWithIconOnly(bar, largestFont, rowHeight);
}
