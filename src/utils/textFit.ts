import { splitGraphemes } from 'unicode-segmenter/grapheme';

import fontData from '@/lib/generated/fontData.json';

// Outside Latin the system draws the letter, and emoji and CJK are about this many ems wide.
const WIDE_LETTER = 1.25;
const OTHER_LETTER = 0.7;
const FIRST_WIDE_CODE = 0x2190;
const ELLIPSIS = '…';

/** The width of bold text, in the unit of `fontSize`. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const isSecondHalfOfPair = code >= 0xdc00 && code <= 0xdfff;
    if (isSecondHalfOfPair) continue;
    ems += fontData.letterWidths[code] ?? (code < FIRST_WIDE_CODE ? OTHER_LETTER : WIDE_LETTER);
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

/** Breaks text between words into at most `mostLines`, and cuts what still does not fit. */
export function wrapText(
  text: string,
  fontSize: number,
  room: number,
  mostLines: number
): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const last = lines.length - 1;
    const joined = `${lines[last]} ${word}`;
    const staysOnLine =
      last >= 0 && (lines.length === mostLines || textWidth(joined, fontSize) <= room);
    if (staysOnLine) lines[last] = joined;
    else lines.push(word);
  }
  return lines.map((line) => fitText(line, fontSize, room));
}
