import { useEffect, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';

import { useDisplay } from './useDisplay';

const EASE_MS = 140;

/** A number that glides to each new target, unless the owner wants less motion. */
export function useEasedValue(target: number, from = target): Animated.Value {
  const { reducesMotion } = useDisplay();

  const [value] = useState(() => new Animated.Value(from));
  const aim = useRef(from);

  useEffect(() => {
    if (aim.current === target) return;
    aim.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: reducesMotion ? 0 : EASE_MS,
      useNativeDriver: Platform.OS !== 'web'
    }).start();
  }, [value, target, reducesMotion]);

  return value;
}
