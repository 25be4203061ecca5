// Metro bundles whole packages, so this cuts the icon font and icon paths down to those in use.
// It also tabulates the bar font's letter widths, since SVG text cannot be measured on a phone,
// and packs the fonts that a poster carries inline.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { openSync } from 'fontkit';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT = new URL('../src/lib/generated/', import.meta.url);

const names = require('../src/lib/iconNames.json');
const allCodes = require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
const allPaths = require('@mdi/js');
const iconFont = readFileSync(require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`));
const nunito = (weight) =>
  require.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`);
const barFont = openSync(nunito('700Bold'));

const byName = (valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
const camelCase = (name) => name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
const iconCodes = byName((name) => allCodes[name]);
const iconPaths = byName((name) => allPaths[camelCase(`mdi-${name}`)]);
const letterWidths = Object.fromEntries(
  barFont.characterSet.map((code) => [
    code,
    barFont.glyphForCodePoint(code).advanceWidth / barFont.unitsPerEm
  ])
);
const glyphs = String.fromCodePoint(...Object.values(iconCodes));

async function inlineFont(weight, codes) {
  const letters = String.fromCodePoint(...codes);
  const font = await subsetFont(readFileSync(nunito(weight)), letters, { targetFormat: 'woff2' });
  return font.toString('base64');
}

// Titles are bold, in any script that the font has. Only the year and the months are heavy.
const posterFonts = {
  bold: await inlineFont('700Bold', barFont.characterSet),
  heavy: await inlineFont('900Black', Array(0x7f).keys())
};

mkdirSync(OUTPUT, { recursive: true });
writeFileSync(new URL('icons.ttf', OUTPUT), await subsetFont(iconFont, glyphs));
writeFileSync(
  new URL('fontData.json', OUTPUT),
  JSON.stringify({ iconCodes, iconPaths, letterWidths })
);
writeFileSync(new URL('posterFonts.json', OUTPUT), JSON.stringify(posterFonts));
