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

test('text typed to find a customer adds none, and every namesake is listed', async () => {
  const customers = ['555-0101', '555-0102', '(555) 444-5555'].map((phone) => ({
    name: 'José Núñez',
    phone,
  }));
  const page = await openApp('/vehicle/vehicle-1', { storage: seed({ plan: 'mech_pro', customers }) });
  await tap(page, 'Edit vehicle');
  await field(page, 'Find or add a customer').fill('Jose Nunez');
  await tap(page, 'Save');
  await see(page, /Tap a customer, add a new one/);
  expect(await shown(page, /^José Núñez · /).count()).toBe(3);
  await screenshot(page, 'namesakes');

  await field(page, 'Find or add a customer').fill('4445555');
  expect(await shown(page, 'Add as a new customer').count()).toBe(0);
  await tap(page, 'José Núñez · (555) 444-5555');
  await tap(page, 'Save');
  await tap(page, 'José Núñez Customer');
  await page.waitForURL('**/customers/customer-3');

  await tap(page, 'Add vehicle');
  await tap(page, 'Unlink José Núñez');
  await fill(page, { Make: 'Saab', 'Find or add a customer': 'Customer D' });
  await tap(page, 'Add as a new customer');
  await screenshot(page, 'new customer');
  await tap(page, 'Save');
  await tap(page, 'Customer D Customer');
  await see(page, 'Saab');
  await page.goto('/customers');
  await see(page, 'Customer D');
  expect(await shown(page, /N[uú][nñ]ez|4445555/).count()).toBe(3);
});

test('Back never lands on a deleted customer', async () => {
  const storage = seed({ plan: 'mech_pro', customers: [{}, {}], vehicles: [{ customerId: 'customer-1' }] });
  const page = await openApp('/customers', { storage });
  for (const name of ['Customer A', /^Car A/, 'Customer A Customer']) await tap(page, name);
  await screenshot(page, 'customer');
  await tap(page, 'Delete customer');
  await tap(page, 'Delete');
  await page.waitForURL('**/vehicle/vehicle-1');
  await tap(page, 'Back');
  await see(page, 'Customer B');
  await page.waitForURL('**/customers');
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
  expect((await shown(page, 'Delete customer').boundingBox()).y).toBeLessThan(500);

  for (const name of ['Back', 'Add customer']) await tap(page, name);
  await fill(page, { Name: 'Added' });
  await tap(page, 'Save');
  await see(page, 'Edit customer');
  await tap(page, 'Back');
  await field(page, 'Search customers').waitFor();
  await see(page, 'Added');
});
