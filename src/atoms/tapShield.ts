import { atom } from 'jotai';

import type { Point } from '@/lib/types';

/** How far from the first tap of a double tap the second can land. */
export const SHIELD_REACH = 28;

/** Where a tap has just opened or closed something. */
export const tapShieldAtom = atom<Point | null>(null);

/** Raises the shield at a tap. Returns false for a second tap that came before it was drawn. */
export const admitTapAtom = atom(null, (get, set, { x, y }: Point): boolean => {
  const shield = get(tapShieldAtom);
  if (shield && Math.hypot(x - shield.x, y - shield.y) < SHIELD_REACH) return false;
  set(tapShieldAtom, { x, y });
  return true;
});
