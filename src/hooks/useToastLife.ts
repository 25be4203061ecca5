import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { toastAtom, type ToastMessage, toastWords } from '@/atoms/messages';
import { isScreenReaderOn } from '@/platform/device';

import { useDisplay } from './useDisplay';
import { useLatest } from './useLatest';

const SHOWN_MS = { plain: 4000, withDetail: 10_000, withUndo: 15_000 };

function shownMs({ undo, detail }: ToastMessage): number {
  if (undo) return SHOWN_MS.withUndo;
  return detail ? SHOWN_MS.withDetail : SHOWN_MS.plain;
}

/** Announces each toast once and takes it away in time, on whichever screens it is drawn. */
export function useToastLife(): void {
  const store = useStore();
  const latestT = useLatest(useDisplay().t);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    async function begin(): Promise<void> {
      clearTimeout(timer);
      const toast = store.get(toastAtom);
      if (!toast) return;
      const t = latestT.current;
      const words = [...toastWords(t, toast), toast.undo && t('undo.offered')];
      AccessibilityInfo.announceForAccessibility(words.filter(Boolean).join(' '));
      timer = setTimeout(() => store.set(toastAtom, null), shownMs(toast));

      // Finding a button by ear takes its own time, so Undo then stays until it is closed.
      if (toast.undo && (await isScreenReaderOn()) && store.get(toastAtom) === toast) {
        clearTimeout(timer);
      }
    }

    begin();
    const stop = store.sub(toastAtom, begin);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [store, latestT]);
}
