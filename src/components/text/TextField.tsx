import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  isWrong: boolean;
  maxScale?: number;
};

export default function TextField(props: TextFieldProps): ReactElement {
  const { isWrong, maxScale = Infinity, className, ...rest } = props;
  const { palette, theme, textScale } = useDisplay();

  return (
    <TextInput
      placeholderTextColor={palette.past}
      selectionColor={palette.accent}
      keyboardAppearance={theme}
      allowFontScaling={false}
      autoComplete="off"
      enterKeyHint="done"
      className={`rounded-group border-2 py-0 ${className}`}
      style={{
        fontFamily: FONTS.medium,
        fontSize: 17 * Math.min(textScale, maxScale),
        color: palette.text,
        backgroundColor: palette.group,
        borderColor: isWrong ? palette.danger : palette.group,
        outlineColor: isWrong ? palette.danger : palette.accent
      }}
      {...rest}
    />
  );
}
