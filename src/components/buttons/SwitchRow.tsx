import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useEasedValue } from '@/hooks/useEasedValue';

import Glyph from '../text/Glyph';
import Typography from '../text/Typography';
import Touchable from './Touchable';

type SwitchRowProps = {
  text: string;
  hint?: string;
  testID: string;
  isOn: boolean;

  /** Without it the switch is locked. */
  onChange?: (isOn: boolean) => void;
};

const KNOB = { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' } as const;

/** A switch that takes a tap on its label too. */
export default function SwitchRow(props: SwitchRowProps): ReactElement {
  const { text, hint, testID, isOn, onChange } = props;
  const { palette } = useDisplay();
  const translateX = useEasedValue(isOn ? 18 : 0);

  return (
    <Touchable
      testID={testID}
      repeats
      role="switch"
      aria-checked={isOn}
      disabled={!onChange}
      className="min-h-11 flex-1 flex-row items-center gap-2"
      onPress={() => onChange?.(!isOn)}
    >
      <View className="flex-1 pl-1">
        <Typography variant="compact" color="second" maxScale={1}>
          {text}
        </Typography>
        {hint && (
          <Typography variant="fine" color="second" maxScale={1} numberOfLines={1}>
            {hint}
          </Typography>
        )}
      </View>
      <View
        className="w-11 rounded-full p-0.5"
        style={{ backgroundColor: isOn ? palette.accent : palette.past }}
      >
        <Animated.View
          style={[
            KNOB,
            { borderRadius: 11, backgroundColor: palette.group, transform: [{ translateX }] }
          ]}
        >
          {!onChange && <Glyph name="lock" size={12} color={palette.second} />}
        </Animated.View>
      </View>
    </Touchable>
  );
}
