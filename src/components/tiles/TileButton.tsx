import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import { PRESSED } from '@/lib/theme';

type TileButtonProps = {
  testID?: string;
  label: string;
  style: ViewStyle;
  onPress: () => void;
  children?: ReactNode;
};

const styles = StyleSheet.create({ tile: { position: 'absolute' } });

/** A positioned box that opens something. */
export default function TileButton(props: TileButtonProps): ReactElement {
  const { label, style, onPress, ...rest } = props;
  const handlePress = useGuardedPress(onPress);

  return (
    <Pressable
      cssInterop={false}
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.tile, style, pressed && PRESSED]}
      onPress={handlePress}
      {...rest}
    />
  );
}
