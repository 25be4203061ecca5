import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { Routes } from '@/lib/routes';

export function useRoutes(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
