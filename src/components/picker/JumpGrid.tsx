import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

type JumpGridProps = {
  values: number[];
  current: number;
  columns: number;
  testIdOf: (value: number) => string;
  textOf: (value: number) => string;
  labelOf?: (value: number) => string;
  onChoose: (value: number) => void;
};

/** One step of the jump panel. Everything in it is in sight without scrolling. */
export default function JumpGrid(props: JumpGridProps): ReactElement {
  const { values, current, columns, testIdOf, textOf, labelOf, onChoose } = props;
  const { palette } = useDisplay();

  return (
    <View className="w-full flex-row flex-wrap px-2">
      {values.map((value) => (
        <Touchable
          key={value}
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
            variant="strong"
            color={value === current ? 'onAccent' : 'text'}
            maxScale={1.2}
          >
            {textOf(value)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
