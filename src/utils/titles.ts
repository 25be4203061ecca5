const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER = /\p{L}/u;
const [START_RIGHT_TO_LEFT, START_LEFT_TO_RIGHT, END_DIRECTION] = '\u2067\u2066\u2069';

// No script stacks this many marks on a letter, and thousands take seconds to draw.
const SURPLUS_MARKS = /(\p{M}{8})\p{M}+/gu;
const BREAKS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;

/** A title as it can be drawn: on one line, and without marks that no one could see. */
export function drawableTitle(title: string): string {
  return title.replace(SURPLUS_MARKS, '$1').replace(BREAKS, ' ');
}

export function isRightToLeft(title: string): boolean {
  return RIGHT_TO_LEFT.test(title) && RIGHT_TO_LEFT.test(LETTER.exec(title)?.[0] ?? '');
}

/** Gives a part of a title the title's own direction, whatever stands around it. */
export function inDirectionOf(title: string, part: string): string {
  if (!RIGHT_TO_LEFT.test(title)) return part;
  return (isRightToLeft(title) ? START_RIGHT_TO_LEFT : START_LEFT_TO_RIGHT) + part + END_DIRECTION;
}

/** A whole title, ready to stand alone or in a sentence. */
export function shownTitle(title: string): string {
  return inDirectionOf(title, drawableTitle(title));
}
