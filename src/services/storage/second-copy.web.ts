import type { ListableStore } from './key-value-store';

const cache = (): Promise<Cache> => caches.open('second-copy');

/** In the browser's Cache Storage, which is kept apart from localStorage. */
export const secondCopy: ListableStore = {
  keys: async () => (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  get: async (key) => (await (await cache()).match(`/${key}`))?.text() ?? null,
  set: async (key, value) => (await cache()).put(`/${key}`, new Response(value)),
  remove: async (key) => void (await (await cache()).delete(`/${key}`)),
};
