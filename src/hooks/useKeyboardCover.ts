import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the bottom of the screen lies under the keyboard or, without one, the system's bar. */
export function useKeyboardCover(): number {
  const { bottom } = useSafeAreaInsets();

  const [height, setHeight] = useState(0);

  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const moment = isIos ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${moment}Show`, (event) =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setHeight(0))
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [isIos]);

  // Android leaves its bar out of the keyboard's height.
  return isIos ? Math.max(height, bottom) : height + bottom;
}
