import { expect, test, vi } from 'vitest';

import { readAsset } from '../index';

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

// As in an iOS release build, where an asset stays in the read-only bundle.
vi.mock('expo-sharing', () => ({}));
vi.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///App.app/part.stl' }) }) },
}));
vi.mock('expo-file-system', () => ({
  File: class {
    bytes = () => Promise.reject(new Error('Missing write permission'));
    base64 = async () => Buffer.from(EVERY_BYTE).toString('base64');
  },
}));

test('a bundled file is read byte for byte without write access', async () => {
  expect(await readAsset(1)).toEqual(EVERY_BYTE);
});
