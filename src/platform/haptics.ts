import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick. A device without haptics just stays still. */
export function tick(): void {
  if (Platform.OS !== 'web') Haptics.selectionAsync().catch(() => undefined);
}
