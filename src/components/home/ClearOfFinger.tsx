import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { fingerAtom } from '@/atoms/drag';
import { clamp } from '@/utils/numbers';

const BOX_HEIGHT = 140;
const GAP_ABOVE = 48;
const GAP_BELOW = 72;

// Nearer the top than this, the content would cover the header or leave the screen.
const LOWEST_FLIP = 96;

/** Floats its content above the dragging finger, or below it near the top. */
export default function ClearOfFinger(props: {
  height: number;
  children: ReactNode;
}): ReactElement {
  const y = clamp(useAtomValue(fingerAtom).y, 0, props.height);

  const isAbove = y > LOWEST_FLIP;

  return (
    <View
      className="absolute inset-x-4 top-0 items-center"
      style={{
        height: BOX_HEIGHT,
        justifyContent: isAbove ? 'flex-end' : 'flex-start',
        transform: [{ translateY: isAbove ? y - GAP_ABOVE - BOX_HEIGHT : y + GAP_BELOW }],
        pointerEvents: 'none'
      }}
    >
      {props.children}
    </View>
  );
}
