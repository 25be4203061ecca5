import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DraftControl } from '@/hooks/usePlanForm';
import { isYearlyKind } from '@/utils/occurrences';

import SwitchRow from '../buttons/SwitchRow';
import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

type FormFooterProps = { control: DraftControl; onDelete?: () => void };

/** The yearly switch stands below the calendar, so that choosing a kind moves no day. */
export default function FormFooter({ control, onDelete }: FormFooterProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  const { t } = useDisplay();

  return (
    <View className="min-h-2 flex-row items-center gap-6 px-3">
      {onDelete && (
        <Touchable testID="plan-delete" className="h-11 justify-center" onPress={onDelete}>
          <Typography variant="strong" color="danger" maxScale={1.2}>
            {t('plan.delete')}
          </Typography>
        </Touchable>
      )}
      {isYearlyKind(kind) && <SwitchRow testID="plan-repeats" text={t('plan.repeats')} isOn />}
    </View>
  );
}
