import { z } from 'zod/mini';

import type { Entitlement } from '@/lib/types';
import { accountStore, appStore } from '@/platform/keyValue';
import type { RatingHistory } from '@/utils/rating';

import { storedRecord } from './records';

export const STORE_MODES = ['normal', 'unreachable', 'refuse'] as const;

const entitlementSchema = z.object({
  status: z.enum(['free', 'lifetime', 'subscribed', 'expired']),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.number()),
  lastVerifiedAt: z.number()
});

const ratingSchema = z.object({ savedPlans: z.number(), lastAskedAt: z.nullable(z.number()) });

export const cachedEntitlement = storedRecord<Entitlement>(
  appStore,
  'entitlement',
  entitlementSchema
);
export const ratingHistory = storedRecord<RatingHistory>(appStore, 'rating', ratingSchema);

// What the local services keep in place of an app store.
export const accountPurchase = storedRecord<Entitlement>(
  accountStore,
  'purchase',
  entitlementSchema
);
export const storeMode = storedRecord(accountStore, 'mode', z.enum(STORE_MODES));
export const ratingRequests = storedRecord(accountStore, 'ratingRequests', z.number());
