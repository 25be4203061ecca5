import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { useGuardedPress } from '@/hooks/useGuardedPress';

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  ref?: Ref<View>;

  /** For a control that stays where it is, such as an arrow, on which every quick tap counts. */
  repeats?: boolean;
  onPress: () => void;
};

/** Anything that can be tapped: a button to a screen reader, dimmed while it is pressed. */
export default function Touchable(props: TouchableProps): ReactElement {
  const { className = '', repeats, onPress, ...rest } = props;
  const handleGuardedPress = useGuardedPress(onPress);

  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={repeats ? () => onPress() : handleGuardedPress}
      {...rest}
    />
  );
}
