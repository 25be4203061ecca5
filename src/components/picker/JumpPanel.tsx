import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { FIRST_YEAR, LAST_YEAR } from '@/lib/constants';
import type { Month } from '@/lib/types';
import { moveFocusTo } from '@/platform/focus';
import { monthsOfYear, twoDigits, yearOfMonth } from '@/utils/days';
import { sequence } from '@/utils/numbers';

import Chip from '../buttons/Chip';
import YearStepper from '../buttons/YearStepper';
import JumpGrid from './JumpGrid';

type JumpPanelProps = { shownMonth: Month; onMonth: (month: Month) => void };

const DECADES = sequence(FIRST_YEAR / 10, LAST_YEAR / 10).map((tens) => tens * 10);

/** A month of the shown year is one tap away, and any other four: year, decade, year, month. */
export default function JumpPanel({ shownMonth, onMonth }: JumpPanelProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const [step, setStep] = useState<'month' | 'decade' | 'year'>('month');
  const [year, setYear] = useState(yearOfMonth(shownMonth));

  const decade = year - (year % 10);

  function handleChoose(chosen: number, next: typeof step): void {
    if (next === 'month' || chosen !== decade) setYear(chosen);
    setStep(next);
  }

  return (
    <View
      testID="jump-panel"
      className="absolute inset-0 items-center"
      style={{ backgroundColor: palette.group }}
    >
      {step === 'month' && (
        <>
          <YearStepper name="jump-year" year={year} onStep={(by) => setYear(year + by)}>
            <Chip
              ref={moveFocusTo}
              testID="jump-year"
              aria-label={t('picker.otherYear', { year })}
              text={String(year)}
              icon="chevron-down"
              colors={{ fill: palette.accentTint, ink: palette.text }}
              onPress={() => setStep('decade')}
            />
          </YearStepper>
          <JumpGrid
            values={monthsOfYear(year)}
            current={shownMonth}
            columns={4}
            testIdOf={(month) => `jump-month-${twoDigits((month % 12) + 1)}`}
            textOf={dates.shortMonth}
            labelOf={dates.monthAndYear}
            onChoose={onMonth}
          />
        </>
      )}
      {step === 'decade' && (
        <JumpGrid
          values={DECADES}
          current={decade}
          focused={decade}
          columns={6}
          testIdOf={(value) => `jump-decade-${value}`}
          textOf={(value) => t('picker.decade', { year: value })}
          onChoose={(value) => handleChoose(value, 'year')}
        />
      )}
      {step === 'year' && (
        <JumpGrid
          values={sequence(decade, Math.min(decade + 9, LAST_YEAR))}
          current={yearOfMonth(shownMonth)}
          focused={decade}
          columns={4}
          testIdOf={(value) => `jump-year-${value}`}
          textOf={String}
          onChoose={(value) => handleChoose(value, 'month')}
        />
      )}
    </View>
  );
}
