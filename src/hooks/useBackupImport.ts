import { useSetAtom } from 'jotai';

import { toastAtom, withdrawFailureAtom } from '@/atoms/messages';
import { reloadPlansAtom } from '@/atoms/plans';
import { MAX_BACKUP_BYTES } from '@/lib/constants';
import type { Routes } from '@/lib/routes';
import { pickFile } from '@/platform/files';
import { loadReplacedPlans } from '@/storage/replacedList';
import { type BackupReading, readBackup } from '@/utils/backup';

import { useRoutes } from './useRoutes';

type BackupImport = { handleImport: () => void; handleBringBack: () => void };

const TOO_LARGE: BackupReading = { fault: { cause: 'tooLarge' } };

/** Reads a file, or the replaced list, and checks it. Nothing is stored until the next screen. */
export function useBackupImport(): BackupImport {
  const routes = useRoutes();
  const showToast = useSetAtom(toastAtom);
  const withdrawFailure = useSetAtom(withdrawFailureAtom);
  const reloadPlans = useSetAtom(reloadPlansAtom);

  function offer(incoming: Routes['ImportConfirm']): void {
    withdrawFailure();
    reloadPlans();
    routes.navigate('ImportConfirm', incoming);
  }

  async function importFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    const reading = file.size > MAX_BACKUP_BYTES ? TOO_LARGE : readBackup(await file.read());
    if ('fault' in reading) showToast({ key: 'backup.invalid', detail: reading.fault });
    else offer({ plans: reading.plans, source: 'file' });
  }

  function handleBringBack(): void {
    const plans = loadReplacedPlans();
    if (plans.length > 0) offer({ plans, source: 'replaced' });
    else showToast({ key: 'replaced.unreadable' });
  }

  return {
    handleImport: () => importFile().catch(() => showToast({ key: 'backup.openFailed' })),
    handleBringBack
  };
}
