import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ tile: { position: 'absolute' } });

/** A positioned box. The day grids draw hundreds, so tiles skip NativeWind's wrapper. */
export default function Tile({ style, ...rest }: ViewProps): ReactElement {
  return <View cssInterop={false} style={[styles.tile, style]} {...rest} />;
}
