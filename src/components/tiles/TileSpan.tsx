import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** A run of text in another style, inside a `TileText`. */
export default function TileSpan(props: TextProps): ReactElement {
  return <Text cssInterop={false} {...props} />;
}
