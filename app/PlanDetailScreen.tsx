import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import DetailSheet from '@/components/plan/DetailSheet';
import type { Routes } from '@/lib/routes';

export function PlanDetailScreen({ route }: StackScreenProps<Routes, 'PlanDetail'>): ReactElement {
  return <DetailSheet occurrence={route.params} />;
}
