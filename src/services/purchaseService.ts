import { DAY_MS } from '@/lib/constants';
import type { Entitlement } from '@/lib/types';
import { accountPurchase, storeMode } from '@/storage/purchaseRecords';
import { entitlementAt, NO_PURCHASE } from '@/utils/entitlement';

import type { Product, PurchaseService } from './types';

const LIFETIME: Product = { id: 'unlock.lifetime', term: 'lifetime', price: '$14.99' };
const WEEKLY: Product = { id: 'unlock.weekly', term: 'weekly', price: '$0.99' };

function reachStore(): void {
  if (storeMode.load() === 'unreachable') throw new Error('Network request failed');
}

async function getProducts(): Promise<Product[]> {
  reachStore();
  return [LIFETIME, WEEKLY];
}

async function getEntitlement(): Promise<Entitlement> {
  reachStore();
  const now = Date.now();
  const recorded = accountPurchase.load() ?? NO_PURCHASE;
  const current = entitlementAt(recorded, now);

  // A real store has a clock of its own. This one can only remember what it has seen.
  if (current.status !== recorded.status) accountPurchase.save(current);
  return { ...current, lastVerifiedAt: now };
}

async function purchase(productId: string): Promise<Entitlement | 'cancelled'> {
  const owned = await getEntitlement();
  if (storeMode.load() === 'refuse') return 'cancelled';
  if (owned.status === 'lifetime') return owned;

  const now = Date.now();
  const bought: Entitlement =
    productId === LIFETIME.id
      ? { status: 'lifetime', productId, expiresAt: null, lastVerifiedAt: now }
      : { status: 'subscribed', productId, expiresAt: now + 7 * DAY_MS, lastVerifiedAt: now };
  if (!accountPurchase.save(bought)) throw new Error('The purchase was not recorded');
  return bought;
}

/** The local version: it stands for a store account, and no money moves. */
export const purchaseService: PurchaseService = {
  isLocal: true,
  getProducts,
  purchase,
  restore: getEntitlement,
  getEntitlement
};
