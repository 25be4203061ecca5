import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { usePickerDrag } from '@/hooks/picker/usePickerDrag';

import HoldArea from '../views/HoldArea';
import Weeks, { type WeeksProps } from './Weeks';

/** The picker's calendar, which scrolls and takes a hold and drag. */
export default function WeekList(props: Omit<WeeksProps, 'drag'>): ReactElement {
  const { grid, metrics, scroll, isCovered, onAction } = props;
  const drag = usePickerDrag(grid, metrics, scroll, onAction);

  return (
    <HoldArea drag={drag} aria-hidden={isCovered} className="flex-1" onLayout={scroll.handleLayout}>
      <ScrollView testID="picker-weeks" keyboardShouldPersistTaps="handled" {...scroll.scrollProps}>
        <Weeks drag={drag} {...props} />
      </ScrollView>
    </HoldArea>
  );
}
