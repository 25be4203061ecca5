import { atom } from 'jotai';

import type { DayRange, Point } from '@/lib/types';

// Only the selection and its label read these, so a drag redraws nothing else.
export const draggedDaysAtom = atom<DayRange | null>(null);
export const fingerAtom = atom<Point>({ x: 0, y: 0 });
