import type { ReactElement } from 'react';

import Page from '@/components/pages/Page';
import ShareForm from '@/components/share/ShareForm';
import { useDisplay } from '@/hooks/useDisplay';

export function ShareScreen(): ReactElement {
  const { t } = useDisplay();

  return (
    <Page title={t('share.title')}>
      <ShareForm />
    </Page>
  );
}
