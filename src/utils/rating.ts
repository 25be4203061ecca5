import { DAY_MS } from '@/lib/constants';

export type RatingHistory = { savedPlans: number; lastAskedAt: number | null };

const PLANS_BEFORE_ASKING = 3;
const QUIET_MS = 120 * DAY_MS;

export function isRatingDue({ savedPlans, lastAskedAt }: RatingHistory, now: number): boolean {
  return (
    savedPlans >= PLANS_BEFORE_ASKING && (lastAskedAt === null || now - lastAskedAt >= QUIET_MS)
  );
}
