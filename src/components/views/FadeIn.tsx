import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

export default function FadeIn(props: ViewProps): ReactElement {
  return (
    <MotiView
      from={{ opacity: 0 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 160 }}
      {...props}
    />
  );
}
