import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button to a screen reader, dimmed while it is pressed. */
export default function Touchable({ className = '', ...rest }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...rest} />;
}
