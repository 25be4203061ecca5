import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { plansAtom } from '@/atoms/plans';
import { useDeletePlan } from '@/hooks/plan/useDeletePlan';
import { useDisplay } from '@/hooks/useDisplay';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import { useRoutes } from '@/hooks/useRoutes';
import type { PlanOccurrence } from '@/lib/types';
import { fromIso, yearOf } from '@/utils/days';
import { countdown } from '@/utils/phrases';
import { dayCount } from '@/utils/ranges';
import { shownTitle } from '@/utils/titles';

import WideButton from '../buttons/WideButton';
import Sheet from '../sheets/Sheet';
import Typography from '../text/Typography';
import Group from '../views/Group';
import Row from '../views/Row';
import KindBadge from './KindBadge';

const BADGE_SIZE = 52;
const BUTTONS_HEIGHT = 72;

/** A title of one line over three rows. The sheet grows to whatever layout then finds. */
const USUAL_FACTS_HEIGHT = 224;

export default function DetailSheet({ occurrence }: { occurrence: PlanOccurrence }): ReactElement {
  const routes = useRoutes();
  const { dates, textScale, today, t } = useDisplay();
  const deletePlan = useDeletePlan();

  const plans = useAtomValue(plansAtom);

  const [factsHeight, setFactsHeight] = useState(USUAL_FACTS_HEIGHT);

  const { plan } = occurrence;
  const since = yearOf(fromIso(plan.startDate));

  // It has been deleted, or Undo has taken back the edit or the import that it came from.
  useLeaveWhen(!plans.some(({ id, updatedAt }) => id === plan.id && updatedAt === plan.updatedAt));

  return (
    <Sheet
      testID="plan-detail"
      closeTestID="back"
      title={t(`kind.${plan.kind}`)}
      contentHeight={factsHeight + BUTTONS_HEIGHT}
    >
      <ScrollView onContentSizeChange={(_, height) => setFactsHeight(height / textScale)}>
        <View className="flex-row items-center gap-3 pb-4 pt-1">
          <KindBadge kind={plan.kind} size={BADGE_SIZE} />
          {/* The box gives the text a width to break a long word at. */}
          <View className="flex-1">
            <Typography role="heading" variant="title">
              {shownTitle(plan.title)}
            </Typography>
          </View>
        </View>
        <Group>
          <Row text={dates.range(occurrence, { weekdays: true })} />
          <Row
            text={t('days', { count: dayCount(occurrence) })}
            value={countdown(t, occurrence, today)}
          />
          <Row text={plan.repeatsYearly ? t('plan.since', { year: since }) : t('plan.once')} />
          {plan.leavesDaysFree && <Row text={t('plan.leavesFree')} />}
        </Group>
      </ScrollView>
      <View className="flex-row gap-2 pb-4 pt-2">
        <WideButton
          testID="detail-delete"
          look="danger"
          text={t('plan.delete')}
          onPress={() => deletePlan(plan)}
        />
        <WideButton
          testID="detail-edit"
          look="primary"
          text={t('plan.edit')}
          onPress={() => routes.replace('PlanEditor', { opened: occurrence })}
        />
      </View>
    </Sheet>
  );
}
