import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toastAtom } from '@/atoms/messages';
import { footHeightAtom, toastSlotsAtom } from '@/atoms/toastPlace';

import Toast from './Toast';

/** The toast on Home, above whatever stands at its foot. */
export default function FloatingToast(): ReactElement | null {
  const insets = useSafeAreaInsets();

  const message = useAtomValue(toastAtom);
  const slots = useAtomValue(toastSlotsAtom);
  const footHeight = useAtomValue(footHeightAtom);

  if (!message || slots > 0) return null;
  return (
    <View
      className="absolute inset-x-4 pb-2"
      pointerEvents="box-none"
      style={{ bottom: Math.max(footHeight, insets.bottom) }}
    >
      <Toast message={message} />
    </View>
  );
}
