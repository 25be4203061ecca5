import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@/lib/types';

/** Takes the space that is left, and draws its content once it knows how much that is. */
export default function Measured(props: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser gives a covered screen no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="measured" className="flex-1" onLayout={handleLayout}>
      {size && props.children(size)}
    </View>
  );
}
