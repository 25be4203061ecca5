import { FREE_PLANS } from '@/lib/constants';
import type { Entitlement } from '@/lib/types';

export const NO_PURCHASE: Entitlement = {
  status: 'free',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: 0
};

/** The entitlement as it stands at `now`: a subscription past its end has expired. */
export function entitlementAt(entitlement: Entitlement, now: number): Entitlement {
  const hasLapsed = entitlement.status === 'subscribed' && (entitlement.expiresAt ?? 0) <= now;
  return hasLapsed ? { ...entitlement, status: 'expired' } : entitlement;
}

/** A week that has been seen to end stays ended when the clock is set back. A renewal ends later. */
export function keepingExpiry(entitlement: Entitlement, known: Entitlement): Entitlement {
  const isSameWeek =
    entitlement.status === 'subscribed' && entitlement.expiresAt === known.expiresAt;
  return isSameWeek && known.status === 'expired'
    ? { ...entitlement, status: 'expired' }
    : entitlement;
}

export function isUnlocked({ status }: Entitlement): boolean {
  return status === 'lifetime' || status === 'subscribed';
}

export function mayAddPlan(planCount: number, entitlement: Entitlement): boolean {
  return planCount < FREE_PLANS || isUnlocked(entitlement);
}
