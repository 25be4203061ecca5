import type { TextInput, View } from 'react-native';

/** Reports an arrow key as a number of days, with the `testID` of what has the focus. */
export type ArrowListener = (
  area: View,
  onStep: (days: number, testID: string) => void
) => (() => void) | undefined;

export function focusInput(input: TextInput): void {
  input.focus();
}

// A phone has no keyboard focus to move, and its screen reader keeps its own place.
export const focusByTestId: (testID: string) => void = () => undefined;
export const keepTabWithin: (area: View) => (() => void) | undefined = () => undefined;
export const listenForArrows: ArrowListener = () => undefined;
