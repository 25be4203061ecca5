import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { type ColorName, FONTS, LINE_HEIGHT_EMS } from '@/lib/theme';

const VARIANTS = {
  display: { fontSize: 32, fontFamily: FONTS.heavy },
  title: { fontSize: 24, fontFamily: FONTS.heavy },
  heading: { fontSize: 18, fontFamily: FONTS.heavy },
  date: { fontSize: 15, fontFamily: FONTS.heavy },
  body: { fontSize: 16, fontFamily: FONTS.medium },
  strong: { fontSize: 16, fontFamily: FONTS.bold },
  control: { fontSize: 14, fontFamily: FONTS.bold },
  caption: { fontSize: 14, fontFamily: FONTS.medium },
  compact: { fontSize: 13, fontFamily: FONTS.bold },
  small: { fontSize: 12, fontFamily: FONTS.bold },
  fine: { fontSize: 12, fontFamily: FONTS.medium }
};

type TypographyProps = TextProps & {
  variant: keyof typeof VARIANTS;
  color?: ColorName;

  /** A limit on enlarged text, where the room is fixed. Below 1 it shrinks the text to fit. */
  maxScale?: number;
};

function Typography(props: TypographyProps): ReactElement {
  const { variant, color = 'text', maxScale = Infinity, style, ...rest } = props;
  const { palette, textScale } = useDisplay();

  const { fontFamily } = VARIANTS[variant];
  const fontSize = VARIANTS[variant].fontSize * Math.min(textScale, maxScale);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EMS);

  return (
    <Text
      cssInterop={rest.className ? undefined : false}
      allowFontScaling={false}
      style={[{ fontFamily, fontSize, lineHeight, color: palette[color] }, style]}
      {...rest}
    />
  );
}

export default memo(Typography);
