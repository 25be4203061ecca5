export const purchases = {
  'status.free': 'Free',
  'status.lifetime': 'Lifetime',
  'status.subscribed': 'Weekly until %{date}',
  'status.expired': 'Expired',
  'rating.failed': 'Rating is unavailable, try later',

  'paywall.title': 'Plan without limits',
  'paywall.body': 'The first five plans are free. Unlock the app to add as many as you like.',
  'paywall.lifetime': 'Pay once, keep it for good',
  'paywall.weekly': 'Weekly subscription',
  'paywall.perWeek': '%{price} a week',
  'paywall.loading': 'Fetching prices…',
  'paywall.retry': 'Try again',
  'paywall.local': 'This version uses a local test store. No money moves.',
  'purchase.unavailable': 'Purchases unavailable, try later',
  'purchase.restored': 'Purchase restored.',
  'purchase.nothingToRestore': 'There is no active purchase to restore.'
};
