import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { TileProps, TileSpanProps, TileTextProps } from './tileProps';

// The calendars draw hundreds of positioned boxes and texts, so they use these lean ones,
// which skip NativeWind's wrapper.

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  text: { position: 'absolute', includeFontPadding: false }
});

export function Tile({ style, label, onPress, ...rest }: TileProps): ReactElement {
  if (!onPress) return <View cssInterop={false} style={[styles.tile, style]} {...rest} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="active:opacity-60"
      style={[styles.tile, style]}
      onPress={onPress}
      {...rest}
    />
  );
}

export function TileText(props: TileTextProps): ReactElement {
  const { style, testID, label, lines, isSelected, onPress, children } = props;
  return (
    <Text
      cssInterop={false}
      testID={testID}
      role={onPress ? 'button' : undefined}
      aria-label={label}
      aria-hidden={!label}
      aria-selected={isSelected}
      accessible={Boolean(label)}
      allowFontScaling={false}
      numberOfLines={lines}
      style={[styles.text, style]}
      onPress={onPress}
    >
      {children}
    </Text>
  );
}

/** A run of text in another style, inside a `TileText`. */
export function TileSpan({ style, children }: TileSpanProps): ReactElement {
  return (
    <Text cssInterop={false} style={style}>
      {children}
    </Text>
  );
}
