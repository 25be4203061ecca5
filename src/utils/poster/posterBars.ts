import fontData from '@/lib/generated/fontData.json';
import { KIND_ICONS, type Palette } from '@/lib/theme';
import type { Plan, Point, Rect } from '@/lib/types';

import type { BarLabel } from '../month/barLabel';
import type { Bar } from '../month/monthScale';
import { isSeason } from '../occurrences';
import { inDirectionOf } from '../titles';
import type { PosterMonth } from './posterMonths';
import { baseline, boxPath, element, joinedPaths, moved, rounded, type SvgNode } from './svgNodes';

type PlacedLabel = { plan: Plan; label: BarLabel; corner: Point; ink: string };

/** The side of the square that the icons' paths are drawn in. */
const ICON_GRID = 24;

function iconNodes({ plan, label: { iconCentre, fontSize }, corner, ink }: PlacedLabel): SvgNode[] {
  if (!iconCentre) return [];
  const left = rounded(corner.x + iconCentre.x - fontSize / 2);
  const top = rounded(corner.y + iconCentre.y - fontSize / 2);
  return [
    element('path', {
      d: fontData.iconPaths[KIND_ICONS[plan.kind]],
      fill: ink,
      transform: `translate(${left} ${top}) scale(${(fontSize / ICON_GRID).toFixed(3)})`
    })
  ];
}

/** A turned title is written for a group that is turned a quarter about the poster's corner. */
function titleNodes({
  plan,
  label: { lines, fontSize, isTurned },
  corner,
  ink
}: PlacedLabel): SvgNode[] {
  const spans = lines.map(({ text, start }, index) => {
    const [x, y] = [corner.x + start.x, corner.y + start.y];
    const place = { x: isTurned ? y : x, y: baseline(isTurned ? -x : y, fontSize) };

    // The space keeps the words apart for whoever searches or copies the page.
    return element('tspan', place, [
      inDirectionOf(plan.title, text) + (index < lines.length - 1 ? ' ' : '')
    ]);
  });
  return spans.length > 0 ? [element('text', { fontSize, fill: ink }, spans)] : [];
}

/** A line along a title that runs on, and into its bar. */
function tieOf({ rect }: Bar, { box }: BarLabel, width: number): Rect {
  const middle = rect.top + rect.height / 2;
  const top = Math.min(box.top, middle);
  return {
    left: box.left - width,
    top,
    width,
    height: Math.max(box.top + box.height, middle) - top
  };
}

/** Every bar and stripe of the year, with its label. */
export function barNodes(months: PosterMonth[], tieWidth: number, palette: Palette): SvgNode[] {
  const shapes: { d: string; fill: string }[] = [];
  const labels: PlacedLabel[] = [];

  for (const { corner, stripes, bars } of months) {
    for (const bar of [...stripes, ...bars]) {
      const { occurrence, rect, wings, label, runOn } = bar;
      const { plan } = occurrence;
      const { fill, ink, edge } = palette.kinds[plan.kind];
      const isStripe = isSeason(occurrence);
      const paths = [rect, ...wings].map((box) =>
        boxPath(moved(box, corner), box.topRadius, box.bottomRadius)
      );
      if (runOn) paths.push(boxPath(moved(tieOf(bar, runOn, tieWidth), corner)));
      shapes.push({ d: paths.join(''), fill: isStripe ? edge : fill });
      if (label) labels.push({ plan, label, corner, ink: isStripe ? palette.second : ink });
      if (runOn) labels.push({ plan, label: runOn, corner, ink: palette.text });
    }
  }

  const titles = (isTurned: boolean): SvgNode[] =>
    labels.filter(({ label }) => label.isTurned === isTurned).flatMap(titleNodes);

  // The group is turned, as react-native-svg would turn a text's letters one by one.
  return [
    ...joinedPaths(shapes),
    ...labels.flatMap(iconNodes),
    ...titles(false),
    element('g', { transform: 'rotate(90)' }, titles(true))
  ];
}
