import { atom } from 'jotai';

import type { DayRange } from '@/lib/types';

/** The days under a drag. Only the selection and its label read it, so nothing else is redrawn. */
export const draggedDaysAtom = atom<{ range: DayRange; fingerY: number } | null>(null);

export const isDraggingAtom = atom((get) => get(draggedDaysAtom) !== null);
