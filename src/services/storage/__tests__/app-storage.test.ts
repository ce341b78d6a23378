import { expect, test, vi } from 'vitest';
import { appStorage } from '../app-storage';

// As on iOS: a failed read drops the key from the manifest.
vi.mock('@react-native-async-storage/async-storage', () => {
  const manifest = new Map([
    ['good', 'text'],
    ['bad', 'text'],
  ]);
  return {
    default: {
      getAllKeys: async () => [...manifest.keys()],
      removeItem: async (key) => manifest.delete(key),
      getItem: async (key) => {
        if (key === 'bad' && manifest.delete(key)) throw new Error('Failed to read storage file.');
        return manifest.get(key) ?? null;
      },
    },
  };
});

test('a value that failed to read is never taken for absent, but a removed one is', async () => {
  await appStorage.keys();
  await expect(appStorage.get('bad')).rejects.toThrow('Failed to read');
  await expect(appStorage.get('bad')).rejects.toThrow('gone missing');
  expect(await appStorage.get('good')).toBe('text');
  await appStorage.remove('good');
  expect(await appStorage.get('good')).toBeNull();
  expect(await appStorage.keys()).toEqual(['bad']);
});
