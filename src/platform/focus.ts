import { Platform, type Text, type TextInput, type View } from 'react-native';

/** Reports an arrow key as a number of days. */
export type ArrowListener = (
  area: View,
  onStep: (days: number) => void
) => (() => void) | undefined;

/** Android asks for the keyboard once, and gets none for a field that is not yet attached. */
export const CAN_FOCUS_ON_MOUNT = Platform.OS !== 'android';

export function focusInput(input: TextInput | null): void {
  input?.focus();
}

// A phone has no keyboard focus to move, and its screen reader keeps its own place.
export const moveFocusTo: (target: View | Text | null) => void = () => undefined;
export const keepTabWithin: (area: View) => (() => void) | undefined = () => undefined;
export const listenForArrows: ArrowListener = () => undefined;
