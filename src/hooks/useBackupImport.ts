import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/messages';
import { reloadPlansAtom } from '@/atoms/plans';
import { MAX_BACKUP_BYTES } from '@/lib/constants';
import { pickFile } from '@/platform/files';
import { type BackupReading, readBackup } from '@/utils/backup';

import { useRoutes } from './useRoutes';

const TOO_LARGE: BackupReading = { fault: { cause: 'tooLarge' } };

/** Picks a file and checks it whole. Nothing is stored until the next screen. */
export function useBackupImport(): () => void {
  const routes = useRoutes();
  const showToast = useSetAtom(toastAtom);
  const reloadPlans = useSetAtom(reloadPlansAtom);

  async function importBackup(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    const reading = file.size > MAX_BACKUP_BYTES ? TOO_LARGE : readBackup(await file.read());
    if ('fault' in reading) return showToast({ key: 'backup.invalid', detail: reading.fault });
    reloadPlans();
    routes.navigate('ImportConfirm', reading);
  }

  return () => importBackup().catch(() => showToast({ key: 'backup.openFailed' }));
}
