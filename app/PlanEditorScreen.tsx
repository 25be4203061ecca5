import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PlanSheet from '@/components/plan/PlanSheet';
import type { Routes } from '@/lib/routes';

export function PlanEditorScreen({ route }: StackScreenProps<Routes, 'PlanEditor'>): ReactElement {
  return <PlanSheet {...route.params} />;
}
