import type BottomSheet from '@gorhom/bottom-sheet';
import { useSetAtom } from 'jotai';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { confirmAtom, type Question } from '@/atoms/messages';

import { useLatest } from './useLatest';
import { useRoutes } from './useRoutes';

export const SHEET_SLIDE_MS = 240;

type SheetDismissal = {
  sheetRef: RefObject<BottomSheet | null>;
  isLeaving: boolean;
  dismiss: () => void;
};

/**
 * Sends every way out of a sheet's route through one door: ask if there is a question, slide
 * away, then leave. Until it leaves, the route also catches the second half of a double tap.
 */
export function useSheetDismissal(questionBeforeLeaving?: () => Question | null): SheetDismissal {
  const routes = useRoutes();
  const confirm = useSetAtom(confirmAtom);
  const latestQuestion = useLatest(questionBeforeLeaving);
  const sheetRef = useRef<BottomSheet>(null);
  const phase = useRef<'open' | 'leaving' | 'left'>('open');

  const [isLeaving, setIsLeaving] = useState(false);

  useEffect(
    () =>
      routes.addListener('beforeRemove', async (event) => {
        if (phase.current === 'left') return;
        event.preventDefault();
        if (phase.current === 'leaving') return;
        phase.current = 'leaving';
        Keyboard.dismiss();

        const question = latestQuestion.current?.();
        if (question) {
          // A swipe has already pulled it down.
          sheetRef.current?.expand();
          if (!(await confirm(question))) return void (phase.current = 'open');
        }
        setIsLeaving(true);
        sheetRef.current?.close();
        setTimeout(() => {
          phase.current = 'left';
          routes.dispatch(event.data.action);
        }, SHEET_SLIDE_MS);
      }),
    [routes, confirm, latestQuestion]
  );

  return { sheetRef, isLeaving, dismiss: () => phase.current === 'open' && routes.goBack() };
}
