import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRoutes } from './useRoutes';

/** Closes a screen whose subject is gone, as soon as it is the one on top. */
export function useLeaveWhen(isGone: boolean): void {
  const routes = useRoutes();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isGone && isFocused) routes.goBack();
  }, [isGone, isFocused, routes]);
}
