import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLull } from '@/hooks/useLull';
import { useRoutes } from '@/hooks/useRoutes';

/** Has another screen waiting while this one is in front. As a hook, it would redraw this one. */
export default function Preload({ name }: { name: 'PlanEditor' | 'Share' }): null {
  const routes = useRoutes();
  const isDue = useLull(useIsFocused());

  useEffect(() => {
    if (isDue) routes.preload(name, { isWaiting: true });
  }, [routes, name, isDue]);

  return null;
}
