import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import DayPlansSheet from '@/components/plan/DayPlansSheet';
import type { Routes } from '@/lib/routes';

export function DayPlansScreen({ route }: StackScreenProps<Routes, 'DayPlans'>): ReactElement {
  return <DayPlansSheet day={route.params.day} />;
}
