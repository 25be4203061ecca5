import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useDeferredValue } from 'react';

import PlanSheet from '@/components/plan/PlanSheet';
import type { Routes } from '@/lib/routes';

export function PlanEditorScreen({
  route
}: StackScreenProps<Routes, 'PlanEditor'>): ReactElement | null {
  // A waiting sheet is built in the background, where it gives way to any touch.
  const isBuilt = useDeferredValue(true, false) || !route.params.isWaiting;

  return isBuilt ? <PlanSheet params={route.params} /> : null;
}
