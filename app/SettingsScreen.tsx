import type { ReactElement } from 'react';

import Page from '@/components/pages/Page';
import Preload from '@/components/pages/Preload';
import DataSettings from '@/components/settings/DataSettings';
import LookSettings from '@/components/settings/LookSettings';
import PurchaseSettings from '@/components/settings/PurchaseSettings';
import StoreModeSetting from '@/components/settings/StoreModeSetting';
import Typography from '@/components/text/Typography';
import { useDisplay } from '@/hooks/useDisplay';

export function SettingsScreen(): ReactElement {
  const { t } = useDisplay();

  return (
    <Page title={t('settings.title')}>
      <DataSettings />
      <LookSettings />
      <PurchaseSettings />
      {__DEV__ && <StoreModeSetting />}
      <Typography variant="caption" color="second" className="px-4 text-center">
        {t('settings.privacy')}
      </Typography>
      <Preload name="Share" />
    </Page>
  );
}
