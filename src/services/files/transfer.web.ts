import { getDocumentAsync } from 'expo-document-picker';

import { incomingBlob } from './incoming-blob';
import { download } from './index.web';
import type { IncomingFile, OutgoingFile } from './large-file';

export function discardTransfers(): void {}

export function startFile(name: string, mimeType: string): OutgoingFile {
  const parts: Blob[] = [];
  return {
    append: (text) => void parts.push(new Blob([text])),
    share: async () => download(name, new Blob(parts, { type: mimeType })),
  };
}

export async function pickFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0].file ? incomingBlob(assets[0].file) : null;
}
