import { atom } from 'jotai';

/** A finger is on the screen. */
export const isTouchedAtom = atom(false);
