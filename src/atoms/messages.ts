import { atom } from 'jotai';

import type { MessageKey } from '@/lib/strings/en';
import type { BackupFault } from '@/utils/backup';

export type ToastMessage = {
  key: MessageKey;
  values?: Record<string, number>;

  /** A second line. */
  detail?: MessageKey | BackupFault;
};

export const WRITE_FAILED: ToastMessage = {
  key: 'storage.writeFailed',
  detail: 'storage.writeFailedDetail'
};

export type Question = { title: string; body: string; yes: string; no: string };

export const toastAtom = atom<ToastMessage | null>(null);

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
