import { expect, test } from 'vitest';

import { field, fill, screenshot, see, shown, tap } from './support/actions';
import { openApp } from './support/browser';
import { seed } from './support/seed';

test('a customer needs a name, and an email address that looks like one', async () => {
  const page = await openApp('/customers/new', { storage: seed({ plan: 'mech_pro' }) });
  await field(page, 'Email (optional)').fill('nobody');
  await tap(page, 'Save');
  await see(page, 'Enter a name.');
  await see(page, /An address looks like/);
  await fill(page, { Name: 'Customer A', 'Email (optional)': ' a@example.com ' });
  await tap(page, 'Save');
  await see(page, /^a@example.com$/);
});

test('the vehicle form finds a customer, and a typed name that is known adds no second one', async () => {
  const page = await openApp('/vehicle/vehicle-1', {
    storage: seed({ plan: 'mech_yearly', customers: Array(9).fill({}) }),
  });
  await tap(page, 'Edit vehicle');
  await field(page, 'Find or add a customer').fill('customer b');
  await screenshot(page, 'picker');
  await tap(page, 'Customer B');
  await tap(page, 'Unlink Customer B');
  await field(page, 'Find or add a customer').fill('customer c ');
  await see(page, 'Save links your customer of this name.');
  await tap(page, 'Save');
  await tap(page, 'Customer C Customer');
  await page.waitForURL('**/customers/customer-3');
  await see(page, 'Car A');
});

test('a typed name that two customers share links neither until one is chosen', async () => {
  const customers = ['555-0101', '555-0102'].map((phone) => ({ name: 'Customer A', phone }));
  const page = await openApp('/vehicle/vehicle-1', { storage: seed({ plan: 'mech_pro', customers }) });
  await tap(page, 'Edit vehicle');
  await field(page, 'Find or add a customer').fill('Customer A');
  await tap(page, 'Save');
  await see(page, /Several customers have this name/);
  await screenshot(page, 'shared name');
  await tap(page, 'Customer A · 555-0101');
  await tap(page, 'Save');
  await tap(page, 'Customer A Customer');
  await page.waitForURL('**/customers/customer-1');
});

test('without a Mechanic plan, Customers and Shop Profile lead to Plans', async () => {
  const page = await openApp('/', { storage: seed({ plan: 'garage' }) });
  for (const path of ['/customers', '/customers/new', '/shop-profile']) {
    await page.goto(path);
    await tap(page, 'See plans');
    await page.waitForURL('**/plans?for=mechanic');
  }
});

test('500 customers, and a customer’s 500 vehicles, are drawn only near the screen', async () => {
  const customers = [{ name: 'Fleet' }, ...Array(499).fill({})];
  const vehicles = Array(500).fill({ customerId: 'customer-1' });
  const page = await openApp('/customers', { storage: seed({ plan: 'mech_pro', customers, vehicles }) });
  await see(page, 'Customer A');
  expect(await shown(page, /^Customer /).count()).toBeLessThan(100);
  await fill(page, { 'Search customers': 'fleet' });
  await tap(page, 'Fleet');
  await see(page, 'Car A');
  expect(await shown(page, /^Car /).count()).toBeLessThan(100);
});
