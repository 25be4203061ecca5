import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { RangeDrag } from '@/hooks/useRangeDrag';

type HoldAreaProps = ViewProps & { drag: RangeDrag; children: ReactNode };

/** Where hold and drag works. It stays mounted while its content scrolls or pages. */
export default function HoldArea({ drag, ...rest }: HoldAreaProps): ReactElement {
  return (
    <GestureDetector gesture={drag.hold} touchAction="pan-y">
      <View ref={drag.areaRef} collapsable={false} {...rest} />
    </GestureDetector>
  );
}
