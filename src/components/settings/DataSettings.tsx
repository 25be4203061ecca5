import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { troubleAtom } from '@/atoms/plans';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useBackupImport } from '@/hooks/useBackupImport';
import { useDisplay } from '@/hooks/useDisplay';
import { useKeptData } from '@/hooks/useKeptData';
import { useRoutes } from '@/hooks/useRoutes';
import { fewTitles } from '@/utils/backupWording';

import Group from '../views/Group';
import Row from '../views/Row';

export default function DataSettings(): ReactElement {
  const routes = useRoutes();
  const { t } = useDisplay();
  const { handleExport, handleExportUnreadable } = useBackupExport();
  const { handleImport, handleBringBack } = useBackupImport();
  const { hasReplaced, hasUnreadable, lostTitles } = useKeptData();

  const trouble = useAtomValue(troubleAtom);

  return (
    <>
      {(trouble === 'newerVersion' || trouble === 'unopened') && (
        <Group>
          <Row
            testID="storage-note"
            color="danger"
            text={t(`storage.${trouble}`)}
            hint={t(`storage.${trouble}Detail`)}
          />
        </Group>
      )}
      <Group>
        <Row
          testID="open-share"
          text={t('share.title')}
          onPress={() => routes.navigate('Share', {})}
        />
        <Row testID="export-backup" text={t('settings.export')} onPress={handleExport} />
        <Row testID="import-backup" text={t('settings.import')} onPress={handleImport} />
        {hasReplaced && (
          <Row
            testID="bring-back-replaced"
            text={t('replaced.bringBack')}
            hint={t('replaced.hint')}
            onPress={handleBringBack}
          />
        )}
      </Group>
      {hasUnreadable && (
        <Group>
          <Row
            testID="unreadable-note"
            text={
              lostTitles.length > 0
                ? t('unreadable.named', {
                    count: lostTitles.length,
                    names: fewTitles(t, lostTitles)
                  })
                : t('unreadable.some')
            }
            hint={t('unreadable.hint')}
          />
          <Row
            testID="export-unreadable"
            text={t('unreadable.export')}
            onPress={handleExportUnreadable}
          />
        </Group>
      )}
    </>
  );
}
