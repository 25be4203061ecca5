import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';

import fontData from '@/lib/generated/fontData.json';
import { FONTS, type IconName } from '@/lib/theme';
import { FONT_ASSETS } from '@/platform/fonts';

const IconSet = createIconSet(fontData.iconCodes, FONTS.icons, FONT_ASSETS[FONTS.icons]);

type GlyphProps = { name: IconName; size: number; color: string };

export default function Glyph(props: GlyphProps): ReactElement {
  return <IconSet aria-hidden {...props} />;
}
