import { zodResolver } from '@hookform/resolvers/zod';
import { useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';

import { mayAddPlanAtom } from '@/atoms/entitlement';
import { savePlanAtom } from '@/atoms/savePlan';
import type { Routes } from '@/lib/routes';
import type { DayRange } from '@/lib/types';
import { storedRange } from '@/utils/occurrences';
import { type Draft, draftSchema, planFromDraft, type ValidDraft } from '@/utils/planSchema';
import { isSameRange } from '@/utils/ranges';

import { useDeletePlan } from './useDeletePlan';
import { useLatest } from './useLatest';
import { useRoutes } from './useRoutes';
import { useSingleRun } from './useSingleRun';

export type DraftControl = Control<Draft, unknown, ValidDraft>;

type PlanForm = {
  control: DraftControl;
  planId: string;
  initial: Draft;
  handleRange: (range: DayRange | null) => void;
  hasUnsavedChanges: () => boolean;
  handleSave: () => void;
  handleDelete: () => void;
};

export function usePlanForm({ plan, range }: Routes['PlanEditor']): PlanForm {
  const routes = useRoutes();
  const store = useStore();
  const deletePlan = useDeletePlan();
  const runOnce = useSingleRun();
  const isFinished = useRef(false);
  const waitsForUnlock = useRef(false);

  // The id is made with the draft, so saving it twice stores one plan.
  const [identity] = useState(() => plan ?? { id: uuid.v4(), createdAt: Date.now() });
  const [initial] = useState<Draft>(() =>
    plan
      ? { title: plan.title, kind: plan.kind, range: storedRange(plan) }
      : { title: '', kind: 'trip', range: range ?? null }
  );
  const { control, getFieldState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: initial,
    resolver: zodResolver(draftSchema)
  });

  const latestSave = useLatest(handleSave);
  useEffect(
    () =>
      routes.addListener('focus', () => {
        if (waitsForUnlock.current && store.get(mayAddPlanAtom)) latestSave.current();
        waitsForUnlock.current = false;
      }),
    [routes, store, latestSave]
  );

  function finish(): void {
    isFinished.current = true;
    routes.goBack();
  }

  async function save(draft: ValidDraft): Promise<void> {
    // It would cover a toast or the Paywall.
    Keyboard.dismiss();
    const outcome = await store.set(savePlanAtom, planFromDraft(draft, identity, Date.now()));
    if (outcome === 'saved') finish();
    if (outcome !== 'locked') return;
    waitsForUnlock.current = true;
    routes.navigate('Paywall');
  }

  function handleRange(chosen: DayRange | null): void {
    setValue('range', chosen, { shouldValidate: getFieldState('range').invalid });
  }

  function handleSave(): void {
    if (!isFinished.current) runOnce(handleSubmit(save));
  }

  async function handleDelete(): Promise<void> {
    if (plan && (await deletePlan(plan))) finish();
  }

  function hasUnsavedChanges(): boolean {
    const draft = getValues();
    const isAsOpened =
      draft.title.trim() === initial.title &&
      draft.kind === initial.kind &&
      isSameRange(draft.range, initial.range);
    return !isFinished.current && !isAsOpened;
  }

  return {
    control,
    planId: identity.id,
    initial,
    handleRange,
    hasUnsavedChanges,
    handleSave,
    handleDelete
  };
}
