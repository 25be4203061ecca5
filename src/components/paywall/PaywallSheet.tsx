import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { entitlementAtom } from '@/atoms/entitlement';
import { useDisplay } from '@/hooks/useDisplay';
import { usePaywall } from '@/hooks/usePaywall';
import { dayAt } from '@/platform/device';
import { purchaseService } from '@/services/purchaseService';
import type { Product } from '@/services/types';
import { entitlementAt } from '@/utils/entitlement';
import { singleDay } from '@/utils/ranges';

import Sheet from '../sheets/Sheet';
import Typography from '../text/Typography';
import Group from '../views/Group';
import Row from '../views/Row';

export default function PaywallSheet(): ReactElement {
  const { dates, t } = useDisplay();
  const entitlement = useAtomValue(entitlementAtom);
  const { offer, handleRetry, handleBuy, handleRestore } = usePaywall();

  // A purchase must not change the words as the sheet slides away.
  const [{ status, expiresAt }] = useState(() => entitlementAt(entitlement, Date.now()));

  const date = dates.range(singleDay(dayAt(expiresAt ?? 0)));
  const isForSale = ({ term }: Product): boolean => term === 'lifetime' || status !== 'subscribed';

  return (
    <Sheet
      testID="paywall"
      closeTestID="paywall-close"
      title={t('paywall.title')}
      contentHeight={350}
    >
      <ScrollView>
        <View className="gap-4 pb-4 pt-1">
          <Typography testID="paywall-body" variant="body" className="text-center">
            {t(`paywall.body.${status === 'lifetime' ? 'free' : status}`, { date })}
          </Typography>
          <Group>
            {offer === 'loading' && <Row text={t('paywall.loading')} />}
            {offer === 'unreachable' && <Row color="danger" text={t('purchase.unavailable')} />}
            {offer === 'unreachable' && (
              <Row testID="paywall-retry" text={t('paywall.retry')} onPress={handleRetry} />
            )}
            {Array.isArray(offer) &&
              offer
                .filter(isForSale)
                .map((product) => (
                  <Row
                    key={product.id}
                    testID={`buy-${product.term}`}
                    text={t(`paywall.${product.term}`)}
                    value={
                      product.term === 'weekly' ? t('paywall.perWeek', product) : product.price
                    }
                    onPress={() => handleBuy(product)}
                  />
                ))}
          </Group>
          <Group>
            <Row testID="paywall-restore" text={t('settings.restore')} onPress={handleRestore} />
          </Group>
          {purchaseService.isLocal && (
            <Typography variant="caption" color="second" className="text-center">
              {t('paywall.local')}
            </Typography>
          )}
        </View>
      </ScrollView>
    </Sheet>
  );
}
