import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { naturalLineHeight, textWidth } from './fonts';

const PLAIN = { fontSize: 14, color: '#000000' };
const TRANSFORMS = {
  uppercase: (text) => text.toUpperCase(),
  lowercase: (text) => text.toLowerCase()
};

// A line may break after a space, a dash or a slash, but not at a no-break space.
const PIECES = /\n|[^ \n\-–/]*[ \-–/]+|[^ \n\-–/]+/g;
const MAY_BREAK_AFTER = /[ \-–/]$/;

// Yoga's floats can hand back a hair less than the width that was asked for.
const SLACK = 0.01;

/** A `Text` element's strings, each with the style that it inherits. */
export function runsOf({ props, children }, inherited = PLAIN) {
  const style = { ...inherited, ...StyleSheet.flatten(props.style) };
  return (children ?? []).flatMap((child) =>
    typeof child === 'string'
      ? { text: TRANSFORMS[style.textTransform]?.(child) ?? child, style }
      : runsOf(child, style)
  );
}

/** Android rounds a line's height up to a whole pixel (`CustomLineHeightSpan.kt`). */
function lineHeightOf(style) {
  const height = style.lineHeight ?? naturalLineHeight(style);
  const density = PixelRatio.get();
  return Platform.OS === 'android' ? Math.ceil(Math.fround(height * density)) / density : height;
}

/** Groups the runs' pieces into words, which can span runs. */
function wordsOf(runs) {
  const words = [];
  let isOpen = false;
  for (const { text, style } of runs) {
    for (const piece of text.match(PIECES) ?? []) {
      if (!isOpen || piece === '\n') words.push([]);
      words.at(-1).push({ text: piece, style });
      isOpen = piece !== '\n' && !MAY_BREAK_AFTER.test(piece);
    }
  }
  return words;
}

const lettersOf = (word) =>
  word.flatMap(({ text, style }) => [...text].map((letter) => [{ text: letter, style }]));

/** The width of a word's ink, without the spaces after it. */
const inkWidth = (word) =>
  word.reduce((sum, { text, style }) => sum + textWidth(text.replace(/ +$/, ''), style), 0);

/**
 * Breaks runs into lines. `isCut` says that lines past `maxLines` were dropped, and `splitsWord`
 * that a word was too wide for a line of its own.
 */
export function breakLines(runs, room, maxLines) {
  const lines = [];
  let line = null;
  let pen = 0;
  let wraps = false;
  let splitsWord = false;

  function startLine() {
    line = { pieces: [], width: 0, height: 0, top: line ? line.top + line.height : 0 };
    lines.push(line);
    pen = 0;
  }

  function place(word) {
    if (pen > 0 && pen + inkWidth(word) > room + SLACK) {
      wraps = true;
      startLine();
    }
    line.width = pen + inkWidth(word);
    for (const piece of word) {
      line.pieces.push({ ...piece, left: pen });
      line.height = Math.max(line.height, lineHeightOf(piece.style));
      pen += textWidth(piece.text, piece.style);
    }
  }

  startLine();
  for (const word of wordsOf(runs)) {
    if (word[0].text === '\n') {
      line.height = Math.max(line.height, lineHeightOf(word[0].style));
      startLine();
    } else if (inkWidth(word) > room + SLACK) {
      splitsWord = true;
      lettersOf(word).forEach(place);
    } else place(word);
  }

  const shown = maxLines ? lines.slice(0, maxLines) : lines;
  return {
    lines: shown,
    width: wraps ? room : Math.max(...shown.map(({ width }) => width)),
    height: shown.at(-1).top + shown.at(-1).height,
    isCut: shown.length < lines.length,
    splitsWord
  };
}

export const lineText = ({ pieces }) => pieces.map(({ text }) => text).join('');
