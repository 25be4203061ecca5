import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLull } from '@/hooks/useLull';
import { useRoutes } from '@/hooks/useRoutes';

/** Has a plan sheet waiting whenever Home is in front. As a hook, it would redraw Home. */
export default function PlanSheetPreload(): null {
  const routes = useRoutes();
  const isDue = useLull(useIsFocused());

  useEffect(() => {
    if (isDue) routes.preload('PlanEditor', { isWaiting: true });
  }, [routes, isDue]);

  return null;
}
