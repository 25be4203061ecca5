import { useStore } from 'jotai';
import type { GestureResponderEvent } from 'react-native';

import { admitTapAtom } from '@/atoms/tapShield';

/** Wraps a press handler, so that a double tap acts once and never reaches the next screen. */
export function useGuardedPress(onPress: () => void): (event?: GestureResponderEvent) => void {
  const store = useStore();

  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};

    // A key or a screen reader presses at no point.
    if ((x === 0 && y === 0) || store.set(admitTapAtom, { x, y })) onPress();
  };
}
