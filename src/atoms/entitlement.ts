import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { Entitlement } from '@/lib/types';
import { purchaseService } from '@/services/purchaseService';
import { cachedEntitlement } from '@/storage/purchaseRecords';
import {
  entitlementAt,
  isUnlocked,
  keepingExpiry,
  mayAddPlan,
  NO_PURCHASE
} from '@/utils/entitlement';

import { toastAtom } from './messages';
import { planCountAtom } from './plans';

export const entitlementAtom = atomWithLazy(() =>
  entitlementAt(cachedEntitlement.load() ?? NO_PURCHASE, Date.now())
);

export const mayAddPlanAtom = atom((get) => mayAddPlan(get(planCountAtom), get(entitlementAtom)));

/** What was paid for holds even when it cannot be cached, as the store has its own record. */
const keepEntitlementAtom = atom(null, (get, set, entitlement: Entitlement): void => {
  const current = keepingExpiry(entitlementAt(entitlement, Date.now()), get(entitlementAtom));
  cachedEntitlement.save(current);
  set(entitlementAtom, current);
});

/** Checks a cached purchase with the store. An unreachable store never takes it away. */
export const verifyEntitlementAtom = atom(null, async (get, set): Promise<void> => {
  if (get(entitlementAtom).status === 'free') return;
  const verified = await purchaseService.getEntitlement().catch(() => get(entitlementAtom));
  set(keepEntitlementAtom, verified);
});

/** A subscription can run out while the app is open. */
export const noticeExpiryAtom = atom(null, async (get, set): Promise<void> => {
  const entitlement = get(entitlementAtom);
  if (entitlementAt(entitlement, Date.now()) !== entitlement) await set(verifyEntitlementAtom);
});

export const purchaseAtom = atom(
  null,
  async (_, set, productId: string): Promise<'done' | 'unreachable'> => {
    try {
      const result = await purchaseService.purchase(productId);
      if (result === 'cancelled') return 'done';
      set(keepEntitlementAtom, result);
      const key =
        result.status === 'lifetime' ? 'purchase.boughtLifetime' : 'purchase.boughtWeekly';
      set(toastAtom, { key, staysTrue: true });
      return 'done';
    } catch {
      return 'unreachable';
    }
  }
);

/** Resolves with whether an active purchase came back. */
export const restoreAtom = atom(null, async (get, set): Promise<boolean> => {
  try {
    set(keepEntitlementAtom, await purchaseService.restore());
  } catch {
    set(toastAtom, { key: 'purchase.unavailable' });
    return false;
  }
  const isRestored = isUnlocked(get(entitlementAtom));
  if (isRestored) set(toastAtom, { key: 'purchase.restored', staysTrue: true });
  else set(toastAtom, { key: 'purchase.nothingToRestore' });
  return isRestored;
});
