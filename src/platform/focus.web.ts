import type { TextInput } from 'react-native';

import type { ArrowListener } from './focus';

const DAYS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7
};

// A sheet that is still sliding in must not make the page scroll to it.
const IN_PLACE = { preventScroll: true };

export function focusInput(input: TextInput): void {
  (input as unknown as HTMLElement).focus(IN_PLACE);
}

export function focusByTestId(testID: string): void {
  document.querySelector<HTMLElement>(`[data-testid="${testID}"]`)?.focus(IN_PLACE);
}

export const listenForArrows: ArrowListener = (view, onStep) => {
  const area = view as unknown as HTMLElement;
  function handleKey(event: KeyboardEvent): void {
    if (!(event.key in DAYS_BY_KEY)) return;
    event.preventDefault();
    onStep(DAYS_BY_KEY[event.key], (event.target as HTMLElement).dataset.testid ?? '');
  }
  area.addEventListener('keydown', handleKey);
  return () => area.removeEventListener('keydown', handleKey);
};
