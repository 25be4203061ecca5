import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { confirmAtom } from '@/atoms/messages';
import { changePlansAtom, planCountAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';
import type { Plan } from '@/lib/types';
import { mergePlans } from '@/utils/planList';

import Typography from '../text/Typography';
import Group from '../views/Group';
import Row from '../views/Row';

export default function ImportChoices({ plans }: { plans: Plan[] }): ReactElement {
  const routes = useRoutes();
  const { t } = useDisplay();

  const count = useAtomValue(planCountAtom);
  const changePlans = useSetAtom(changePlansAtom);
  const confirm = useSetAtom(confirmAtom);

  const incoming = plans.length;

  function handleMerge(): void {
    const isStored = changePlans(
      (stored) => mergePlans(stored, plans),
      (added) => ({ key: 'import.merged', values: { added, skipped: incoming - added } })
    );
    if (isStored) routes.popToTop();
  }

  async function handleReplace(): Promise<void> {
    const question = {
      title: t('import.replaceTitle', { count, incoming }),
      body: t('plan.deleteOnce'),
      yes: t('import.replace'),
      no: t('cancel')
    };
    if (count > 0 && !(await confirm(question))) return;
    const isStored = changePlans(
      () => plans,
      () => ({ key: 'import.replaced', values: { count: incoming } })
    );
    if (isStored) routes.popToTop();
  }

  return (
    <>
      <Typography testID="import-count" variant="heading" className="px-4">
        {t('import.found', { count: incoming })}
      </Typography>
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
