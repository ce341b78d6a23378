import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { size } from '@/constants/tokens';

import { textLayoutProblems } from './text-layout';

const CONTROLS = 'button, a, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';

async function axeFindings(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ iframes: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
}

function smallTargets(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls.flatMap((control) => {
          // A switch is toggled by its whole row.
          const target = control.role === 'switch' ? control.parentElement!.parentElement! : control;
          const { width, height } = target.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.round(Math.min(width, height)) < least
            ? [`small target (${width} by ${height}): ${name}`]
            : [];
        }),
      size.target,
    );
}

/** A list places its rows a moment after it has measured them. */
export const expectTextToSettle = (page: Page) =>
  expect.poll(() => textLayoutProblems(page), { message: page.url() }).toEqual([]);

/** No serious axe finding, no target under 48 points and no spoilt text on the screen. */
export async function expectAccessible(page: Page) {
  expect([...(await axeFindings(page)), ...(await smallTargets(page))], page.url()).toEqual([]);
  await expectTextToSettle(page);
}
