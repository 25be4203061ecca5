import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { freeFilterAtom } from '@/atoms/freeDays';
import { settingsAtom, yearlyLeaveDayFreeAtom } from '@/atoms/settings';
import { useDisplay } from '@/hooks/useDisplay';

import SwitchRow from '../buttons/SwitchRow';
import Typography from '../text/Typography';

/** How many matches there are, and the switch that changes what counts as free. */
export default function FreeSummary({ count }: { count: number }): ReactElement {
  const { palette, t } = useDisplay();

  const filter = useAtomValue(freeFilterAtom);
  const yearlyLeaveDayFree = useAtomValue(yearlyLeaveDayFreeAtom);
  const changeSettings = useSetAtom(settingsAtom);

  return (
    <View
      className="flex-row items-center gap-4 border-t px-4"
      style={{ borderColor: palette.hairline }}
    >
      <Typography
        testID="free-count"
        aria-live="polite"
        variant="control"
        color="free"
        maxScale={1.1}
      >
        {t(filter === 'weekends' ? 'free.weekendCount' : 'free.stretches', { count })}
      </Typography>
      <SwitchRow
        testID="free-yearly-switch"
        text={t('free.yearlySwitch')}
        isOn={yearlyLeaveDayFree}
        onChange={(isOn) => changeSettings({ yearlyPlansLeaveDayFree: isOn })}
      />
    </View>
  );
}
