import { ratingHistory } from '@/storage/purchaseRecords';
import { isRatingDue } from '@/utils/rating';

import { ratingPrompt } from './ratingPrompt';

/** Counts a new plan, and asks for a rating when one is due. */
export function askForRatingIfDue(): void {
  const now = Date.now();
  const { savedPlans, lastAskedAt } = ratingHistory.load() ?? { savedPlans: 0, lastAskedAt: null };
  const history = { savedPlans: savedPlans + 1, lastAskedAt };
  const isDue = isRatingDue(history, now);

  // Without a record of asking, the next plan would ask again.
  const isRecorded = ratingHistory.save(isDue ? { ...history, lastAskedAt: now } : history);
  if (isDue && isRecorded) ratingPrompt.request().catch(() => undefined);
}
