import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { DraftControl } from '@/hooks/plan/usePlanForm';
import { useDisplay } from '@/hooks/useDisplay';
import { isYearlyKind } from '@/utils/occurrences';

import RoundButton from '../buttons/RoundButton';
import SwitchRow from '../buttons/SwitchRow';
import SinceField from './SinceField';

type FormFooterProps = { control: DraftControl; onDone: () => void; onDelete?: () => void };

/** One row for every kind, so that choosing a kind moves no day. */
function FormFooter({ control, onDone, onDelete }: FormFooterProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  const { field: leavesDaysFree } = useController({ control, name: 'leavesDaysFree' });
  const { t } = useDisplay();

  return (
    <View className="h-12 flex-row items-center gap-2">
      {onDelete && (
        <RoundButton
          testID="plan-delete"
          icon="trash-can-outline"
          look="danger"
          label={t('plan.delete')}
          onPress={onDelete}
        />
      )}
      {isYearlyKind(kind) ? (
        <>
          <SwitchRow key="repeats" testID="plan-repeats" text={t('plan.repeats')} isOn />
          <SinceField control={control} onDone={onDone} />
        </>
      ) : (
        <SwitchRow
          testID="leaves-free-switch"
          text={t('plan.leavesFree')}
          hint={t('plan.leavesFreeHint')}
          isOn={leavesDaysFree.value}
          onChange={leavesDaysFree.onChange}
        />
      )}
    </View>
  );
}

export default memo(FormFooter);
