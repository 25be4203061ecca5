import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { FONTS, type Palette } from '@/lib/theme';
import { sequence } from '@/utils/numbers';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';

export type DayTone = 'handle' | 'past' | 'today' | 'weekend' | 'usual';

export type WeekStyles = Record<DayTone | 'day', TextStyle> & {
  row: ViewStyle;
  columns: Record<number, TextStyle>;
};

/** What all weeks and days share is made once, so that React can tell at a glance it is unchanged. */
export function createWeekStyles(metrics: PickerMetrics, palette: Palette): WeekStyles {
  const { width, cellWidth, rowHeight, bandTop, bandHeight, fontSize } = metrics;
  const lineHeight = bandHeight + bandTop * 2;
  const columns = sequence(0, 6).map((column) => [column, { left: column * cellWidth }]);

  return {
    columns: StyleSheet.create(Object.fromEntries(columns)),
    ...StyleSheet.create({
      row: {
        width,
        height: rowHeight,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: palette.hairline
      },
      day: {
        width: cellWidth,
        height: rowHeight,
        paddingBottom: rowHeight - lineHeight,
        fontFamily: FONTS.bold,
        fontSize,
        lineHeight,
        textAlign: 'center'
      },
      handle: { color: palette.onAccent },
      past: { color: palette.past, fontFamily: FONTS.medium },
      today: { color: palette.accent },
      weekend: { color: palette.second },
      usual: { color: palette.text }
    })
  };
}
