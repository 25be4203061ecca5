import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { FIRST_YEAR, LAST_YEAR } from '@/lib/constants';

import RoundButton from './RoundButton';

type YearStepperProps = {
  /** The arrows' `testID`s are this with `-prev` and `-next`. */
  name: string;
  year: number;
  onStep: (step: number) => void;
  children: ReactNode;
};

export default function YearStepper({
  name,
  year,
  onStep,
  children
}: YearStepperProps): ReactElement {
  const { t } = useDisplay();

  return (
    <View className="flex-row items-center">
      <RoundButton
        testID={`${name}-prev`}
        icon="chevron-left"
        look="bare"
        repeats
        label={t('home.previousYear')}
        disabled={year <= FIRST_YEAR}
        onPress={() => onStep(-1)}
      />
      {children}
      <RoundButton
        testID={`${name}-next`}
        icon="chevron-right"
        look="bare"
        repeats
        label={t('home.nextYear')}
        disabled={year >= LAST_YEAR}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
