import { Directory, File, Paths } from 'expo-file-system';
import type { ListableStore } from './key-value-store';

/** Documents is never purged. `plugins/with-second-copy.js` keeps this folder out of iOS backups. */
const folder = (): Directory => new Directory(Paths.document, 'second-copy');

const EXTENSION = '.txt';

// Not percent-encoding, which a file's URI would undo.
const fileOf = (key: string): File => new File(folder(), key.replaceAll('/', '_') + EXTENSION);
const keyOf = (name: string): string => name.slice(0, -EXTENSION.length).replaceAll('_', '/');

const draftOf = (key: string): File => new File(`${fileOf(key).uri}.draft`);

function discard(file: File): void {
  if (file.exists) file.delete();
}

/** A file for each key. Keys hold only letters, digits, `-` and `/`. */
export const secondCopy: ListableStore = {
  async keys() {
    folder().create({ idempotent: true });
    // `list` would make a native object of each of thousands of files.
    const names = folder()
      .listAsRecords()
      .map(({ uri }) => Paths.basename(uri));
    for (const name of names) if (!name.endsWith(EXTENSION)) new File(folder(), name).delete();
    return names.filter((name) => name.endsWith(EXTENSION)).map(keyOf);
  },
  async get(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  // `write` is not atomic, and `rename` does not replace. A stop leaves the old file, the new one or none.
  async set(key, value) {
    const [file, draft] = [fileOf(key), draftOf(key)];
    draft.write(value);
    discard(file);
    draft.rename(file.name);
  },
  remove: async (key) => discard(fileOf(key)),
};
