import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { toastAtom } from '@/atoms/messages';
import { toastSlotsAtom } from '@/atoms/toastPlace';

import Toast from './Toast';

type ToastSlotProps = Pick<ViewProps, 'className' | 'style'> & {
  isHidden?: boolean;

  /** For a screen with no room to spare for what was said before it opened. */
  skipsEarlier?: boolean;
};

/** A screen's own place for the toast, where it covers no button and a screen reader finds it. */
export default function ToastSlot(props: ToastSlotProps): ReactElement | null {
  const { isHidden, skipsEarlier, ...place } = props;
  const isFocused = useIsFocused();

  const message = useAtomValue(toastAtom);
  const setSlots = useSetAtom(toastSlotsAtom);

  const [earlier] = useState(message);

  useLayoutEffect(() => {
    if (!isFocused) return;
    setSlots((slots) => slots + 1);
    return () => setSlots((slots) => slots - 1);
  }, [isFocused, setSlots]);

  if (!message || !isFocused || isHidden || (skipsEarlier && message === earlier)) return null;
  return (
    <View pointerEvents="box-none" {...place}>
      <Toast message={message} />
    </View>
  );
}
