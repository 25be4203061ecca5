import { getDocumentAsync } from 'expo-document-picker';

import type { FileName, PickedFile } from './files';

const DOWNLOAD_START_MS = 10_000;

/** A browser's way to share is to download. `uri` is an object URL. */
export async function shareFile(name: FileName, uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_START_MS);
}

export function shareText(name: FileName, text: string): Promise<void> {
  const type = name.endsWith('.json') ? 'application/json' : 'text/plain';
  return shareFile(name, URL.createObjectURL(new Blob([text], { type })));
}

export const clearTemporaryFiles: () => void = () => undefined;

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}
