// Names the cause after `JSON.parse` has refused a text. Its own message differs in every engine.

export type JsonFault =
  { cause: 'cutShort' } | { cause: 'trailingComma' | 'syntax'; line: number; near: string };

type Expected = 'value' | 'key' | 'colon' | 'comma';

const TOKEN =
  // eslint-disable-next-line no-control-regex -- JSON forbids these inside a string.
  /"[^"\\\0-\x1f]*(?:\\(?:["\\/bfnrt]|u[\da-fA-F]{4})[^"\\\0-\x1f]*)*"|-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false|null|[^ \t\r\n]/g;

// The start of a string, a number or a word, and then the end of the text.
const UNFINISHED = /^(?:"[^"\\]*(?:\\.[^"\\]*)*\\?|[\w.+-]*)[\s\0]*$/;

const CLOSERS: Record<string, string> = { '{': '}', '[': ']' };
const NEAR_LENGTH = 14;

function placeOf(text: string, index: number): { line: number; near: string } {
  const before = text.slice(0, index).split(/\r\n?|\n/);
  const [after] = text.slice(index, index + NEAR_LENGTH).split(/[\r\n]/);
  return { line: before.length, near: before[before.length - 1].slice(-NEAR_LENGTH) + after };
}

/** Follows JSON's grammar to the first token that breaks it. */
export function jsonFault(text: string): JsonFault {
  const closers: string[] = [];
  let expected: Expected = 'value';
  let previous = { token: '', index: 0 };

  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    const closer = closers[closers.length - 1];
    const isScalar = token.length > 1 || /\d/.test(token);

    if (token === closer && previous.token === ',') {
      return { cause: 'trailingComma', ...placeOf(text, previous.index) };
    } else if (token === closer && (expected === 'comma' || previous.token in CLOSERS)) {
      closers.pop();
      expected = 'comma';
    } else if (expected === 'value' && token in CLOSERS) {
      closers.push(CLOSERS[token]);
      expected = token === '{' ? 'key' : 'value';
    } else if (expected === 'value' && isScalar) {
      expected = 'comma';
    } else if (expected === 'key' && isScalar && token.startsWith('"')) {
      expected = 'colon';
    } else if (expected === 'colon' && token === ':') {
      expected = 'value';
    } else if (expected === 'comma' && closer && token === ',') {
      expected = closer === '}' ? 'key' : 'value';
    } else if (closer && UNFINISHED.test(text.slice(index))) {
      break;
    } else {
      return { cause: 'syntax', ...placeOf(text, index) };
    }
    previous = { token, index };
  }
  return { cause: 'cutShort' };
}
