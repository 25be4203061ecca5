import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { moveFocusTo } from '@/platform/focus';

import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

type JumpGridProps = {
  values: number[];
  current: number;

  /** Takes the keyboard's focus, as the button that led here is gone. */
  focused?: number;
  columns: number;
  testIdOf: (value: number) => string;
  textOf: (value: number) => string;
  labelOf?: (value: number) => string;
  onChoose: (value: number) => void;
};

/** One step of the jump panel. Everything in it is in sight without scrolling. */
export default function JumpGrid(props: JumpGridProps): ReactElement {
  const { values, current, focused, columns, testIdOf, textOf, labelOf, onChoose } = props;
  const { palette } = useDisplay();

  return (
    <View className="w-full flex-row flex-wrap px-2">
      {values.map((value) => (
        <Touchable
          key={value}
          ref={value === focused ? moveFocusTo : undefined}
          testID={testIdOf(value)}
          aria-label={labelOf?.(value)}
          className="h-11 items-center justify-center rounded-full"
          style={{
            width: `${Math.floor(1000 / columns) / 10}%`,
            backgroundColor: value === current ? palette.accent : 'transparent'
          }}
          onPress={() => onChoose(value)}
        >
          <Typography
            variant={columns > 4 ? 'compact' : 'strong'}
            color={value === current ? 'onAccent' : 'text'}
            maxScale={columns > 4 ? 1 : 1.2}
          >
            {textOf(value)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
