import { expect, test } from 'vitest';

import { field, screenshot, see, shown, tap } from './support/actions';
import { openApp } from './support/browser';
import { seed } from './support/seed';

test('a customer is added, given a vehicle and deleted, and the vehicle stays', async () => {
  const page = await openApp('/more', { storage: seed({ plan: 'mech_pro', vehicles: [] }) });
  await see(page, 'Plan and shop');
  await screenshot(page, 'more');
  await tap(page, /Customers/);
  await tap(page, 'Add customer');
  await field(page, 'Email (optional)').fill('nobody');
  await tap(page, 'Save');
  await see(page, 'Enter a name.');
  await see(page, /An address looks like/);
  await field(page, 'Name').fill('Customer A');
  await field(page, 'Email (optional)').fill(' a@example.com ');
  await tap(page, 'Save');

  await see(page, 'a@example.com');
  await tap(page, /Customer A/);
  await screenshot(page, 'customer');
  await tap(page, 'Add vehicle');
  await field(page, 'Make').fill('Saab');
  await tap(page, 'Save');
  await see(page, /No result yet/);
  await see(page, 'Customer A');
  await tap(page, 'Back');
  await see(page, 'Saab');

  await tap(page, 'Delete customer');
  await tap(page, 'Delete');
  await see(page, 'Add your first customer');
  await page.goto('/');
  await see(page, 'Saab');
  expect(await shown(page, /Customer A/).count()).toBe(0);
});

test('the vehicle form finds a customer or adds one', async () => {
  const page = await openApp('/vehicle/vehicle-1', {
    storage: seed({ plan: 'mech_yearly', customers: Array(9).fill({}) }),
  });
  await tap(page, 'Edit vehicle');
  await field(page, 'Find or add a customer').fill('customer b');
  await screenshot(page, 'picker');
  await tap(page, 'Customer B');
  await tap(page, 'Unlink Customer B');
  await field(page, 'Find or add a customer').fill('Customer Z');
  await tap(page, 'Save');
  await see(page, /Choose or add the customer/);
  await tap(page, 'Add as a new customer');
  await tap(page, 'Save');
  await tap(page, 'Customer Z Customer');
  await see(page, 'Car A');
});

test('without a Mechanic plan, Customers and Shop Profile lead to Plans', async () => {
  const page = await openApp('/', { storage: seed({ plan: 'garage' }) });
  for (const path of ['/customers', '/customers/new', '/shop-profile']) {
    await page.goto(path);
    await tap(page, 'See plans');
    await page.waitForURL('**/plans');
  }
});

test('after a yearly plan ends, customers and extra vehicles can be read but not changed', async () => {
  const storage = seed({
    plan: 'mech_yearly',
    entitlement: { expiresAt: '2020-01-01T00:00:00.000Z' },
    customers: [{ phone: '555 0100' }],
    vehicles: [{}, { customerId: 'customer-1' }],
  });
  const page = await openApp('/customers/customer-1', { storage });
  await see(page, /Your yearly plan has ended/);
  expect(await field(page, 'Phone (optional)').inputValue()).toBe('555 0100');
  expect(await field(page, 'Name').isEditable()).toBe(false);

  await tap(page, /Car B/);
  await see(page, /does not cover this vehicle/);
  expect(await page.getByRole('button', { name: /^(Measure|Edit vehicle|Save)$/ }).count()).toBe(0);
});
