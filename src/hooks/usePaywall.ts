import { useStore } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';

import { purchaseAtom, restoreAtom } from '@/atoms/entitlement';
import { purchaseService } from '@/services/purchaseService';
import type { Product } from '@/services/types';

import { useRoutes } from './useRoutes';
import { useSingleRun } from './useSingleRun';

type Paywall = {
  offer: Product[] | 'loading' | 'unreachable';
  handleRetry: () => void;
  handleBuy: (product: Product) => void;
  handleRestore: () => void;
};

export function usePaywall(): Paywall {
  const routes = useRoutes();
  const store = useStore();
  const runOnce = useSingleRun();
  const isFinished = useRef(false);

  const [offer, setOffer] = useState<Paywall['offer']>('loading');

  const fetchOffer = useCallback(
    () => purchaseService.getProducts().then(setOffer, () => setOffer('unreachable')),
    []
  );

  useEffect(() => void fetchOffer(), [fetchOffer]);

  // A store can answer after the Paywall was closed.
  function finish(): void {
    isFinished.current = true;
    if (routes.isFocused()) routes.goBack();
  }

  async function buy(product: Product): Promise<void> {
    if ((await store.set(purchaseAtom, product.id)) === 'unreachable') setOffer('unreachable');
    else finish();
  }

  async function restore(): Promise<void> {
    if (await store.set(restoreAtom)) finish();
  }

  // A key or a screen reader can still press a button while the sheet slides away.
  function run(task: () => Promise<void>): void {
    if (!isFinished.current) runOnce(task);
  }

  return {
    offer,
    handleRetry: () => run(fetchOffer),
    handleBuy: (product) => run(() => buy(product)),
    handleRestore: () => run(restore)
  };
}
