import { ratingRequests, storeMode } from '@/storage/purchaseRecords';

import type { RatingPrompt } from './types';

/** The local version, which only counts its calls. */
export const ratingPrompt: RatingPrompt = {
  request: async () => {
    if (storeMode.load() === 'unreachable') throw new Error('Network request failed');
    ratingRequests.save((ratingRequests.load() ?? 0) + 1);
  }
};
