// The native half of expo-file-system, in memory. Like the real one, it refuses a missing folder or file.
export const files = new Map<string, Buffer>();
const folders = new Set<string>();

const ROOTS = { documentDirectory: 'file:///documents/', cacheDirectory: 'file:///cache/' };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const isFolder = (uri) => folders.has(uri) || Object.values(ROOTS).includes(`${uri}/`);

function makeRoomFor(uri, intermediates) {
  if (isFolder(parentOf(uri))) return;
  if (!intermediates) throw new Error(`The folder of ${uri} does not exist`);
  makeRoomFor(parentOf(uri), true);
  folders.add(parentOf(uri));
}

/** As the system or another app puts it there. */
export function putFile(uri, content) {
  makeRoomFor(uri, true);
  files.set(uri, Buffer.from(content));
}

export function eraseFiles() {
  files.clear();
  folders.clear();
}

class FileSystemFile {
  constructor(public uri: string) {}
  validatePath() {}
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} exists`);
    makeRoomFor(this.uri, intermediates);
    files.set(this.uri, Buffer.alloc(0));
  }
  write(content, { encoding = 'utf8' } = {}) {
    makeRoomFor(this.uri, false);
    files.set(this.uri, Buffer.from(content, encoding));
  }
  private read() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri);
  }
  delete() {
    this.read();
    files.delete(this.uri);
  }
  rename(name) {
    const [uri, content] = [`${parentOf(this.uri)}/${name}`, this.read()];
    if (files.has(uri)) throw new Error(`${uri} exists`);
    this.delete();
    files.set((this.uri = uri), content);
  }
  open() {
    const size = this.read().length;
    const handle = {
      size,
      offset: 0,
      readBytes: (length) => new Uint8Array(this.read().subarray(handle.offset, (handle.offset += length))),
      writeBytes: (bytes) => this.write(Buffer.concat([this.read().subarray(0, handle.offset), bytes])),
      close() {},
    };
    return handle;
  }
  async bytes() {
    return new Uint8Array(this.read());
  }
  async text() {
    return this.read().toString();
  }
  async base64() {
    return this.read().toString('base64');
  }
}

class FileSystemDirectory {
  private readonly path: string;
  constructor(public uri: string) {
    this.path = uri.replace(/\/$/, '');
  }
  validatePath() {}
  get exists() {
    return isFolder(this.path);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    makeRoomFor(this.path, intermediates);
    folders.add(this.path);
  }
  delete() {
    for (const all of [files, folders]) {
      for (const uri of all.keys()) if (`${uri}/`.startsWith(`${this.path}/`)) all.delete(uri);
    }
  }
  listAsRecords() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...files.keys(), ...folders]
      .filter((uri) => parentOf(uri) === this.path)
      .map((uri) => ({ uri, isDirectory: folders.has(uri) }));
  }
}

export const FileSystem = { ...ROOTS, FileSystemFile, FileSystemDirectory };
