import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useDraftFault } from '@/hooks/plan/useDraftFault';
import type { DraftControl } from '@/hooks/plan/usePlanForm';
import { isYearlyKind } from '@/utils/occurrences';

import RangePicker, { type RangePickerProps } from '../picker/RangePicker';

type DatesFieldProps = Omit<RangePickerProps, 'isYearly' | 'since' | 'fault'> & {
  control: DraftControl;
};

/** The picker, with what it needs to know from the rest of the form. */
function DatesField({ control, ...picker }: DatesFieldProps): ReactElement {
  const [kind, since] = useWatch({ control, name: ['kind', 'since'] });
  const fault = useDraftFault(control, 'range');

  return <RangePicker isYearly={isYearlyKind(kind)} since={since} fault={fault} {...picker} />;
}

export default memo(DatesField);
