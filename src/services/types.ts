import type { Entitlement } from '@/lib/types';

export type Product = { id: string; term: 'lifetime' | 'weekly'; price: string };

/** The app store, as far as the app needs it. Each call rejects when the store is unreachable. */
export type PurchaseService = {
  /** True when no money moves, which the Paywall then says. */
  isLocal: boolean;
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<Entitlement | 'cancelled'>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};

export type RatingPrompt = { request: () => Promise<void> };
