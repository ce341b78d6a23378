import { File, Paths } from 'expo-file-system';

/** Keeps a copy and gives its name. Not its path: iOS moves an app's folder at each update. */
export function keepLogo(dataUri: string): string {
  const file = new File(Paths.document, `logo-${Date.now()}.png`);
  file.create();
  file.write(dataUri.split(',')[1], { encoding: 'base64' });
  return file.name;
}

/** The kept logo as a data URI, or null if there is none or its file is gone. */
export async function readLogo(name: string | null): Promise<string | null> {
  const file = name && new File(Paths.document, name);
  return file && file.exists ? `data:image/png;base64,${await file.base64()}` : null;
}

/** Deletes every kept logo but the named ones. */
export function discardLogosExcept(names: (string | null)[]): void {
  for (const entry of Paths.document.list()) {
    if (/^logo-\d+\.png$/.test(entry.name) && !names.includes(entry.name)) entry.delete();
  }
}
