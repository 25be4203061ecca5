import { File, Paths } from 'expo-file-system';

const NAME = 'plans-safety-copy.json';

export function readSafetyCopy(): string | undefined {
  const copy = new File(Paths.document, NAME);
  return copy.exists ? copy.textSync() : undefined;
}

export function writeSafetyCopy(text: string): void {
  // Written beside the copy and then moved, so that a failed write leaves the last copy whole.
  const next = new File(Paths.document, `${NAME}.next`);
  next.write(text);
  next.moveSync(new File(Paths.document, NAME), { overwrite: true });
}
