import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { usePaywall } from '@/hooks/usePaywall';
import { purchaseService } from '@/services/purchaseService';

import Sheet from '../sheets/Sheet';
import Typography from '../text/Typography';
import Group from '../views/Group';
import Row from '../views/Row';

export default function PaywallSheet(): ReactElement {
  const { t } = useDisplay();
  const { offer, handleRetry, handleBuy, handleRestore } = usePaywall();

  return (
    <Sheet
      testID="paywall"
      closeTestID="paywall-close"
      title={t('paywall.title')}
      contentHeight={350}
    >
      <ScrollView>
        <View className="gap-4 pb-4 pt-1">
          <Typography variant="body" className="text-center">
            {t('paywall.body')}
          </Typography>
          <Group>
            {offer === 'loading' && <Row text={t('paywall.loading')} />}
            {offer === 'unreachable' && <Row color="danger" text={t('purchase.unavailable')} />}
            {offer === 'unreachable' && (
              <Row testID="paywall-retry" text={t('paywall.retry')} onPress={handleRetry} />
            )}
            {Array.isArray(offer) &&
              offer.map((product) => (
                <Row
                  key={product.id}
                  testID={`buy-${product.term}`}
                  text={t(`paywall.${product.term}`)}
                  value={product.term === 'weekly' ? t('paywall.perWeek', product) : product.price}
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
