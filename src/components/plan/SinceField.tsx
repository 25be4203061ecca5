import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useDraftFault } from '@/hooks/plan/useDraftFault';
import type { DraftControl } from '@/hooks/plan/usePlanForm';
import { useDisplay } from '@/hooks/useDisplay';
import { firstYearOf } from '@/utils/draft';

import TextField from '../text/TextField';
import Typography from '../text/Typography';
import FaultText from './FaultText';

type SinceFieldProps = { control: DraftControl; onDone: () => void };

/** A yearly plan's first year. Its fault floats above it, over the calendar's last row. */
export default function SinceField({ control, onDone }: SinceFieldProps): ReactElement {
  const { field } = useController({ control, name: 'since' });
  const range = useWatch({ control, name: 'range' });
  const fault = useDraftFault(control, 'since');
  const { palette, today, t } = useDisplay();

  return (
    <>
      <Typography aria-hidden variant="compact" color="second" maxScale={1}>
        {t('plan.sinceLabel')}
      </Typography>
      <TextField
        testID="since-year"
        aria-label={t('plan.firstYear')}
        isWrong={fault !== undefined}
        inputMode="numeric"
        selectTextOnFocus
        maxScale={1.1}
        value={field.value ?? String(firstYearOf({ since: null, range }, today))}
        className="h-11 w-[62px] px-0 text-center"
        onChangeText={field.onChange}
        onSubmitEditing={onDone}
      />
      {fault && (
        <View
          className="absolute bottom-12 right-0 max-w-full rounded-group border px-3 py-2"
          style={{ backgroundColor: palette.group, borderColor: palette.danger }}
        >
          <FaultText>{fault}</FaultText>
        </View>
      )}
    </>
  );
}
