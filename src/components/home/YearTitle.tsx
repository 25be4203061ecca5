import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { stepYearAtom, yearAtom } from '@/atoms/position';

import YearStepper from '../buttons/YearStepper';
import Typography from '../text/Typography';

export default function YearTitle({ maxScale }: { maxScale: number }): ReactElement {
  const year = useAtomValue(yearAtom);
  const handleStep = useSetAtom(stepYearAtom);

  return (
    <YearStepper name="year" year={year} onStep={handleStep}>
      <Typography
        testID="year-title"
        role="heading"
        aria-live="polite"
        variant="display"
        maxScale={maxScale}
      >
        {year}
      </Typography>
    </YearStepper>
  );
}
