import { atom } from 'jotai';

import type { MessageKey } from '@/lib/strings/en';
import type { BackupFault } from '@/utils/backup';
import { refusalCause } from '@/utils/backupWording';
import type { Translate } from '@/utils/translator';

export type ToastMessage = {
  key: MessageKey;
  values?: Record<string, number>;

  /** A second line. */
  detail?: MessageKey | BackupFault;

  /** It tells of something that has happened, which no later attempt makes untrue. */
  staysTrue?: boolean;
  undo?: () => void;
};

export const WRITE_FAILED: ToastMessage = {
  key: 'storage.writeFailed',
  detail: 'storage.writeFailedDetail'
};

/** The toast's line, and its second when it has one. */
export function toastWords(t: Translate, { key, values, detail }: ToastMessage): string[] {
  if (!detail) return [t(key, values)];
  return [t(key, values), typeof detail === 'string' ? t(detail) : refusalCause(t, detail)];
}

export type Question = { title: string; body: string; yes: string; no: string };

const shownToastAtom = atom<ToastMessage | null>(null);

/** Each showing is an object of its own, so that the same words said again count as new. */
export const toastAtom = atom(
  (get) => get(shownToastAtom),
  (_, set, message: ToastMessage | null): void => set(shownToastAtom, message && { ...message })
);

/** For the start of any attempt, as the failure of the last one is about to be out of date. */
export const withdrawFailureAtom = atom(null, (get, set): void => {
  const toast = get(toastAtom);
  if (toast && !toast.staysTrue && !toast.undo) set(toastAtom, null);
});

export const questionAtom = atom<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Shows a confirmation and resolves with the answer. */
export const confirmAtom = atom(null, (get, set, question: Question): Promise<boolean> => {
  get(questionAtom)?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      set(questionAtom, null);
      resolve(yes);
    }
    set(questionAtom, { ...question, answer });
  });
});
