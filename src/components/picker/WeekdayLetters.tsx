import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { SATURDAY, weekdaysFrom } from '@/utils/days';

import Typography from '../text/Typography';

function WeekdayLetters(): ReactElement {
  const { dates, firstWeekday } = useDisplay();

  return (
    <View aria-hidden className="h-5 flex-row">
      {weekdaysFrom(firstWeekday, 7).map((weekday) => (
        <Typography
          key={weekday}
          testID="picker-weekday"
          variant="small"
          color={weekday >= SATURDAY ? 'past' : 'text'}
          maxScale={1.15}
          style={{ flex: 1, textAlign: 'center' }}
        >
          {dates.weekdayLetters[weekday]}
        </Typography>
      ))}
    </View>
  );
}

export default memo(WeekdayLetters);
