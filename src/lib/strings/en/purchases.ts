export const purchases = {
  'status.free': 'Free',
  'status.lifetime': 'Lifetime',
  'status.subscribed': 'Weekly until %{date}',
  'status.expired': 'Expired',
  'rating.failed': 'Rating is unavailable, try later',

  'paywall.title': 'Plan without limits',
  'paywall.open': 'Unlock unlimited plans',
  'paywall.body.free': 'The first five plans are free. Unlock the app to add as many as you like.',
  'paywall.body.subscribed':
    'Your subscription runs until %{date}. Paying once does not cancel it: you can do that in the app store.',
  'paywall.body.expired':
    'Your subscription ended on %{date}. Your plans are all kept. Unlock the app to add more than five.',
  'paywall.lifetime': 'Pay once, keep it for good',
  'paywall.weekly': 'Weekly subscription',
  'paywall.perWeek': '%{price} a week',
  'paywall.loading': 'Fetching prices…',
  'paywall.retry': 'Try again',
  'paywall.local': 'This version uses a local test store. No money moves.',
  'purchase.unavailable': 'Purchases unavailable, try later',
  'purchase.boughtLifetime': 'Thank you. The app is unlocked for good.',
  'purchase.boughtWeekly': 'Thank you. Your weekly subscription has started.',
  'purchase.restored': 'Purchase restored.',
  'purchase.nothingToRestore': 'There is no active purchase to restore.'
};
