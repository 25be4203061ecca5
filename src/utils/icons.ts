import fontData from '@/lib/generated/fontData.json';
import type { IconName } from '@/lib/theme';

/** The icon as a letter of the icon font, for text that needs no component of its own. */
export function iconLetter(name: IconName): string {
  return String.fromCodePoint(fontData.iconCodes[name]);
}
