import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/messages';
import { troubleMessage } from '@/atoms/plans';
import { shareText } from '@/platform/files';
import { loadPlans, loadUnreadable } from '@/storage/planStore';
import { writeBackup } from '@/utils/backup';
import { toIso } from '@/utils/days';

import { useDisplay } from './useDisplay';
import { useSingleRun } from './useSingleRun';

type BackupExport = { handleExport: () => void; handleExportUnreadable: () => void };

/** Exports what is stored, not what is shown, so it also works after a rendering error. */
export function useBackupExport(): BackupExport {
  const { today } = useDisplay();
  const runOnce = useSingleRun();
  const showToast = useSetAtom(toastAtom);

  async function exportBackup(): Promise<void> {
    const { plans, trouble } = loadPlans();

    // A backup of nothing would pass for a backup of the plans.
    if (trouble && plans.length === 0) {
      return showToast({ key: 'backup.exportFailed', detail: troubleMessage(trouble, 0).key });
    }
    await shareText(`yearly-planner-${toIso(today)}.json`, writeBackup(plans, Date.now()));
  }

  async function exportUnreadable(): Promise<void> {
    await shareText(`yearly-planner-unreadable-${toIso(today)}.txt`, loadUnreadable().join('\n\n'));
  }

  function run(task: () => Promise<void>): void {
    runOnce(task).catch(() => showToast({ key: 'backup.exportFailed' }));
  }

  return {
    handleExport: () => run(exportBackup),
    handleExportUnreadable: () => run(exportUnreadable)
  };
}
