import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { measureSheet } from '@/lib/bracket/__tests__/measure-template';
import { BRACKET_CHECKS } from '@/lib/bracket/checks';

import { expectAccessible } from './support/access';
import { screenshot, see, sharedFile, shown, tap } from './support/actions';
import { openApp } from './support/browser';
import { keepPdf, pdfPages, pdfPaperMm } from './support/pdf';
import { seed } from './support/seed';

const STLS = ['body-x1.stl', 'prong-x3.stl', 'jaw-x1.stl', 'knob-x1.stl', 'wedge-x1.stl'];

function expectCommitted(name: string, bytes: Uint8Array) {
  expect(readFileSync(`assets/bracket/${name}`).equals(bytes), name).toBe(true);
}

async function look(page: Page, name: string) {
  const pictures = page.locator('img').filter({ visible: true });
  await expect
    .poll(() =>
      pictures.evaluateAll((all) => all.every((each) => (each as HTMLImageElement).naturalWidth > 0)),
    )
    .toBe(true);
  await expectAccessible(page);
  await screenshot(page, name);
}

const answer = (page: Page, question: string, name: 'Yes' | 'No') =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();

/** The address is built into the app's script, so the test writes one there as a build would. */
function withShop(address: string) {
  return (page: Page) =>
    page.route('**/_expo/static/js/**', async (route) => {
      const script = await (await route.fetch()).text();
      const body = script.replace(/(bracketShopUrl\\*":\\*")[^"\\]*/, `$1${address}`);
      await route.fulfill({ contentType: 'text/javascript', body });
    });
}

test('Print shares the committed files, then leads to assembly', async () => {
  const page = await openApp('/', { storage: seed() });
  await tap(page, /Bracket$/, 'tab');
  for (const fact of ['Time', 'Cost', 'Tools'])
    await expect.poll(() => shown(page, new RegExp(`^${fact}$`)).count()).toBe(3);
  await look(page, 'bracket');

  await tap(page, /Free files/);
  await see(page, 'Why PETG');
  await look(page, 'print');

  const plate = await sharedFile(page, () => tap(page, 'Share or save the 3MF'));
  expectCommitted(plate.name, plate.bytes);
  const parts = unzipSync((await sharedFile(page, () => tap(page, 'Share or save the STLs'))).bytes);
  expect(Object.keys(parts)).toEqual(STLS);
  for (const name of STLS) expectCommitted(name, parts[name]);

  await tap(page, 'Next: assemble');
  await see(page, 'Build the clamp');
  await look(page, 'assemble');
});

test('a file that cannot be read says so, and can be tried again', async () => {
  const page = await openApp('/get-bracket/print', {
    storage: seed(),
    prepare: (blank) =>
      blank.addInitScript(() => {
        const working = window.fetch;
        window.fetch = (url, init) => {
          if (!String(url).endsWith('.3mf')) return working(url, init);
          window.fetch = working;
          return Promise.reject(new Error('Unreadable'));
        };
      }),
  });
  await tap(page, 'Share or save the 3MF');
  await see(page, 'The 3MF file could not be shared');
  expect((await sharedFile(page, () => tap(page, 'Share or save the 3MF'))).name).toBe('bracket.3mf');
});

test('Make your own follows the rim size, and its template measures true on both papers', async () => {
  const page = await openApp('/bracket', { storage: seed() });
  await tap(page, /Make your own/);
  await see(page, '47 ± 1 mm');
  await look(page, 'make');

  await tap(page, '14', 'radio');
  await see(page, '61 ± 1 mm');
  await see(page, '2.4 ± 0.04 in');

  for (const [paper, widthMm] of [
    ['A4', 210],
    ['Letter', 215.9],
  ] as const) {
    await tap(page, paper, 'radio');
    const { name, bytes } = await sharedFile(page, () => tap(page, 'Share or save the template'));
    keepPdf(bytes, name);
    expect(pdfPaperMm(bytes)[0]).toBeCloseTo(widthMm, 1);
    expect(pdfPages(bytes)).toEqual([
      expect.stringContaining('14 in rims: left'),
      expect.stringContaining('14 in rims: right'),
    ]);
    const [left, right] = [measureSheet(bytes, 1), measureSheet(bytes, 2)];
    expect(Math.abs(right.outerFromCentreMm - left.outerFromCentreMm - 280)).toBeLessThan(0.2);
    expect(Math.abs(left.riseMm - 61)).toBeLessThan(0.2);
  }

  await tap(page, 'Next: check the bracket');
  for (const { question } of BRACKET_CHECKS) await answer(page, question, 'Yes');
  await tap(page, 'Calibrate');
  await see(page, 'Bracket set for 14 in rims');
});

test('Buy with no shop shares an order pack, then leads to assembly', async () => {
  const page = await openApp('/bracket', { storage: seed(), prepare: withShop('') });
  await tap(page, /Least work/);
  await see(page, 'There is no bracket shop yet');
  expect(await shown(page, 'Open the bracket shop').count()).toBe(0);
  await look(page, 'buy');

  const { 'order-sheet.pdf': sheet, ...models } = unzipSync(
    (await sharedFile(page, () => tap(page, 'Share the order pack'))).bytes,
  );
  expect(Object.keys(models)).toEqual(['bracket.3mf', ...STLS]);
  for (const [name, bytes] of Object.entries(models)) expectCommitted(name, bytes);
  keepPdf(sheet, 'order sheet');
  for (const words of ['PETG', 'Layer height', 'Tolerances', ...STLS])
    expect(pdfPages(sheet)[0]).toContain(words);

  await tap(page, 'Next: assemble');
  await see(page, 'Build the clamp');
});

test('Buy with a shop opens it in the browser', async () => {
  const address = 'https://shop.example/bracket';
  const page = await openApp('/get-bracket/buy', { storage: seed(), prepare: withShop(address) });
  await page.route(address, (route) => route.fulfill({ contentType: 'text/html', body: 'The shop’s page' }));
  await see(page, 'Or use any print shop');
  await look(page, 'buy with a shop');
  await tap(page, 'Open the bracket shop');
  await page.waitForURL(address);
});

test('a shop that cannot be opened says so, and the order pack is still there', async () => {
  const page = await openApp('/get-bracket/buy', { storage: seed(), prepare: withShop('shop.example') });
  await tap(page, 'Open the bracket shop');
  await see(page, 'The shop could not be opened');
  await look(page, 'shop failed');
  expect((await sharedFile(page, () => tap(page, 'Share the order pack'))).name).toBe(
    'bracket-order-pack.zip',
  );
});

test('a failed check gives its remedy and holds back Calibrate', async () => {
  const page = await openApp('/get-bracket/check', { storage: seed() });
  const [first, ...rest] = BRACKET_CHECKS;
  for (const { question } of rest) await answer(page, question, 'Yes');
  await answer(page, first.question, 'No');
  await see(page, first.remedy);
  await see(page, '5 of 6 checks passed');
  expect(await page.getByRole('button', { name: 'Calibrate' }).isDisabled()).toBe(true);
  await look(page, 'check');

  await answer(page, first.question, 'Yes');
  await tap(page, 'Calibrate');
  await see(page, 'Start calibration');
});

test('moving the center prong ends the calibration, and only looking does not', async () => {
  const page = await openApp('/bracket', { storage: seed() });
  await tap(page, /Bracket set for 17–18 in/);
  await tap(page, '21–22 in', 'radio');
  await look(page, 'rim size');
  await tap(page, 'Back');
  await tap(page, 'I have not moved it');
  await tap(page, /Home$/, 'tab');
  await see(page, 'Car A');
  expect(await shown(page, /prong has been moved/).count()).toBe(0);

  await tap(page, /Bracket$/, 'tab');
  await tap(page, /Bracket set for 17–18 in/);
  await tap(page, '21–22 in', 'radio');
  await tap(page, 'I have moved the prong');
  await see(page, 'Bracket set for 21–22 in rims');
  await tap(page, /Home$/, 'tab');
  await see(page, /prong has been moved/);
});
