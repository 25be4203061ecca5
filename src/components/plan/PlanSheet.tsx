import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Question } from '@/atoms/messages';
import { usePlanForm } from '@/hooks/plan/usePlanForm';
import { useDisplay } from '@/hooks/useDisplay';
import { useEntitlement } from '@/hooks/useEntitlement';
import { COLUMN_WIDTH, MARGIN } from '@/lib/constants';
import type { Routes } from '@/lib/routes';
import { CAN_FOCUS_ON_MOUNT } from '@/platform/focus';
import { useScreenSize } from '@/platform/screenSize';
import { mayAddPlan } from '@/utils/entitlement';

import RoundButton from '../buttons/RoundButton';
import Sheet from '../sheets/Sheet';
import DatesField from './DatesField';
import FormFooter from './FormFooter';
import HeaderNote from './HeaderNote';
import KindField from './KindField';
import TitleField from './TitleField';

/** On a tablet, the sheet stops here. */
const TALLEST_CONTENT = 860;

/** On a lower screen than this, the form tightens to leave more weeks in sight. */
const SHORT_SCREEN = 740;

/** It starts afresh when `params` changes, which is when it is opened after waiting. */
export default function PlanSheet({ params }: { params: Routes['PlanEditor'] }): ReactElement {
  const { opened, range } = params;
  const screen = useScreenSize();
  const insets = useSafeAreaInsets();
  const { textScale, t } = useDisplay();
  const form = usePlanForm(params);
  const entitlement = useEntitlement();

  const [canFocus, setCanFocus] = useState(CAN_FOCUS_ON_MOUNT);

  const { control } = form;
  const isShort = screen.height - insets.top - insets.bottom < SHORT_SCREEN;
  const startsWithTitle = range !== undefined;
  const isLocked = !opened && !mayAddPlan(form.countBefore, entitlement);
  const limit = entitlement.status === 'expired' ? 'plan.subscriptionEnded' : 'plan.limitAhead';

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
      title={t(opened ? 'plan.editing' : 'plan.new')}
      subtitle={<HeaderNote control={control} notice={isLocked ? t(limit) : undefined} />}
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
      isWaiting={params.isWaiting}
      leavesFocus={startsWithTitle}
      questionBeforeLeaving={questionBeforeLeaving}
      onRisen={() => setCanFocus(true)}
    >
      <TitleField
        control={control}
        isShort={isShort}
        takesFocus={startsWithTitle && canFocus}
        onDone={form.handleDone}
      />
      <KindField control={control} isOneRow={isShort || textScale > 1.15} />
      <DatesField
        control={control}
        initialRange={form.initial.range}
        openingMonth={form.openingMonth}
        isEditing={opened !== undefined}
        planId={form.planId}
        width={Math.min(screen.width, COLUMN_WIDTH) - MARGIN * 2}
        isShort={isShort}
        onChange={form.handleRange}
      />
      <FormFooter
        control={control}
        onDone={form.handleDone}
        onDelete={opened && form.handleDelete}
      />
    </Sheet>
  );
}
