import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { safeFileName } from '@/lib/file-name';

type Words = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Screens under the top one stay in the document, so only visible text counts. */
export const shown = (page: Page, words: Words) => page.getByText(words).filter({ visible: true });

/** Waits until the words are on the screen. */
export const see = (page: Page, words: Words, timeout?: number) =>
  shown(page, words).first().waitFor({ timeout });

/** Taps the control with exactly this name, or the one that the pattern matches. An open dialog comes first. */
export async function tap(page: Page, name: Words, role: Role = 'button') {
  const dialog = page.locator('[aria-modal=true]');
  const scope = (await dialog.count()) > 0 ? dialog : page;
  await scope.getByRole(role, { name, exact: true }).click();
}

export const field = (page: Page, name: Words) => page.getByRole('textbox', { name, exact: true });

/** Types into each labeled field. */
export async function fill(page: Page, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
}

export const pathOf = (page: Page) => new URL(page.url()).pathname;

/** Saves a picture when the SCREENSHOTS setting names a folder. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, safeFileName(name, 'png')) });
}

/** The file that the action shares, which a browser downloads. */
export async function sharedFile(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The PDF that the browser makes of what the action sends to the printer. */
export async function printedPdf(page: Page, action: () => Promise<unknown>) {
  const frame = page.locator('#print-frame');
  await frame.evaluateAll((frames) => frames.forEach((earlier) => earlier.remove()));
  await action();
  const html = (await frame.getAttribute('srcdoc'))!;

  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  await sheet.evaluate(() => document.fonts.ready);
  const pdf = await sheet.pdf({ preferCSSPageSize: true, printBackground: true });
  await sheet.close();
  return pdf;
}
