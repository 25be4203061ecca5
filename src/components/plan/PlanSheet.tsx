import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mayAddPlanAtom } from '@/atoms/entitlement';
import type { Question } from '@/atoms/messages';
import { useDisplay } from '@/hooks/useDisplay';
import { usePlanForm } from '@/hooks/usePlanForm';
import { COLUMN_WIDTH } from '@/lib/constants';
import type { Routes } from '@/lib/routes';
import { useScreenSize } from '@/platform/screenSize';

import RoundButton from '../buttons/RoundButton';
import RangePicker from '../picker/RangePicker';
import Sheet from '../sheets/Sheet';
import FormError from './FormError';
import FormFooter from './FormFooter';
import KindField from './KindField';
import TitleField from './TitleField';

const TALLEST_CONTENT = 860;

/** On a lower screen than this, the form tightens to leave five weeks in sight. */
const SHORT_SCREEN = 740;

export default function PlanSheet(params: Routes['PlanEditor']): ReactElement {
  const { plan, range } = params;
  const screen = useScreenSize();
  const insets = useSafeAreaInsets();
  const { textScale, t } = useDisplay();
  const form = usePlanForm(params);

  const mayAddPlan = useAtomValue(mayAddPlanAtom);

  // Saving the fifth plan must not flash the notice as the sheet slides away.
  const [openedLocked] = useState(!plan && !mayAddPlan);

  const width = Math.min(screen.width, COLUMN_WIDTH) - 32;
  const height = screen.height - insets.top - insets.bottom;
  const isShort = height < SHORT_SCREEN;
  const isOneRow = isShort || textScale > 1.15;
  const startsWithTitle = range !== undefined;
  const abovePicker = isOneRow ? 170 : 235;

  function questionBeforeLeaving(): Question | null {
    if (!form.hasUnsavedChanges()) return null;
    return {
      title: t('plan.discardTitle'),
      body: t('plan.discardBody'),
      yes: t('plan.discard'),
      no: t('plan.keepEditing')
    };
  }

  return (
    <Sheet
      testID="plan-sheet"
      closeTestID="plan-close"
      title={t(plan ? 'plan.editing' : 'plan.new')}
      subtitle={openedLocked && !mayAddPlan ? t('plan.limitAhead') : undefined}
      action={
        <RoundButton
          testID="plan-save"
          icon="check"
          look="primary"
          label={t('plan.save')}
          onPress={form.handleSave}
        />
      }
      contentHeight={TALLEST_CONTENT}
      takesFocus={!startsWithTitle}
      questionBeforeLeaving={questionBeforeLeaving}
    >
      <TitleField control={form.control} height={isShort ? 44 : 50} takesFocus={startsWithTitle} />
      <FormError control={form.control} />
      <KindField control={form.control} width={width} isOneRow={isOneRow} />
      <RangePicker
        initialRange={form.initial.range}
        planId={form.planId}
        width={width}
        maxHeight={Math.min(height - abovePicker, TALLEST_CONTENT)}
        isShort={isShort}
        onChange={form.handleRange}
      />
      <FormFooter control={form.control} onDelete={plan && form.handleDelete} />
    </Sheet>
  );
}
