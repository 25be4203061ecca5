import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { LULL_MS } from '@/lib/constants';

type PreparedProps = { isNeeded: boolean; children: () => ReactNode };

/** Builds its content before it is needed, and afresh after each use, giving way to any touch. */
export default function Prepared({ isNeeded, children }: PreparedProps): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isNeeded) return;
    const timer = setTimeout(() => startTransition(() => setIsReady(true)), LULL_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);

  if (isNeeded && isReady) setIsReady(false);
  return (isNeeded || isReady) && children();
}
