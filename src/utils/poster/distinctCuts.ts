import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { BarLabel } from '../month/barLabel';
import type { Bar } from '../month/monthScale';
import { ELLIPSIS, fitText } from '../textFit';
import { drawableTitle } from '../titles';

type Cut = { title: string; label: BarLabel };

/** The cuts that read like the cut of another title, in groups that read alike. */
function clashesAmong(cuts: Cut[]): Cut[][] {
  const byText = new Map<string, Cut[]>();
  for (const cut of cuts) {
    const text = cut.label.lines.map((line) => line.text).join(' ');
    const alike = byText.get(text) ?? [];
    alike.push(cut);
    byText.set(text, alike);
  }
  return [...byText.values()].filter((alike) =>
    alike.some(({ title }) => title !== alike[0].title)
  );
}

/** Puts on each last line the word in which the titles part ways. */
function showDifference(alike: Cut[]): void {
  const titles = alike.map(({ title }) => [...splitGraphemes(title)]);
  const parting = titles[0].findIndex((letter, at) => titles.some((other) => other[at] !== letter));
  const shared = parting < 0 ? titles[0].length : parting;
  const wordStart = titles[0].lastIndexOf(' ', shared - 1) + 1;

  alike.forEach(({ label }, index) => {
    const last = label.lines[label.lines.length - 1];
    const from = (letter: number): string =>
      fitText(ELLIPSIS + titles[index].slice(letter).join(''), label.fontSize, last.room);
    const fromWord = from(wordStart);
    const reaches = fromWord.includes(titles[index].slice(wordStart, shared + 1).join(''));
    last.text = reaches ? fromWord : from(shared);
  });
}

/** Changes the labels so that no two different titles are cut to the same text. */
export function makeCutsDistinct(bars: Bar[]): void {
  const cuts = bars.flatMap(({ occurrence, label }) =>
    label && !label.isWhole && label.lines.length > 0
      ? { title: drawableTitle(occurrence.plan.title), label }
      : []
  );
  clashesAmong(cuts).forEach(showDifference);

  // No name is better than another plan's.
  for (const { label } of clashesAmong(cuts).flat()) label.lines = [];
}
