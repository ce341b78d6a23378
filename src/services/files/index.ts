import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './shared-file';

const SHEET_OPENS_WITHIN_MS = 2000;

/** The system's share sheet can also save the file. */
export async function openShareSheet({ uri, name }: File, mimeType: string): Promise<void> {
  // On iOS, shareAsync never settles if the user picks an app and then cancels, so only its opening is awaited.
  await Promise.race([
    shareAsync(uri, { mimeType, dialogTitle: name }),
    new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_WITHIN_MS)),
  ]);
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await openShareSheet(file, mimeType);
}

export async function readAssetBase64(moduleId: number): Promise<string> {
  // Android keeps assets inside the package; this copies one out to where it can be read.
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

/** Not `File.bytes()`: on iOS that demands write access, which a file in the app's bundle does not give. */
export async function readAsset(moduleId: number): Promise<Uint8Array> {
  return Uint8Array.from(atob(await readAssetBase64(moduleId)), (byte) => byte.charCodeAt(0));
}
