import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions
} from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useBackAction } from '@/hooks/useBackAction';
import { useDisplay } from '@/hooks/useDisplay';
import type { Routes } from '@/lib/routes';

import { DayPlansScreen } from './DayPlansScreen';
import HomeScreen from './HomeScreen';
import { ImportConfirmScreen } from './ImportConfirmScreen';
import { PaywallScreen } from './PaywallScreen';
import { PlanDetailScreen } from './PlanDetailScreen';
import { PlanEditorScreen } from './PlanEditorScreen';
import { SettingsScreen } from './SettingsScreen';
import { ShareScreen } from './ShareScreen';

const Stack = createStackNavigator<Routes>();

const IS_WEB = Platform.OS === 'web';

// Without `flex`, a browser scrolls the page in place of the lists.
const PAGE: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

// With no animation the stack hides the page below, and iOS then drops its native views, and the
// gestures on them. A fade keeps them, and the swipe back. A browser has no animation to reduce.
const CALM_PAGE: StackNavigationOptions = IS_WEB
  ? PAGE
  : { ...PAGE, animation: 'fade', gestureDirection: 'horizontal' };

const AT_ONCE = { animation: 'timing', config: { duration: 0 } } as const;

// A sheet brings its own motion and swipe. The empty fade keeps a waiting sheet's views likewise.
const SHEET: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: IS_WEB ? 'none' : 'fade',
  cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
  transitionSpec: { open: AT_ONCE, close: AT_ONCE },
  gestureEnabled: false
};

/** A screen's code runs when it is first needed. Metro can put off only a named import. */
export default function Navigator(): ReactElement {
  const container = useNavigationContainerRef<Routes>();
  const { reducesMotion } = useDisplay();

  const [canGoBack, setCanGoBack] = useState(false);

  useBackAction(canGoBack, () => container.goBack());

  return (
    <NavigationContainer
      ref={container}
      documentTitle={{ enabled: false }}
      onStateChange={() => setCanGoBack(container.canGoBack())}
    >
      <Stack.Navigator screenOptions={reducesMotion ? CALM_PAGE : PAGE}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="ImportConfirm" getComponent={() => ImportConfirmScreen} />
        <Stack.Screen name="Share" getComponent={() => ShareScreen} />
        <Stack.Group screenOptions={SHEET}>
          <Stack.Screen name="PlanEditor" getComponent={() => PlanEditorScreen} />
          <Stack.Screen name="PlanDetail" getComponent={() => PlanDetailScreen} />
          <Stack.Screen name="DayPlans" getComponent={() => DayPlansScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
