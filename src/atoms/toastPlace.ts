import { atom } from 'jotai';

/** How many screens have a place of their own for the toast. With none, it floats over Home. */
export const toastSlotsAtom = atom(0);

/** How far the free days' sheet reaches up from the bottom of the screen. */
export const footHeightAtom = atom(0);
