import { useSetAtom } from 'jotai';

import { confirmAtom } from '@/atoms/messages';
import { changePlansAtom } from '@/atoms/plans';
import type { Plan } from '@/lib/types';
import { shownTitle } from '@/utils/titles';

import { useDisplay } from '../useDisplay';

/** Gives a function that asks, deletes, and resolves with whether the plan is gone. */
export function useDeletePlan(): (plan: Plan) => Promise<boolean> {
  const { t } = useDisplay();
  const confirm = useSetAtom(confirmAtom);
  const changePlans = useSetAtom(changePlansAtom);

  return async (plan) => {
    const isSure = await confirm({
      title: t('plan.deleteTitle', { title: shownTitle(plan.title) }),
      body: t(plan.repeatsYearly ? 'plan.deleteYearly' : 'plan.deleteOnce'),
      yes: t('plan.delete'),
      no: t('cancel')
    });
    return (
      isSure &&
      changePlans({
        change: (stored) => stored.filter(({ id }) => id !== plan.id),
        report: () => ({ key: 'plan.deleted' })
      })
    );
  };
}
