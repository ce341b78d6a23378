import { expect, test, vi } from 'vitest';
import { appStorage } from '../app-storage';

// As on iOS: reading a key whose file is gone drops it from the manifest.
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
        if (key === 'bad') manifest.delete(key);
        return manifest.get(key) ?? null;
      },
    },
  };
});

test('a value that has gone missing is never taken for absent, but a removed one is', async () => {
  await appStorage.keys();
  await expect(appStorage.get('bad')).rejects.toThrow('gone missing');
  await expect(appStorage.get('bad')).rejects.toThrow('gone missing');
  expect(await appStorage.get('good')).toBe('text');
  await appStorage.remove('good');
  expect(await appStorage.get('good')).toBeNull();
  expect(await appStorage.keys()).toEqual(['bad']);
});
