import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBackupExport } from '@/hooks/useBackupExport';
import { useDisplay } from '@/hooks/useDisplay';

import WideButton from '../buttons/WideButton';
import Typography from '../text/Typography';

export default function CrashPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useDisplay();
  const { handleExport } = useBackupExport();

  return (
    <View testID="crash-page" className="w-full max-w-column flex-1 justify-center self-center p-6">
      <View className="gap-4">
        <Typography role="heading" variant="title">
          {t('crash.title')}
        </Typography>
        <Typography variant="body">{t('crash.body')}</Typography>
        <WideButton
          testID="export-backup"
          look="primary"
          text={t('settings.export')}
          onPress={handleExport}
        />
        <WideButton testID="crash-retry" text={t('crash.retry')} onPress={onRetry} />
      </View>
    </View>
  );
}
