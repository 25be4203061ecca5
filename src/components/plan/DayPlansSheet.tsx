import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { lookupAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import { useRoutes } from '@/hooks/useRoutes';
import type { Day, PlanOccurrence } from '@/lib/types';
import { yearOf } from '@/utils/days';
import { dayCount, singleDay } from '@/utils/ranges';
import { shownTitle } from '@/utils/titles';

import Touchable from '../buttons/Touchable';
import Sheet from '../sheets/Sheet';
import SheetSubtitle from '../sheets/SheetSubtitle';
import Typography from '../text/Typography';
import KindBadge from './KindBadge';

const ROW_HEIGHT = 58;

/** All of one day's plans, those behind its "+n" included. */
export default function DayPlansSheet({ day }: { day: Day }): ReactElement {
  const routes = useRoutes();
  const { palette, dates, t } = useDisplay();

  const occurrences = useAtomValue(lookupAtom)(singleDay(day));

  useLeaveWhen(occurrences.length === 0);

  function renderRow({ item }: { item: PlanOccurrence }): ReactElement {
    return (
      <Touchable
        testID={`day-plan-${item.plan.id}`}
        className="flex-row items-center gap-3 border-t py-2"
        style={{ minHeight: ROW_HEIGHT, borderColor: palette.hairline }}
        onPress={() => routes.navigate('PlanDetail', item)}
      >
        <KindBadge kind={item.plan.kind} size={36} />
        <View className="flex-1">
          <Typography variant="strong">{shownTitle(item.plan.title)}</Typography>
          <Typography variant="small" color="second">
            {dates.range(item, { impliedYear: yearOf(day) }).toUpperCase()}
          </Typography>
        </View>
        <Typography variant="caption" color="second">
          {t('days', { count: dayCount(item) })}
        </Typography>
      </Touchable>
    );
  }

  return (
    <Sheet
      testID="day-plans"
      closeTestID="back"
      title={dates.range(singleDay(day), { weekdays: true })}
      subtitle={<SheetSubtitle>{t('plans', { count: occurrences.length })}</SheetSubtitle>}
      contentHeight={occurrences.length * ROW_HEIGHT + 16}
    >
      <FlatList data={occurrences} initialNumToRender={16} renderItem={renderRow} />
    </Sheet>
  );
}
