import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { openShareSheet } from './index';
import type { IncomingFile, OutgoingFile } from './large-file';

const OUTGOING = 'outgoing';
/** Where expo-document-picker puts its copy of the chosen file. */
const INCOMING = 'DocumentPicker';

function discardFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** These files hold records that the user may since have deleted. */
export function discardTransfers(): void {
  [OUTGOING, INCOMING].forEach(discardFolder);
}

/** Takes the place of the last one, which had to outlast its share sheet. */
export function startFile(name: string, mimeType: string): OutgoingFile {
  discardFolder(OUTGOING);
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ intermediates: true });
  return {
    append(text) {
      // On iOS `write` appends with a call that crashes the app when the disk is full. A handle throws.
      const handle = file.open();
      try {
        handle.offset = handle.size;
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },
    share: () => openShareSheet(file, mimeType),
  };
}

/** Null if the user chose none. Not `File.pickFileAsync`: on Android its file cannot be read in parts. */
export async function pickFile(): Promise<IncomingFile | null> {
  discardFolder(INCOMING);
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return {
    size: file.size,
    async read(start, length) {
      const handle = file.open();
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    // Through a file, because that is native code and Expo's TextDecoder is JavaScript.
    async decode(bytes) {
      const part = new File(Paths.cache, INCOMING, 'part');
      part.write(bytes);
      return part.text();
    },
  };
}
