import { Asset } from 'expo-asset';

import type { SharedFile } from './shared-file';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  download(name, new Blob([content as BlobPart], { type: mimeType }));
}

export async function readAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  if (!response.ok) throw new Error(`A bundled file is missing (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function readAssetBase64(moduleId: number): Promise<string> {
  return btoa(Array.from(await readAsset(moduleId), (byte) => String.fromCharCode(byte)).join(''));
}
