import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import Page from '@/components/pages/Page';
import ImportChoices from '@/components/settings/ImportChoices';
import { useDisplay } from '@/hooks/useDisplay';
import type { Routes } from '@/lib/routes';

export function ImportConfirmScreen({
  route
}: StackScreenProps<Routes, 'ImportConfirm'>): ReactElement {
  const { t } = useDisplay();

  return (
    <Page title={t(route.params.source === 'file' ? 'settings.import' : 'replaced.title')}>
      <ImportChoices {...route.params} />
    </Page>
  );
}
