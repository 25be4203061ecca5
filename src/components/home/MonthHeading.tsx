import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

import Typography from '../text/Typography';

type MonthHeadingProps = { name: string; testID: string; freeDays: number | null; height: number };

function MonthHeading({ name, testID, freeDays, height }: MonthHeadingProps): ReactElement {
  const { palette, t } = useDisplay();

  return (
    <View
      testID={testID}
      className="flex-row items-center justify-between px-0.5 pt-1"
      style={{ height, backgroundColor: palette.page }}
    >
      <Typography role="heading" variant="heading">
        {name}
      </Typography>
      {freeDays !== null && (
        <Typography variant="control" color="second">
          {t('free.inMonth', { count: freeDays })}
        </Typography>
      )}
    </View>
  );
}

export default memo(MonthHeading);
