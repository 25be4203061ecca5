import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

import Typography from '../text/Typography';
import Touchable from './Touchable';

type SegmentsProps<Value> = {
  /** Each choice's `testID` is this, a hyphen and its value. */
  name: string;
  values: readonly Value[];
  value: Value;
  maxScale?: number;
  textOf: (value: Value) => string;
  onChange: (value: Value) => void;
};

export default function Segments<Value extends string>(props: SegmentsProps<Value>): ReactElement {
  const { name, values, maxScale = 1.25, textOf, onChange } = props;
  const { palette } = useDisplay();

  return (
    <View role="radiogroup" className="h-11 flex-row px-0.5">
      <View
        className="absolute inset-x-0 inset-y-1 rounded-full"
        style={{ backgroundColor: palette.track }}
      />
      {values.map((value) => {
        const isChosen = value === props.value;
        return (
          <Touchable
            key={value}
            testID={`${name}-${value}`}
            repeats
            role="radio"
            aria-checked={isChosen}
            className="min-w-11 grow py-1.5"
            onPress={() => onChange(value)}
          >
            <View
              className="flex-1 items-center justify-center rounded-full px-1.5"
              style={{ backgroundColor: isChosen ? palette.thumb : 'transparent' }}
            >
              <Typography
                variant="control"
                color={isChosen ? 'text' : 'second'}
                maxScale={maxScale}
              >
                {textOf(value)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
