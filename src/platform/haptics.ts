import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Android's `selectionAsync` runs the motor for 50 ms, even with touch feedback switched off.
const playTick = Platform.select({
  ios: () => Haptics.selectionAsync(),
  android: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
});

/** A light tick. A device without haptics just stays still. */
export function tick(): void {
  playTick?.().catch(() => undefined);
}
