import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { confirmAtom } from '@/atoms/messages';
import { changePlansAtom, plansAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';
import type { Routes } from '@/lib/routes';
import { fewTitles } from '@/utils/backupWording';
import { differingPlans, mergePlans } from '@/utils/planList';

import Typography from '../text/Typography';
import Group from '../views/Group';
import Row from '../views/Row';

export default function ImportChoices({ plans, source }: Routes['ImportConfirm']): ReactElement {
  const routes = useRoutes();
  const { t } = useDisplay();

  const present = useAtomValue(plansAtom);
  const changePlans = useSetAtom(changePlansAtom);
  const confirm = useSetAtom(confirmAtom);

  const differing = useMemo(
    () => differingPlans(present, plans).map(({ title }) => title),
    [present, plans]
  );
  const incoming = plans.length;

  // The page takes taps while it slides away, and a second import would undo nothing.
  function handleMerge(): void {
    if (!routes.isFocused()) return;
    const isStored = changePlans({
      change: (stored) => mergePlans(stored, plans),
      report: (added) => ({ key: 'import.merged', values: { added, skipped: incoming - added } })
    });
    if (isStored) routes.popToTop();
  }

  async function handleReplace(): Promise<void> {
    if (!routes.isFocused()) return;
    const question = {
      title: t('import.replaceTitle', { count: present.length, incoming }),
      body: t('import.replaceBody'),
      yes: t('import.replace'),
      no: t('cancel')
    };
    if (present.length > 0 && !(await confirm(question))) return;
    const isStored = changePlans({
      change: () => plans,
      keepsReplaced: true,
      report: () => ({ key: 'import.replaced', values: { count: incoming } })
    });
    if (isStored) routes.popToTop();
  }

  return (
    <>
      <Typography testID="import-count" variant="heading" className="px-4">
        {t(`import.found.${source}`, { count: incoming })}
      </Typography>
      {differing.length > 0 && (
        <Typography testID="import-differing" variant="body" className="px-4">
          {t('import.differing', { count: differing.length, names: fewTitles(t, differing) })}
        </Typography>
      )}
      <Group>
        <Row
          testID="import-merge"
          text={t('import.merge')}
          hint={t('import.mergeHint')}
          onPress={handleMerge}
        />
        <Row
          testID="import-replace"
          color="danger"
          text={t('import.replace')}
          hint={t('import.replaceHint')}
          onPress={handleReplace}
        />
      </Group>
    </>
  );
}
