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

  /** On the row when it can be tapped, and otherwise on its value. */
  testID?: string;
  onPress?: () => void;
};

const ROW_CLASSES = 'min-h-[50px] flex-row items-center gap-3 py-2';

export default function Row({ text, hint, value, color, testID, onPress }: RowProps): ReactElement {
  const content = (
    <>
      <View className="shrink grow">
        <Typography variant="body" color={color ?? (onPress ? 'accent' : 'text')}>
          {text}
        </Typography>
        {hint && (
          <Typography variant="caption" color="second">
            {hint}
          </Typography>
        )}
      </View>
      {value && (
        <Typography
          testID={onPress ? undefined : testID}
          variant="strong"
          color="second"
          className="shrink text-right"
        >
          {value}
        </Typography>
      )}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable testID={testID} className={ROW_CLASSES} onPress={onPress}>
      {content}
    </Touchable>
  );
}
