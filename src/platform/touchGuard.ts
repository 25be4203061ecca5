import type { View } from 'react-native';

export type TouchGuard = (area: View, isDragging: () => boolean) => (() => void) | undefined;

/** On a phone, gesture-handler itself cancels the scroll and the press that a drag replaces. */
export const guardTouches: TouchGuard = () => undefined;
