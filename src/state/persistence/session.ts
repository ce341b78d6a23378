import type { KeyValueStore } from '@/services/storage/key-value-store';
import type { Platform } from '../platform';
import type { AlignmentDetail } from '../records';
import { useData, type Collections, type DataState, type Singles } from '../store';
import { detailKey, encode, SECURE_KEY } from './format';
import type { Pages } from './pages';
import { WriteQueue, type Write } from './write-queue';

interface Session {
  platform: Platform;
  pages: Record<keyof Collections, Pages>;
  queue: WriteQueue;
}

let session: Session | null = null;

export const storeFor = (platform: Platform, key: string): KeyValueStore =>
  key === SECURE_KEY ? platform.secureStorage : platform.storage;

export function closeSession(): void {
  session?.queue.close();
  session = null;
}

export function openSession(platform: Platform, pages: Session['pages']): void {
  closeSession();
  const queue = new WriteQueue(
    (key) => storeFor(platform, key),
    ({ failing, newlyFailed }) =>
      useData.setState(({ failedSaves }) => ({
        saveFailing: failing,
        failedSaves: failedSaves + Number(newlyFailed),
      })),
  );
  session = { platform, pages, queue };
}

function current(): Session {
  if (session === null) throw new Error('The stored data is not open.');
  return session;
}

export const platform = (): Platform => current().platform;

/** Tries every waiting write now. Resolves to whether all is saved. */
export async function saveNow(): Promise<boolean> {
  await session?.queue.flush();
  return !useData.getState().saveFailing;
}

/** A null detail is removed. */
export type Change = Partial<Collections & Singles> & { details?: Record<string, AlignmentDetail | null> };

/**
 * Applies a change in memory at once and saves it in the background, in the order of its properties.
 * The app can stop between any two writes, so that order matters.
 */
export function commit(change: Change): void {
  const { pages, queue } = current();
  const { details, unreadKeys } = useData.getState();
  const next: Partial<DataState> = { ...change, details };
  const writes: Write[] = [];
  for (const name of Object.keys(change) as (keyof Change)[]) {
    if (name === 'details') {
      next.details = { ...details };
      for (const [id, detail] of Object.entries(change.details ?? {})) {
        next.details[id] = detail ?? undefined;
        writes.push({ key: detailKey(id), value: detail && encode(detail) });
      }
    } else if (name === 'vehicles' || name === 'customers' || name === 'alignments') {
      writes.push(...pages[name].update(change[name] ?? []));
    } else {
      writes.push({ key: name, value: encode(change[name]) });
    }
  }
  queue.add(writes.filter(({ key }) => !unreadKeys.includes(key)));
  useData.setState(next);
}
