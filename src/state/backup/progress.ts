/** Takes the share of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** How long work may keep the screen from being drawn. */
const TURN_MS = 40;

/** Gives a function to await between steps. Now and then it reports, and lets the screen have its turn. */
export function paced(onProgress: OnProgress): (fraction: number) => Promise<void> {
  let turnStart = performance.now();
  return async (fraction) => {
    if (performance.now() - turnStart < TURN_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    turnStart = performance.now();
  };
}

/** With every field at its limit, a batch of any kind of record stays under 1 MB. */
const BATCH_SIZE = 20;

export const batches = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
