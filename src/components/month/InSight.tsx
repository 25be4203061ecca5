import type { ReactNode } from 'react';

import { TOUCH_SIZE } from '@/lib/constants';
import { Sticky } from '@/platform/sticky';

/** Where a month's rows begin in the Day list, and how much of the list its heading covers. */
export type ListPlace = { top: number; headingHeight: number };

type InSightProps = {
  place?: ListPlace;

  /** The parent's top within the month, and its height. */
  parent: { top: number; height: number };
  height: number;
  children: ReactNode;
};

// Three days. A box this short leaves the screen soon after its label, and following has a cost.
const SHORT_BOX = TOUCH_SIZE * 3;

/** In the Day list, keeps a label in sight for as long as the box that it labels is. */
export default function InSight({ place, parent, height, children }: InSightProps): ReactNode {
  const travel = parent.height - height;

  // With no travel, iOS would divide by zero.
  if (!place || parent.height <= SHORT_BOX || travel < 1) return children;
  const inset = place.headingHeight;
  return (
    <Sticky from={place.top + parent.top - inset} inset={inset} travel={travel} height={height}>
      {children}
    </Sticky>
  );
}
