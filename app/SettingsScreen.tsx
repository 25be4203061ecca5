import type { ReactElement } from 'react';

import Page from '@/components/pages/Page';
import LookSettings from '@/components/settings/LookSettings';
import PurchaseSettings from '@/components/settings/PurchaseSettings';
import StoreModeSetting from '@/components/settings/StoreModeSetting';
import Typography from '@/components/text/Typography';
import Group from '@/components/views/Group';
import Row from '@/components/views/Row';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useBackupImport } from '@/hooks/useBackupImport';
import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';

export default function SettingsScreen(): ReactElement {
  const routes = useRoutes();
  const { t } = useDisplay();
  const handleExport = useBackupExport();
  const handleImport = useBackupImport();

  return (
    <Page title={t('settings.title')}>
      <Group>
        <Row testID="open-share" text={t('share.title')} onPress={() => routes.navigate('Share')} />
        <Row testID="export-backup" text={t('settings.export')} onPress={handleExport} />
        <Row testID="import-backup" text={t('settings.import')} onPress={handleImport} />
      </Group>
      <LookSettings />
      <PurchaseSettings />
      {__DEV__ && <StoreModeSetting />}
      <Typography variant="caption" color="second" className="px-4 text-center">
        {t('settings.privacy')}
      </Typography>
    </Page>
  );
}
