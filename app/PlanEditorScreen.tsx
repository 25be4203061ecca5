import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PlanSheet from '@/components/plan/PlanSheet';
import { useLull } from '@/hooks/useLull';
import type { Routes } from '@/lib/routes';

export function PlanEditorScreen({
  route
}: StackScreenProps<Routes, 'PlanEditor'>): ReactElement | null {
  const { isWaiting = false } = route.params;
  const isBuilt = useLull(isWaiting) || !isWaiting;

  return isBuilt ? <PlanSheet params={route.params} /> : null;
}
