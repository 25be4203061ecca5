import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

/** The style keys that mean the same to React Native and to CSS. */
export type TileStyle = Pick<
  TextStyle,
  | 'left'
  | 'top'
  | 'width'
  | 'height'
  | 'paddingBottom'
  | 'zIndex'
  | 'overflow'
  | 'borderWidth'
  | 'borderTopWidth'
  | 'borderBottomWidth'
  | 'borderRadius'
  | 'borderTopLeftRadius'
  | 'borderTopRightRadius'
  | 'borderBottomLeftRadius'
  | 'borderBottomRightRadius'
  | 'fontFamily'
  | 'fontSize'
  | 'lineHeight'
  | 'textAlign'
> & { color?: string; backgroundColor?: string; borderColor?: string; transform?: string };

/** For a tile with many children: a browser then reuses its painting while others change. */
export const PAINTED_APART: TileStyle = { zIndex: 0 };

export type TileProps = {
  style: TileStyle;
  testID?: string;

  /** What a screen reader says. Text without it is skipped. */
  label?: string;
  onPress?: () => void;
  children?: ReactNode;
};

export type TileTextProps = TileProps & {
  /** The text is cut with an ellipsis after this many lines. */
  lines?: number;
  isSelected?: boolean;

  /** In a browser, whether Tab passes it by. */
  skipsTab?: boolean;

  /** In a browser, whether a touch that starts on it is kept from scrolling. */
  blocksScroll?: boolean;
};

export type TileSpanProps = { style: TileStyle; children: string };
