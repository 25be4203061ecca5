import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { HEADING_HEIGHT } from '@/utils/month/dayListLayout';

import Typography from '../text/Typography';

type MonthHeadingProps = { name: string; freeDays: number | null };

const MAX_SCALE = 1.3;

function MonthHeading({ name, freeDays }: MonthHeadingProps): ReactElement {
  const { palette, t } = useDisplay();

  return (
    <View
      testID={`heading-${name}`}
      accessible
      role="heading"
      className="flex-row items-center justify-between px-0.5 pt-1"
      style={{ height: HEADING_HEIGHT, backgroundColor: palette.page }}
    >
      <Typography variant="heading" maxScale={MAX_SCALE}>
        {name}
      </Typography>
      {freeDays !== null && (
        <Typography variant="control" color="second" maxScale={MAX_SCALE}>
          {t('free.inMonth', { count: freeDays })}
        </Typography>
      )}
    </View>
  );
}

export default memo(MonthHeading);
