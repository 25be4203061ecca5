import { useSetAtom } from 'jotai';
import { useRef, useState } from 'react';

import { stepQuarterAtom } from '@/atoms/position';

import { quarterExists } from './useQuarterPages';

type PageTurn = {
  /** The side at which the page is about to turn: -1, 1, or 0 for neither. */
  side: number;
  handlePush: (push: number, elapsedMs: number) => void;
};

const WAIT_MS = 700;

/** Turns Quarter's page under a drag that has stayed past its months for a while. */
export function usePageTurn(quarter: number): PageTurn {
  const stepQuarter = useSetAtom(stepQuarterAtom);

  const waitedMs = useRef(0);
  const [side, setSide] = useState(0);

  function handlePush(push: number, elapsedMs: number): void {
    const step = push !== 0 && quarterExists(quarter + Math.sign(push)) ? Math.sign(push) : 0;
    if (step !== side) setSide(step);
    waitedMs.current = step === 0 ? 0 : waitedMs.current + elapsedMs;
    if (waitedMs.current < WAIT_MS) return;

    // The next turn takes longer, which leaves time to see this one.
    waitedMs.current = -WAIT_MS / 2;
    stepQuarter(step);
  }

  return { side, handlePush };
}
