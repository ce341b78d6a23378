import type { z } from 'zod';
import type { KeyValueStore } from '@/services/storage/key-value-store';
import { decode } from './format';

export type Stored<Value> =
  | { kind: 'found'; value: Value }
  | { kind: 'damaged'; text: string }
  | { kind: 'absent' | 'failed' | 'newer' };

const READ_TRIES = 2;

async function readText(store: KeyValueStore, key: string): Promise<string | null | undefined> {
  for (let tries = 0; tries < READ_TRIES; tries++) {
    const text = await store.get(key).catch(() => undefined);
    if (text !== undefined) return text;
  }
  return undefined;
}

/** Never rejects, and never takes a failed read for an absent value. */
export async function readValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Stored<Value>> {
  const text = await readText(store, key);
  if (text === undefined) return { kind: 'failed' };
  if (text === null) return { kind: 'absent' };
  const decoded = decode(text);
  if (decoded.kind === 'newer') return decoded;
  const parsed = decoded.kind === 'current' ? schema.safeParse(decoded.data) : null;
  return parsed?.success ? { kind: 'found', value: parsed.data } : { kind: 'damaged', text };
}
