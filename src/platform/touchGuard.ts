import type { TextStyle, View } from 'react-native';

export type TouchGuard = (area: View, isDragging: () => boolean) => (() => void) | undefined;

/** On a phone, gesture-handler itself cancels the scroll and the press that a drag replaces. */
export const guardTouches: TouchGuard = () => undefined;

/** For a handle, so that a touch which starts on it drags it and does not scroll the list. */
export const BLOCKS_SCROLL: TextStyle = {};
