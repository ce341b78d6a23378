import { beforeEach, expect, test, vi } from 'vitest';
import { secondCopy } from '../second-copy';

const disk = vi.hoisted(() => ({ files: new Map(), isFull: false }));

// As expo-file-system's native code: a write can stop halfway, and `rename` and `delete` are strict.
vi.mock('expo-file-system', () => {
  const basename = (uri) => uri.split('/').at(-1);
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = basename(this.uri);
    }
  }
  class File extends Entry {
    get exists() {
      return disk.files.has(this.uri);
    }
    text = async () => disk.files.get(this.uri);
    write(text) {
      disk.files.set(this.uri, disk.isFull ? text.slice(0, 1) : text);
      if (disk.isFull) throw new Error('No space left');
    }
    delete() {
      if (!disk.files.delete(this.uri)) throw new Error('No such file');
    }
    rename(name) {
      const uri = this.uri.replace(this.name, name);
      if (disk.files.has(uri)) throw new Error('It already exists');
      disk.files.set(uri, disk.files.get(this.uri));
      this.delete();
    }
  }
  class Directory extends Entry {
    create() {}
    listAsRecords = () => [...disk.files.keys()].map((uri) => ({ uri }));
  }
  return { File, Directory, Paths: { document: 'file:///Documents', basename } };
});

beforeEach(() => void Object.assign(disk, { files: new Map(), isFull: false }));

test('each key is one file in the folder that iOS does not back up', async () => {
  await secondCopy.set('lap/a-1', 'old');
  await secondCopy.set('lap/a-1', 'new');
  expect([...disk.files]).toEqual([['file:///Documents/second-copy/lap_a-1.txt', 'new']]);
  expect(await secondCopy.keys()).toEqual(['lap/a-1']);
  await secondCopy.remove('lap/a-1');
  await secondCopy.remove('lap/a-1');
  expect([await secondCopy.get('lap/a-1'), disk.files.size]).toEqual([null, 0]);
});

test('a write that stops halfway leaves the old value, and its draft is cleared at launch', async () => {
  await secondCopy.set('settings', 'old');
  disk.isFull = true;
  await expect(secondCopy.set('settings', 'new')).rejects.toThrow();
  expect([await secondCopy.get('settings'), await secondCopy.keys()]).toEqual(['old', ['settings']]);
  expect(disk.files.size).toBe(1);
});
