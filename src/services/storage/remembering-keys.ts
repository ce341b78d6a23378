import type { ListableStore } from './key-value-store';

/**
 * AsyncStorage on iOS answers for a value whose file is gone as if it had never been stored. Through this wrapper a
 * key that was listed stays listed and fails to read, so that the user is told.
 */
export function rememberingKeys(store: ListableStore): ListableStore {
  const listed = new Set<string>();
  return {
    async keys() {
      for (const key of await store.keys()) listed.add(key);
      return [...listed];
    },
    async get(key) {
      const value = await store.get(key);
      if (value === null && listed.has(key)) throw new Error(`The value of ${key} has gone missing.`);
      return value;
    },
    set: (key, value) => store.set(key, value),
    async remove(key) {
      await store.remove(key);
      listed.delete(key);
    },
  };
}
