import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { entitlementAtom, restoreAtom, verifyEntitlementAtom } from '@/atoms/entitlement';
import { toastAtom } from '@/atoms/messages';
import { planCountAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import { FREE_PLANS } from '@/lib/constants';
import { readClock } from '@/platform/device';
import { ratingPrompt } from '@/services/ratingPrompt';
import { isUnlocked } from '@/utils/entitlement';
import { singleDay } from '@/utils/ranges';

import Group from '../views/Group';
import Row from '../views/Row';

export default function PurchaseSettings(): ReactElement {
  const { dates, t } = useDisplay();

  const count = useAtomValue(planCountAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const verify = useSetAtom(verifyEntitlementAtom);
  const restore = useSetAtom(restoreAtom);
  const showToast = useSetAtom(toastAtom);

  const countsFree = count <= FREE_PLANS && !isUnlocked(entitlement);
  const lastDay = singleDay(readClock(entitlement.expiresAt ?? 0).day);

  // A subscription can run out while the app is open.
  useEffect(() => void verify(), [verify]);

  function handleRate(): void {
    ratingPrompt.request().catch(() => showToast({ key: 'rating.failed' }));
  }

  return (
    <Group>
      <Row
        testID="plan-count"
        text={t('settings.plans')}
        value={t(countsFree ? 'settings.freeCount' : 'plans', { count })}
      />
      <Row
        testID="entitlement-status"
        text={t('settings.purchase')}
        value={t(`status.${entitlement.status}`, { date: dates.range(lastDay) })}
      />
      <Row testID="restore-purchases" text={t('settings.restore')} onPress={() => restore()} />
      <Row testID="rate-app" text={t('settings.rate')} onPress={handleRate} />
    </Group>
  );
}
