import { zodResolver } from '@hookform/resolvers/zod';
import { useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';

import { mayAddPlanAtom } from '@/atoms/entitlement';
import { plansAtom } from '@/atoms/plans';
import { savePlanAtom } from '@/atoms/savePlan';
import type { Routes } from '@/lib/routes';
import type { DayRange } from '@/lib/types';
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
  handleRange: (range: DayRange | null) => void;
  hasUnsavedChanges: () => boolean;
  handleSave: () => void;

  /** The keyboard's Done. */
  handleDone: () => void;
  handleDelete: () => void;
};

export function usePlanForm({ opened, range }: Routes['PlanEditor']): PlanForm {
  const routes = useRoutes();
  const store = useStore();
  const { today } = useDisplay();
  const deletePlan = useDeletePlan();
  const runOnce = useSingleRun();
  const isFinished = useRef(false);
  const waitsForUnlock = useRef(false);

  // The id is made with the draft, so saving it twice stores one plan.
  const [identity] = useState(() => opened?.plan ?? { id: uuid.v4(), createdAt: Date.now() });
  const [initial] = useState(() =>
    opened ? draftOf(opened) : newDraft(store.get(plansAtom), range ?? null)
  );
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
    const plan = planFromDraft(draft, identity, Date.now(), opened);
    const outcome = await store.set(savePlanAtom, plan);
    if (outcome === 'saved') finish();
    if (outcome !== 'locked') return;
    waitsForUnlock.current = true;
    routes.navigate('Paywall');
  }

  function handleRange(chosen: DayRange | null): void {
    const since = sinceAfter(getValues(), chosen, initial, today);
    setValue('range', chosen, { shouldValidate: getFieldState('range').invalid });
    setValue('since', since, { shouldValidate: getFieldState('since').invalid });
  }

  async function handleDelete(): Promise<void> {
    if (opened && (await deletePlan(opened.plan))) finish();
  }

  return {
    control,
    planId: identity.id,
    initial,
    handleRange,
    hasUnsavedChanges: () => !isFinished.current && !isSameDraft(getValues(), initial, today),
    handleSave,
    handleDone: () => (getValues('range') ? handleSave() : Keyboard.dismiss()),
    handleDelete
  };
}
