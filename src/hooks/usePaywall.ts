import { useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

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

  const [offer, setOffer] = useState<Paywall['offer']>('loading');

  const fetchOffer = useCallback((): void => {
    purchaseService.getProducts().then(setOffer, () => setOffer('unreachable'));
  }, []);

  useEffect(fetchOffer, [fetchOffer]);

  // A store can answer after the Paywall was closed.
  function returnToDraft(): void {
    if (routes.isFocused()) routes.goBack();
  }

  async function buy(product: Product): Promise<void> {
    if ((await store.set(purchaseAtom, product.id)) === 'unreachable') setOffer('unreachable');
    else returnToDraft();
  }

  async function restore(): Promise<void> {
    if (await store.set(restoreAtom)) returnToDraft();
  }

  return {
    offer,
    handleRetry: fetchOffer,
    handleBuy: (product) => runOnce(() => buy(product)),
    handleRestore: () => runOnce(restore)
  };
}
