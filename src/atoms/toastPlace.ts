import { atom } from 'jotai';

/** How many screens have a place of their own for the toast. With none, it floats over Home. */
export const toastSlotsAtom = atom(0);

/** The heights of what stands at the foot of Home, each from the bottom of the screen. */
export const footHeightsAtom = atom<{ height: number }[]>([]);

export const footHeightAtom = atom((get) =>
  Math.max(0, ...get(footHeightsAtom).map(({ height }) => height))
);
