import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

/** Rows in a rounded box, with a hairline between them. */
export default function Group({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useDisplay();

  const divider = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.hairline };

  return (
    <View className="rounded-group px-4" style={{ backgroundColor: palette.group }}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 ? divider : undefined}>
          {row}
        </View>
      ))}
    </View>
  );
}
