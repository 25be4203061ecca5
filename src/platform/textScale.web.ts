const USUAL_FONT_SIZE = 16;

export function readTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
}
