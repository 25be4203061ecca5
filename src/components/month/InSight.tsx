import type { ReactNode } from 'react';

import { Sticky } from '@/platform/sticky';
import { HEADING_HEIGHT } from '@/utils/month/dayListLayout';

type InSightProps = {
  /** Where the month's rows begin in the Day list. Elsewhere nothing scrolls. */
  listTop?: number;

  /** The parent's top within the month, and its height. */
  parent: { top: number; height: number };
  height: number;
  children: ReactNode;
};

/** In the Day list, keeps a label in sight for as long as the box that it labels is. */
export default function InSight({ listTop, parent, height, children }: InSightProps): ReactNode {
  const travel = parent.height - height;

  // With no travel, iOS would divide by zero.
  if (listTop === undefined || travel < 1) return children;
  const from = listTop + parent.top - HEADING_HEIGHT;
  return (
    <Sticky from={from} inset={HEADING_HEIGHT} travel={travel} height={height}>
      {children}
    </Sticky>
  );
}
