import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useDeletePlan } from '@/hooks/plan/useDeletePlan';
import { useDisplay } from '@/hooks/useDisplay';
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

export default function DetailSheet({ occurrence }: { occurrence: PlanOccurrence }): ReactElement {
  const routes = useRoutes();
  const { dates, today, t } = useDisplay();
  const deletePlan = useDeletePlan();

  const { plan } = occurrence;
  const since = yearOf(fromIso(plan.startDate));

  async function handleDelete(): Promise<void> {
    if (await deletePlan(plan)) routes.goBack();
  }

  return (
    <Sheet
      testID="plan-detail"
      closeTestID="back"
      title={t(`kind.${plan.kind}`)}
      contentHeight={plan.title.length > 36 ? 360 : 316}
    >
      <ScrollView>
        <View className="flex-row items-center gap-3 pb-4 pt-1">
          <KindBadge kind={plan.kind} size={52} />
          <Typography role="heading" variant="title" className="flex-1">
            {shownTitle(plan.title)}
          </Typography>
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
          onPress={handleDelete}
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
