import { splitGraphemes } from 'unicode-segmenter/grapheme';

import fontData from '@/lib/generated/fontData.json';

/** What a line is built from. A wide letter is a word by itself, as its script has no spaces. */
export type Word = { text: string; ems: number; followsSpace: boolean };

export const ELLIPSIS = '…';

const FONT_WIDTHS: Record<number, number | undefined> = fontData.letterWidths;
const SPACE_EMS = FONT_WIDTHS[0x20] ?? 0;

// The system draws what the font lacks, and emoji and CJK are about this many ems wide.
const WIDE_LETTER = 1.25;
const OTHER_LETTER = 0.7;
const WIDE = /[\u2300-\uFAFF\uFF00-\uFFEF]|\uFE0F/;
const WIDTHLESS = /[\p{M}\p{Cf}]/u;

function letterEms(letter: string): number {
  if (WIDE.test(letter)) return WIDE_LETTER;
  let ems = 0;
  for (const part of letter) {
    ems += FONT_WIDTHS[part.charCodeAt(0)] ?? (WIDTHLESS.test(part) ? 0 : OTHER_LETTER);
  }
  return ems;
}

/** The width of bold text, in the unit of `fontSize`. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (let index = 0; index < text.length; index++) {
    const width = FONT_WIDTHS[text.charCodeAt(index)];

    // Only text that the font lacks is worth splitting into whole letters.
    if (width === undefined) {
      return [...splitGraphemes(text)].reduce((sum, one) => sum + letterEms(one), 0) * fontSize;
    }
    ems += width;
  }
  return ems * fontSize;
}

/** Shortens text to fit, with an ellipsis, and never inside an emoji. */
export function fitText(text: string, fontSize: number, room: number): string {
  if (textWidth(text, fontSize) <= room) return text;
  let kept = '';
  let used = textWidth(ELLIPSIS, fontSize);
  for (const letter of splitGraphemes(text)) {
    used += textWidth(letter, fontSize);
    if (used > room) break;
    kept += letter;
  }
  return kept.trimEnd() + ELLIPSIS;
}

function partsOf(word: string): string[] {
  if (!WIDE.test(word)) return [word];
  const parts: string[] = [];
  let mayJoin = false;
  for (const letter of splitGraphemes(word)) {
    const isWide = WIDE.test(letter);
    if (mayJoin && !isWide) parts[parts.length - 1] += letter;
    else parts.push(letter);
    mayJoin = !isWide;
  }
  return parts;
}

export function wordsOf(text: string): Word[] {
  return text
    .split(' ')
    .filter(Boolean)
    .flatMap((word) =>
      partsOf(word).map((part, index) => ({
        text: part,
        ems: textWidth(part, 1),
        followsSpace: index === 0
      }))
    );
}

export function joinWords(words: Word[]): string {
  return words.map((word, at) => (at > 0 && word.followsSpace ? ' ' : '') + word.text).join('');
}

/** The index after the last word, from `first` on, that fits on a line of `roomEms`. */
export function endOfLine(words: Word[], first: number, roomEms: number): number {
  let used = 0;
  for (let index = first; index < words.length; index++) {
    used += words[index].ems + (index > first && words[index].followsSpace ? SPACE_EMS : 0);
    if (used > roomEms) return index;
  }
  return words.length;
}
