import { expect, test } from 'vitest';

import { FREE_ENTITLEMENT } from '../entitlement';
import { offersFor } from '../offers';
import { planRights } from '../rights';

test.each([
  ['free', 1, undefined, 'diyer'],
  ['free', 1, 'vehicle', 'garage'],
  ['free', 1, 'mechanic', 'mech_yearly'],
  ['free', 7, 'vehicle', 'mech_yearly'],
  ['diyer', 1, 'vehicle', 'extra_vehicle'],
  ['diyer', 3, 'vehicle', 'garage'],
  ['garage', 5, 'vehicle', 'extra_vehicle'],
  ['mech_yearly', 3, undefined, 'mech_yearly'],
])('with %s, %i vehicles and a need of %s, Plans leads with %s', (plan, count, need, first) => {
  // A yearly plan with no end date has ended.
  const rights = planRights({ ...FREE_ENTITLEMENT, plan }, new Date());
  expect(offersFor(rights, count, need)[0]).toBe(first);
});
