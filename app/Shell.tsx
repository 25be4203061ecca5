import { StatusBar } from 'expo-status-bar';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { isTouchedAtom } from '@/atoms/touch';
import Confirmation from '@/components/messages/Confirmation';
import FloatingToast from '@/components/messages/FloatingToast';
import CrashBoundary from '@/components/pages/CrashBoundary';
import TapShield from '@/components/views/TapShield';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useDisplay } from '@/hooks/useDisplay';
import { useToastLife } from '@/hooks/useToastLife';

import Navigator from './Navigator';

/** What surrounds every screen. */
export default function Shell(): ReactElement {
  const { palette, theme } = useDisplay();
  const setIsTouched = useSetAtom(isTouchedAtom);
  useAppLifecycle();
  useToastLife();

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: palette.page }}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <CrashBoundary>
        <Navigator />
      </CrashBoundary>
      <FloatingToast />
      <Confirmation />
      <TapShield />
    </GestureHandlerRootView>
  );
}
