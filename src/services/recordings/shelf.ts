import { Directory, File, Paths } from 'expo-file-system';

/** The cache outlasts a restart and, unlike Documents on iOS, is never backed up off the phone. */
const folder = (): Directory => new Directory(Paths.cache, 'recordings');

export const shelf = {
  names: (): string[] => (folder().exists ? folder().list() : []).map((entry) => entry.name),
  read: (name: string): Promise<Uint8Array> => new File(folder(), name).bytes(),
  remove: (name: string): void => new File(folder(), name).delete(),
  write(name: string, bytes: Uint8Array): void {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
};
