import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { restoreAtom } from '@/atoms/entitlement';
import { toastAtom } from '@/atoms/messages';
import { planCountAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRoutes } from '@/hooks/useRoutes';
import { useSingleRun } from '@/hooks/useSingleRun';
import { FREE_PLANS } from '@/lib/constants';
import { dayAt } from '@/platform/device';
import { ratingPrompt } from '@/services/ratingPrompt';
import { isUnlocked } from '@/utils/entitlement';
import { singleDay } from '@/utils/ranges';

import Group from '../views/Group';
import Row from '../views/Row';

export default function PurchaseSettings(): ReactElement {
  const routes = useRoutes();
  const { dates, t } = useDisplay();
  const entitlement = useEntitlement();
  const runOnce = useSingleRun();

  const count = useAtomValue(planCountAtom);
  const restore = useSetAtom(restoreAtom);
  const showToast = useSetAtom(toastAtom);

  const { status, expiresAt } = entitlement;
  const countsFree = count <= FREE_PLANS && !isUnlocked(entitlement);

  function handleRate(): void {
    runOnce(() => ratingPrompt.request()).catch(() => showToast({ key: 'rating.failed' }));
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
        value={t(`status.${status}`, { date: dates.range(singleDay(dayAt(expiresAt ?? 0))) })}
      />
      {status !== 'lifetime' && (
        <Row
          testID="open-paywall"
          text={t(status === 'subscribed' ? 'paywall.lifetime' : 'paywall.open')}
          onPress={() => routes.navigate('Paywall')}
        />
      )}
      <Row
        testID="restore-purchases"
        text={t('settings.restore')}
        onPress={() => runOnce(restore)}
      />
      <Row testID="rate-app" text={t('settings.rate')} onPress={handleRate} />
    </Group>
  );
}
