import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, type ViewStyle } from 'react-native';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import { TAP_SLOP } from '@/lib/constants';

type TapAreaProps = { style: ViewStyle; onTap: () => void; children: ReactNode };

/**
 * Takes the taps that miss its buttons. On a phone a press survives any move within its view, so
 * this also takes a swipe away from a long bar, and drops it.
 */
export default function TapArea({ onTap, ...rest }: TapAreaProps): ReactElement {
  const handleTap = useGuardedPress(onTap);

  const down = useRef({ x: 0, y: 0 });

  function handleDown({ nativeEvent }: GestureResponderEvent): boolean {
    down.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isSwipe({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    return Math.hypot(pageX - down.current.x, pageY - down.current.y) > TAP_SLOP;
  }

  return (
    <Pressable
      cssInterop={false}
      accessible={false}
      tabIndex={-1}
      onStartShouldSetResponderCapture={handleDown}
      onMoveShouldSetResponderCapture={isSwipe}
      onPress={(event) => isSwipe(event) || handleTap(event)}
      {...rest}
    />
  );
}
