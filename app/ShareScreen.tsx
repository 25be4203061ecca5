import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import Page from '@/components/pages/Page';
import ShareForm from '@/components/share/ShareForm';
import { useDisplay } from '@/hooks/useDisplay';
import { usePosterAhead } from '@/hooks/usePosterAhead';
import type { Routes } from '@/lib/routes';

export function ShareScreen({ route }: StackScreenProps<Routes, 'Share'>): ReactElement | null {
  const { isWaiting = false } = route.params;
  const { t } = useDisplay();
  const isDue = usePosterAhead(isWaiting);

  if (isWaiting && !isDue) return null;
  return (
    <Page title={t('share.title')} isWaiting={isWaiting}>
      <ShareForm />
    </Page>
  );
}
