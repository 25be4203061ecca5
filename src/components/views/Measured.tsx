import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useSize } from '@/hooks/useSize';
import type { Size } from '@/lib/types';

/** Takes the space that is left, and draws its content once it knows how much that is. */
export default function Measured(props: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, handleLayout] = useSize();

  return (
    <View testID="measured" className="flex-1" onLayout={handleLayout}>
      {size && props.children(size)}
    </View>
  );
}
