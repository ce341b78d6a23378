import type { PrintJob } from './print-job';

const FRAME_ID = 'print-frame';

/** A browser opens its print dialog on the same HTML, whose `@page` rule gives the paper. */
export async function sharePdf({ html, name }: PrintJob): Promise<void> {
  // The last frame stays until now because some browsers read it while their dialog is open.
  document.getElementById(FRAME_ID)?.remove();

  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}
