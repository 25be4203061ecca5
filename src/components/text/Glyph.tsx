import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import { FONTS, type IconName } from '@/lib/theme';
import { iconLetter } from '@/utils/icons';

type GlyphProps = { name: IconName; size: number; color: string };

function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <Text
      cssInterop={false}
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: FONTS.icons, fontSize: size, color }}
    >
      {iconLetter(name)}
    </Text>
  );
}

export default memo(Glyph);
