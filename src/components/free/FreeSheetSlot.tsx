import type { ReactElement } from 'react';

import { useLull } from '@/hooks/useLull';

import { FreeSheet, type FreeSheetProps } from './FreeSheet';

/** Builds the sheet out of sight before it is needed, and afresh after each use. */
export default function FreeSheetSlot(props: FreeSheetProps): ReactElement | null {
  const isDue = useLull(!props.isShown);

  return props.isShown || isDue ? <FreeSheet {...props} /> : null;
}
