import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { Month } from '@/lib/types';

import RoundButton from '../buttons/RoundButton';
import Touchable from '../buttons/Touchable';
import Glyph from '../text/Glyph';
import Typography from '../text/Typography';

type MonthBarProps = {
  buttonRef: Ref<View>;
  month: Month;
  isJumping: boolean;
  onToggleJump: () => void;
  onMonth: (month: Month) => void;
};

function MonthBar(props: MonthBarProps): ReactElement {
  const { buttonRef, month, isJumping, onToggleJump, onMonth } = props;
  const { palette, dates, t } = useDisplay();

  const name = dates.monthAndYear(month);

  return (
    <View className="flex-row border-t" style={{ borderColor: palette.hairline }}>
      <Touchable
        ref={buttonRef}
        testID="picker-jump"
        aria-label={t('picker.jump', { month: name })}
        aria-expanded={isJumping}
        className="h-11 flex-1 flex-row items-center gap-1 px-3"
        onPress={onToggleJump}
      >
        <Typography variant="heading" maxScale={1.05}>
          {name}
        </Typography>
        <Glyph name={isJumping ? 'chevron-up' : 'chevron-down'} size={22} color={palette.accent} />
      </Touchable>
      {!isJumping && (
        <>
          <RoundButton
            testID="picker-prev"
            icon="chevron-left"
            look="bare"
            repeats
            label={t('picker.previousMonth')}
            onPress={() => onMonth(month - 1)}
          />
          <RoundButton
            testID="picker-next"
            icon="chevron-right"
            look="bare"
            repeats
            label={t('picker.nextMonth')}
            onPress={() => onMonth(month + 1)}
          />
        </>
      )}
    </View>
  );
}

export default memo(MonthBar);
