import { zodResolver } from '@hookform/resolvers/zod';
import { useStore } from 'jotai';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';

import { mayAddPlanAtom } from '@/atoms/entitlement';
import { plansAtom } from '@/atoms/plans';
import { monthInViewAtom } from '@/atoms/position';
import { savePlanAtom } from '@/atoms/savePlan';
import type { Routes } from '@/lib/routes';
import type { DayRange, Month } from '@/lib/types';
import {
  type Draft,
  draftOf,
  draftSchemaFor,
  isSameDraft,
  newDraft,
  planFromDraft,
  sinceAfter,
  type ValidDraft
} from '@/utils/draft';

import { useDisplay } from '../useDisplay';
import { useRoutes } from '../useRoutes';
import { useSingleRun } from '../useSingleRun';
import { useSteadyHandler } from '../useSteadyHandler';
import { useDeletePlan } from './useDeletePlan';

export type DraftControl = Control<Draft, unknown, ValidDraft>;

type PlanForm = {
  control: DraftControl;
  planId: string;
  initial: Draft;
  openingMonth: Month;

  /** How many plans there were as it opened, so that saving the fifth flashes no notice. */
  countBefore: number;
  handleRange: (range: DayRange | null) => void;
  hasUnsavedChanges: () => boolean;
  handleSave: () => void;

  /** The keyboard's Done. */
  handleDone: () => void;
  handleDelete: () => void;
};

export function usePlanForm(params: Routes['PlanEditor']): PlanForm {
  const { opened } = params;
  const routes = useRoutes();
  const store = useStore();
  const { today } = useDisplay();
  const deletePlan = useDeletePlan();
  const runOnce = useSingleRun();
  const isFinished = useRef(false);
  const waitsForUnlock = useRef(false);

  // The id is made with the draft, so saving it twice stores one plan.
  const [newId] = useState(() => uuid.v4());
  const { initial, ...atOpening } = useMemo(() => {
    const plans = store.get(plansAtom);
    return {
      initial: params.opened ? draftOf(params.opened) : newDraft(plans, params.range ?? null),
      openingMonth: store.get(monthInViewAtom),
      countBefore: plans.length
    };
  }, [params, store]);
  const { control, getFieldState, getValues, handleSubmit, setValue } = useForm<
    Draft,
    unknown,
    ValidDraft
  >({
    defaultValues: initial,
    resolver: (...args) => zodResolver(draftSchemaFor(today, opened))(...args)
  });

  const handleSave = useSteadyHandler((): void => {
    if (!isFinished.current) runOnce(handleSubmit(save));
  });

  const handleDone = useSteadyHandler(() =>
    getValues('range') ? handleSave() : Keyboard.dismiss()
  );

  const handleRange = useSteadyHandler((chosen: DayRange | null): void => {
    const since = sinceAfter(getValues(), chosen, initial, today);
    setValue('range', chosen, { shouldValidate: getFieldState('range').invalid });
    setValue('since', since, { shouldValidate: getFieldState('since').invalid });
  });

  // Only what differs from the waiting form is set, as a reset would draw every field again.
  useLayoutEffect(() => {
    for (const field of Object.keys(initial) as (keyof Draft)[]) {
      if (getValues(field) !== initial[field]) setValue(field, initial[field]);
    }
  }, [initial, getValues, setValue]);

  useEffect(
    () =>
      routes.addListener('focus', () => {
        if (waitsForUnlock.current && store.get(mayAddPlanAtom)) handleSave();
        waitsForUnlock.current = false;
      }),
    [routes, store, handleSave]
  );

  function finish(): void {
    isFinished.current = true;
    routes.goBack();
  }

  async function save(draft: ValidDraft): Promise<void> {
    // It would cover a toast or the Paywall.
    Keyboard.dismiss();
    const identity = opened?.plan ?? { id: newId, createdAt: Date.now() };
    const plan = planFromDraft(draft, identity, Date.now(), opened);
    const outcome = await store.set(savePlanAtom, plan);
    if (outcome === 'saved') finish();
    if (outcome !== 'locked') return;
    waitsForUnlock.current = true;
    routes.navigate('Paywall');
  }

  async function handleDelete(): Promise<void> {
    if (opened && (await deletePlan(opened.plan))) finish();
  }

  return {
    control,
    planId: opened?.plan.id ?? newId,
    initial,
    ...atOpening,
    handleRange,
    hasUnsavedChanges: () => !isFinished.current && !isSameDraft(getValues(), initial, today),
    handleSave,
    handleDone,
    handleDelete
  };
}
