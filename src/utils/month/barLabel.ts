import type { Point, Rect } from '@/lib/types';

import { clamp } from '../numbers';
import { endOfLine, fitText, joinWords, textWidth, type Word, wordsOf } from '../textFit';
import { drawableTitle } from '../titles';

/** The sizes that a title may take, and whether it may push the icon out in order to be whole. */
export type LabelRule = { largest: number; smallest: number; titleFirst: boolean };

/** `start` is where the line begins, at half its height. */
export type LabelLine = { text: string; start: Point; room: number };

/** How a bar carries its plan's icon and title. Places are measured from the month's corner. */
export type BarLabel = {
  isTurned: boolean;
  fontSize: number;
  iconCentre: Point | null;
  lines: LabelLine[];
  isWhole: boolean;

  /** The part of the bar that the label takes. */
  box: Rect;
};

/** One way to write in a box. Only the smallest text is snug, and gives up the air around it. */
type Setting = {
  box: Rect;
  isTurned: boolean;
  hasIcon: boolean;
  fontSize: number;
  isSnug: boolean;
};

type Wrapped = Setting & { texts: string[]; isWhole: boolean };

const ICON_EMS = 1.25;
const LEADING_EMS = 1.1;

// Letters are shorter than their line, so the outer lines need less than the others.
const ONE_LINE_EMS = 0.95;
const AIR_EMS = 0.3;
const SNUG_PADDING_EMS = 0.1;
const MOST_LINES = 4;
const SHRINK_STEP = 0.92;
const SMALLEST_ICON = 5;

// Text across is easier to read, so it may be smaller, unless the bar is a mere column.
const WIDE_BAR_EMS = 3.5;
const ACROSS_WORTH = { wide: 1.3, narrow: 0.7 };

// With less than this, a cut title is only a letter and an ellipsis.
const SHORTEST_CUT_EMS = 2;

const lengthOf = ({ box, isTurned }: Setting): number => (isTurned ? box.height : box.width);

function paddingOf(setting: Setting): number {
  const { fontSize, isSnug } = setting;
  const roomy = (lengthOf(setting) / fontSize - 4) * 0.08;
  return clamp(roomy, isSnug ? SNUG_PADDING_EMS : AIR_EMS, AIR_EMS * 2) * fontSize;
}

/** The icon stays upright above all turned lines, and leads only the first line across. */
function indentOf({ hasIcon, isTurned, fontSize }: Setting, line: number): number {
  return hasIcon && (isTurned || line === 0) ? fontSize * ICON_EMS : 0;
}

function roomOf(setting: Setting, line: number): number {
  return lengthOf(setting) - paddingOf(setting) * 2 - indentOf(setting, line);
}

/** Breaks the title between words. What is left over is cut from the last line, if `mayCut`. */
function wrap(words: Word[], setting: Setting, mayCut: boolean): Wrapped | null {
  const { box, isTurned, fontSize } = setting;
  const thickness = (isTurned ? box.width : box.height) / fontSize - (setting.isSnug ? 0 : AIR_EMS);
  const mostLines = Math.min(Math.floor((thickness - ONE_LINE_EMS) / LEADING_EMS) + 1, MOST_LINES);
  const texts: string[] = [];

  for (let first = 0; texts.length < mostLines;) {
    const room = roomOf(setting, texts.length);
    if (room < 0) return null;
    const end = endOfLine(words, first, room / fontSize);
    const isWhole = end === words.length;
    const isStuck = end === first && roomOf(setting, texts.length + 1) === room;
    if (!isWhole && (isStuck || texts.length === mostLines - 1)) {
      if (!mayCut) return null;
      texts.push(fitText(joinWords(words.slice(first)), fontSize, room));
      return { ...setting, texts, isWhole };
    }
    texts.push(joinWords(words.slice(first, end)));
    if (isWhole) return { ...setting, texts, isWhole };
    first = end;
  }
  return null;
}

function worthOf({ box, isTurned, fontSize }: Setting, rule: LabelRule): number {
  const isWide = box.width >= rule.largest * WIDE_BAR_EMS;
  return isTurned ? fontSize : fontSize * ACROSS_WORTH[isWide ? 'wide' : 'narrow'];
}

/** The most readable way to write the whole title. Of two as good, the earlier box wins. */
function bestWhole(
  words: Word[],
  boxes: Rect[],
  rule: LabelRule,
  hasIcon: boolean
): Wrapped | null {
  let best: Wrapped | null = null;
  for (const box of boxes) {
    for (const isTurned of [false, true]) {
      // What does not fit at its smallest fits at no size.
      if (!wrap(words, { box, isTurned, hasIcon, isSnug: true, fontSize: rule.smallest }, false))
        continue;
      for (let size = rule.largest; ; size *= SHRINK_STEP) {
        const isSnug = size <= rule.smallest;
        const setting = { box, isTurned, hasIcon, isSnug, fontSize: isSnug ? rule.smallest : size };
        if (best && worthOf(setting, rule) <= worthOf(best, rule)) break;
        best = wrap(words, setting, false) ?? best;
        if (isSnug) break;
      }
    }
  }
  return best;
}

/** The way that shows most of a title which must be cut. */
function bestCut(words: Word[], boxes: Rect[], rule: LabelRule): Wrapped | null {
  let best: Wrapped | null = null;
  let mostEms = SHORTEST_CUT_EMS;
  for (const box of boxes) {
    for (const isTurned of [false, true]) {
      const setting = {
        box,
        isTurned,
        hasIcon: !rule.titleFirst,
        isSnug: true,
        fontSize: rule.smallest
      };
      const cut = wrap(words, setting, true);
      const ems = cut ? textWidth(cut.texts.join(''), 1) : 0;
      if (ems > mostEms) [best, mostEms] = [cut, ems];
    }
  }
  return best;
}

function place(wrapped: Wrapped, rowHeight: number): BarLabel {
  const { box, isTurned, hasIcon, fontSize, texts, isWhole } = wrapped;
  const padding = paddingOf(wrapped);
  const leading = fontSize * LEADING_EMS;
  const block = leading * texts.length;

  // Lines across are centred on the first day, for as long as they fit in it.
  const height = isTurned
    ? padding * 2 + indentOf(wrapped, 0) + Math.max(...texts.map((one) => textWidth(one, fontSize)))
    : Math.min(Math.max(rowHeight, block + fontSize * 0.6), box.height);
  const pointAt = (along: number, aside: number): Point =>
    isTurned
      ? { x: box.left + box.width / 2 - aside, y: box.top + along }
      : { x: box.left + along, y: box.top + height / 2 + aside };
  const asideOf = (line: number): number => (line + 0.5) * leading - block / 2;

  return {
    isTurned,
    fontSize,
    isWhole,
    box: { ...box, height },
    iconCentre: hasIcon ? pointAt(padding + fontSize / 2, isTurned ? 0 : asideOf(0)) : null,
    lines: texts
      .map((text, line) => ({
        text,
        start: pointAt(padding + indentOf(wrapped, line), asideOf(line)),
        room: roomOf(wrapped, line)
      }))
      .filter(({ text }) => text !== '')
  };
}

/** The icon alone, in the box where it is largest. */
export function iconLabel(boxes: Rect[], rule: LabelRule, rowHeight: number): BarLabel | null {
  const sizeIn = ({ width, height }: Rect): number =>
    Math.min(rule.largest, Math.max(Math.min(width, height) * 0.85, Math.min(width, height, 7)));
  const roomiest = boxes.reduce((best, box) => (sizeIn(box) > sizeIn(best) ? box : best));
  const fontSize = sizeIn(roomiest);
  if (fontSize < SMALLEST_ICON) return null;
  const box = { ...roomiest, height: Math.min(roomiest.height, rowHeight) };
  const iconCentre = { x: box.left + box.width / 2, y: box.top + box.height / 2 };
  return { isTurned: false, fontSize, isWhole: false, box, iconCentre, lines: [] };
}

/** A title by itself in a box, if all of it fits. */
export function wholeTitle(
  words: Word[],
  box: Rect,
  rule: LabelRule,
  rowHeight: number
): BarLabel | null {
  const wrapped = bestWhole(words, [box], rule, false);
  return wrapped && place(wrapped, rowHeight);
}

/**
 * The one label rule of every view and export. In the best of `boxes`, a title is wrapped, turned
 * and shrunk before it is cut. Where not even a few letters fit, there is only the icon.
 */
export function barLabel(
  title: string,
  boxes: Rect[],
  rule: LabelRule,
  rowHeight: number
): BarLabel | null {
  const roomy = boxes.filter(
    ({ width, height }) => Math.min(width, height) >= rule.smallest * ONE_LINE_EMS
  );
  const words = roomy.length > 0 ? wordsOf(drawableTitle(title)) : [];
  const withIcon = bestWhole(words, roomy, rule, true);
  const bare = rule.titleFirst ? bestWhole(words, roomy, rule, false) : null;

  // Where the title comes first, the icon stays only if it costs little.
  const iconCostsMuch = bare && (!withIcon || worthOf(withIcon, rule) < worthOf(bare, rule) * 0.84);
  const wrapped = (iconCostsMuch ? bare : withIcon) ?? bestCut(words, roomy, rule);
  if (wrapped) return place(wrapped, rowHeight);
  return boxes.length > 0 ? iconLabel(boxes, rule, rowHeight) : null;
}
