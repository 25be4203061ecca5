import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme';

import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

type RowProps = {
  text: string;
  hint?: string;
  value?: string;
  color?: ColorName;

  /** On the value of a row that cannot be tapped, and otherwise on the row. */
  testID?: string;
  onPress?: () => void;
};

// A value with no room beside its text goes under it, so that neither is squeezed.
const ROW_CLASSES = 'min-h-[50px] justify-center py-2';
const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

export default function Row({ text, hint, value, color, testID, onPress }: RowProps): ReactElement {
  const isIdOnValue = !onPress && value !== undefined;

  const content = (
    <>
      <View className={LINE_CLASSES}>
        <Typography
          variant="body"
          color={color ?? (onPress ? 'accent' : 'text')}
          className="max-w-full"
        >
          {text}
        </Typography>
        {value && (
          <Typography
            testID={isIdOnValue ? testID : undefined}
            variant="strong"
            color="second"
            className="max-w-full"
          >
            {value}
          </Typography>
        )}
      </View>
      {hint && (
        <Typography variant="caption" color="second">
          {hint}
        </Typography>
      )}
    </>
  );

  if (onPress) {
    return (
      <Touchable testID={testID} className={ROW_CLASSES} onPress={onPress}>
        {content}
      </Touchable>
    );
  }
  return (
    <View testID={isIdOnValue ? undefined : testID} className={ROW_CLASSES}>
      {content}
    </View>
  );
}
