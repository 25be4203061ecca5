import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = { size: number; read: () => Promise<Uint8Array> };

const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }
};

export type FileName = `${string}.${keyof typeof FILE_TYPES}`;

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Resolves when the share sheet closes, which says nothing of whether the file was kept. */
async function shareFromOutbox(name: FileName, fill: (file: File) => void): Promise<void> {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  fill(file);
  await shareAsync(file.uri, FILE_TYPES[name.split('.').pop() as keyof typeof FILE_TYPES]);
}

export function shareText(name: FileName, text: string): Promise<void> {
  return shareFromOutbox(name, (file) => file.write(text));
}

/** Shares a temporary file under a name that a person would choose. */
export function shareFile(name: FileName, uri: string): Promise<void> {
  return shareFromOutbox(name, (file) => new File(uri).moveSync(file, { overwrite: true }));
}

/** For the next launch, as Android's receiving app reads a shared file after the sheet closes. */
export function clearTemporaryFiles(): void {
  const folders = ['DocumentPicker', 'Print'].map((name) => new Directory(Paths.cache, name));
  for (const folder of [outbox(), ...folders]) {
    try {
      if (folder.exists) folder.delete();
    } catch {
      // The system clears the cache folder in its own time.
    }
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  // Android can grey out a .json file under a narrower type.
  const { assets } = await getDocumentAsync({ type: '*/*' });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { size: assets[0].size ?? file.size, read: () => file.bytes() };
}
