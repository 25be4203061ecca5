import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { readDevice } from '@/platform/device';

export const deviceAtom = atomWithLazy(readDevice);

export const todayAtom = atom((get) => get(deviceAtom).today);
