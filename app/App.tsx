import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import DisplayProvider from '@/components/views/DisplayProvider';
import { FONT_ASSETS } from '@/platform/fonts';

import Shell from './Shell';

preventAutoHideAsync();

export default function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);

  // Plans in the system's font are better than none.
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Provider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DisplayProvider>
          <Shell />
        </DisplayProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
