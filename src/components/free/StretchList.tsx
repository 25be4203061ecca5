import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useCallback } from 'react';
import { ScrollView, View } from 'react-native';

import { freeFilterAtom, freeMatchesAtom } from '@/atoms/freeDays';
import { revealAtom, yearAtom } from '@/atoms/position';
import { settingsAtom, yearlyLeaveDayFreeAtom } from '@/atoms/settings';
import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';
import type { DayRange, Size } from '@/lib/types';
import { ALL_DAYS } from '@/utils/days';
import { requestedPart } from '@/utils/freeDays';
import { intersection } from '@/utils/ranges';

import SwitchRow from '../buttons/SwitchRow';
import Typography from '../text/Typography';
import StretchRow, { STRETCH_ROW_HEIGHT } from './StretchRow';

export default function StretchList({ width, height }: Size): ReactElement {
  const routes = useRoutes();
  const { t } = useDisplay();

  const year = useAtomValue(yearAtom);
  const filter = useAtomValue(freeFilterAtom);
  const matches = useAtomValue(freeMatchesAtom);
  const yearlyLeaveDayFree = useAtomValue(yearlyLeaveDayFreeAtom);
  const changeSettings = useSetAtom(settingsAtom);
  const handleReveal = useSetAtom(revealAtom);

  const handleAdd = useCallback(
    (match: DayRange): void => {
      const range = intersection(requestedPart(match, filter), ALL_DAYS) ?? undefined;
      routes.navigate('PlanEditor', { range });
    },
    [routes, filter]
  );

  return (
    // The key starts each new list at its top.
    <ScrollView key={`${year}-${filter}`} testID="free-list" style={{ height, flexGrow: 0 }}>
      <View className="flex-row items-center gap-4 px-4">
        <Typography
          testID="free-count"
          aria-live="polite"
          variant="control"
          color="free"
          maxScale={1.1}
        >
          {t(filter === 'weekends' ? 'free.weekendCount' : 'free.stretches', {
            count: matches.length
          })}
        </Typography>
        <SwitchRow
          testID="free-yearly-switch"
          text={t('free.yearlySwitch')}
          isOn={yearlyLeaveDayFree}
          onChange={(isOn) => changeSettings({ yearlyPlansLeaveDayFree: isOn })}
        />
      </View>
      {matches.length === 0 && (
        <Typography
          testID="free-no-match"
          variant="caption"
          color="second"
          maxScale={1.1}
          className="px-4"
        >
          {t('free.noMatch', { year })}
        </Typography>
      )}
      <View className="mx-4" style={{ height: matches.length * STRETCH_ROW_HEIGHT }}>
        {matches.map((match, index) => (
          <StretchRow
            key={index}
            stretch={match}
            top={index * STRETCH_ROW_HEIGHT}
            width={width - 32}
            onReveal={handleReveal}
            onAdd={handleAdd}
          />
        ))}
      </View>
    </ScrollView>
  );
}
