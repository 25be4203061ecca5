import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { FONTS, LINE_HEIGHT_EMS } from '@/lib/theme';

for (const family of [FONTS.medium, FONTS.bold, FONTS.heavy]) {
  const weight = family.split('_')[1];
  GlobalFonts.registerFromPath(
    `node_modules/@expo-google-fonts/nunito/${weight}/${family}.ttf`,
    family
  );
}
GlobalFonts.registerFromPath('src/lib/generated/icons.ttf', FONTS.icons);

// Emoji take a fixed width, so that no result depends on this computer's fonts.
const EMOJI =
  /\p{Extended_Pictographic}(\u200d\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f)*/gu;
const EMOJI_EMS = 1.25;
const RULER_SIZE = 100;

const ruler = createCanvas(1, 1).getContext('2d');
const measured = new Map();

export const cssFont = ({ fontFamily = FONTS.medium, fontSize }) => `${fontSize}px ${fontFamily}`;

export function textWidth(text, { fontFamily, fontSize, letterSpacing = 0 }) {
  const key = `${fontFamily} ${text}`;
  if (!measured.has(key)) {
    ruler.font = cssFont({ fontFamily, fontSize: RULER_SIZE });
    const letters = text.replace(EMOJI, '');
    const lettersEms = letters ? ruler.measureText(letters).width / RULER_SIZE : 0;
    measured.set(key, lettersEms + (text.match(EMOJI)?.length ?? 0) * EMOJI_EMS);
  }
  return measured.get(key) * fontSize + text.length * letterSpacing;
}

export function naturalLineHeight({ fontFamily, fontSize }) {
  return fontSize * (fontFamily === FONTS.icons ? 1 : LINE_HEIGHT_EMS);
}
