import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { LULL_MS } from '@/lib/constants';

import { useRoutes } from '../useRoutes';

/** Has a plan sheet built out of sight whenever Home is in front, so that it need only rise. */
export function useWaitingPlanSheet(): void {
  const routes = useRoutes();

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => routes.preload('PlanEditor', { isWaiting: true }), LULL_MS);
      return () => clearTimeout(timer);
    }, [routes])
  );
}
