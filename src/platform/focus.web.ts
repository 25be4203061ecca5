import type { Text, TextInput, View } from 'react-native';

import type { ArrowListener } from './focus';

const DAYS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7
};

// A sheet that is still sliding in must not make the page scroll to it.
const IN_PLACE = { preventScroll: true };

export const CAN_FOCUS_ON_MOUNT = true;

export function moveFocusTo(target: View | Text | TextInput | null): void {
  (target as unknown as HTMLElement | null)?.focus(IN_PLACE);
}

export const focusInput = moveFocusTo;

/** Makes Tab go round inside a sheet, and never to the screen behind it. */
export function keepTabWithin(view: View): () => void {
  const area = view as unknown as HTMLElement;
  function handleKey(event: KeyboardEvent): void {
    if (event.key !== 'Tab') return;
    const stops = [...area.querySelectorAll<HTMLElement>('button, input')].filter(
      (stop) => stop.tabIndex >= 0
    );
    if (event.shiftKey) stops.reverse();
    if (event.target !== stops.at(-1)) return;
    event.preventDefault();
    stops[0].focus();
  }
  area.addEventListener('keydown', handleKey, true);
  return () => area.removeEventListener('keydown', handleKey, true);
}

export const listenForArrows: ArrowListener = (view, onStep) => {
  const area = view as unknown as HTMLElement;
  function handleKey(event: KeyboardEvent): void {
    if (!(event.key in DAYS_BY_KEY)) return;
    event.preventDefault();
    onStep(DAYS_BY_KEY[event.key]);
  }
  area.addEventListener('keydown', handleKey);
  return () => area.removeEventListener('keydown', handleKey);
};
