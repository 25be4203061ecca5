import fontData from '@/lib/generated/fontData.json';
import { KIND_ICONS, LINE_HEIGHT_EMS, type Palette } from '@/lib/theme';

import { type BarLabel, ICON_EMS } from '../barLabel';
import type { Bar } from '../monthGeometry';
import { wrapText } from '../textFit';
import { baseline, boxPath, element, rounded, textElement } from './svgMarkup';

/** The side of the square that the icons' paths are drawn in. */
const ICON_GRID = 24;

function labelMarkup({ rect, occurrence: { plan } }: Bar, label: BarLabel, ink: string): string {
  const { fontSize, padding, hasIcon, titleRoom } = label;
  const isAcross = label.direction === 'across';
  const firstLineMiddle = (label.height - (label.lines - 1) * fontSize * LINE_HEIGHT_EMS) / 2;
  const iconLeft = rect.left + (isAcross ? padding : (rect.width - fontSize) / 2);
  const iconTop = rect.top + (isAcross ? firstLineMiddle - fontSize / 2 : padding);
  const icon = element('path', {
    d: fontData.iconPaths[KIND_ICONS[plan.kind]],
    fill: ink,
    transform: `translate(${rounded(iconLeft)} ${rounded(iconTop)}) scale(${(fontSize / ICON_GRID).toFixed(3)})`
  });
  if (titleRoom === 0) return icon;

  // The group is turned, as react-native-svg would turn a text's letters one by one.
  const origin = isAcross
    ? `translate(${rounded(rect.left)} ${rounded(rect.top + firstLineMiddle)})`
    : `translate(${rounded(rect.left + rect.width / 2)} ${rounded(rect.top)}) rotate(90)`;
  const lines = wrapText(plan.title, fontSize, titleRoom, label.lines).map((line, index) =>
    textElement(line, {
      x: padding + (hasIcon ? fontSize * ICON_EMS : 0),
      y: baseline(index * fontSize * LINE_HEIGHT_EMS, fontSize),
      'font-size': fontSize,
      fill: ink
    })
  );
  return (hasIcon ? icon : '') + element('g', { transform: origin }, lines.join(''));
}

export function posterBar(bar: Bar, palette: Palette): string {
  const { fill, ink } = palette.kinds[bar.occurrence.plan.kind];
  const shape = element('path', { d: boxPath(bar.rect, bar.topRadius, bar.bottomRadius), fill });
  return bar.label ? shape + labelMarkup(bar, bar.label, ink) : shape;
}
