import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/messages';
import { shareText } from '@/platform/files';
import { loadPlans } from '@/storage/planStore';
import { writeBackup } from '@/utils/backup';
import { toIso } from '@/utils/days';

import { useDisplay } from './useDisplay';
import { useSingleRun } from './useSingleRun';

/** Exports what is stored, not what is shown, so it also works after a rendering error. */
export function useBackupExport(): () => void {
  const { today } = useDisplay();
  const runOnce = useSingleRun();
  const showToast = useSetAtom(toastAtom);

  async function exportBackup(): Promise<void> {
    const plans = loadPlans();
    if (!plans) return showToast({ key: 'backup.exportFailed', detail: 'storage.readFailed' });
    await shareText(`yearly-planner-${toIso(today)}.json`, writeBackup(plans, Date.now()));
  }

  return () => runOnce(exportBackup).catch(() => showToast({ key: 'backup.exportFailed' }));
}
