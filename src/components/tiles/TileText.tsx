import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

export type TileTextProps = TextProps & {
  /** What a screen reader says. Text without it is skipped. */
  label?: string;
  ref?: Ref<Text>;
};

const styles = StyleSheet.create({ text: { position: 'absolute', includeFontPadding: false } });

/** Positioned text, at a size that the grid has already worked out. */
export default function TileText({ label, style, ...rest }: TileTextProps): ReactElement {
  return (
    <Text
      cssInterop={false}
      aria-label={label}
      aria-hidden={!label}
      accessible={Boolean(label)}
      allowFontScaling={false}
      style={[styles.text, style]}
      {...rest}
    />
  );
}
