import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { sampleMeasurement } from '@/state/dev/sample-data';

import { PATHS } from '../support/routes';
import { open, shows, tap } from './support/app';

const SHOP = {
  plan: 'mech_pro',
  vehicles: [{ customerId: 'customer-1' }],
  customers: [{}],
  alignments: [
    { label: 'before', measurement: sampleMeasurement({ FL: 0.25, RL: 0.2 }) },
    { label: 'after' },
  ],
};

test.each(PATHS)('%s draws', async (path) => {
  const app = await open(path, SHOP);
  expect(app.getPathname()).toBe(path);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(shows(/^No such |^Something went wrong|^Could not be read/)).toBe(false);
});

test('a value of the results opens its sheet', async () => {
  await open('/alignment/alignment-1', SHOP);
  await tap(/total toe/i);
  await tap('Close');
  expect(shows(/^Close$/)).toBe(false);
});
