import { beforeEach, expect, test, vi } from 'vitest';

import { openShop } from '../bracket-shop';

const openURL = vi.hoisted(() => vi.fn());
vi.mock('expo-linking', () => ({ openURL }));
vi.mock('expo-constants', () => ({ default: {} }));

beforeEach(() => void openURL.mockReset());

test('the address goes to the browser as it is', async () => {
  openURL.mockResolvedValue(true);
  expect(await openShop('https://shop.example/bracket?from=app')).toBe(true);
  expect(openURL.mock.calls).toEqual([['https://shop.example/bracket?from=app']]);
});

test('a phone with no browser gives a failure, not a crash', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect(await openShop('https://shop.example')).toBe(false);
});

test.each(['', 'shop.example', 'http://shop.example', 'tel:123'])('"%s" is not opened', async (address) => {
  expect(await openShop(address)).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});
