import type { Page } from 'playwright-core';

import { tap } from './actions';

/** A plain PNG of this size, as a data URI. */
export const drawLogo = (page: Page, width: number, height: number) =>
  page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = '#1D4ED8';
      pen.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL();
    },
    { width, height },
  );

/** On Shop Profile. */
export async function chooseLogo(page: Page, dataUri: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /Choose a logo|Change logo/),
  ]);
  const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}
