import { File, Paths } from 'expo-file-system';

const NAME = 'plans-safety-copy.json';
const NEXT_NAME = `${NAME}.next`;

function readDocument(name: string): string | undefined {
  const file = new File(Paths.document, name);
  return file.exists ? file.textSync() : undefined;
}

export function readSafetyCopy(): string | undefined {
  return readDocument(NAME);
}

/** What a write left behind when it stopped before the move. It may be whole or cut short. */
export function readUnfinishedCopy(): string | undefined {
  return readDocument(NEXT_NAME);
}

export function writeSafetyCopy(text: string): void {
  // Written beside the copy and then moved, so that a failed write leaves the last copy whole.
  const next = new File(Paths.document, NEXT_NAME);
  next.write(text);
  next.moveSync(new File(Paths.document, NAME), { overwrite: true });
}
