import { detailKey, numberedKeys, SECURE_KEY, setAsideKey } from './persistence/format';
import { closeSession, commit, openSession, storeFor } from './persistence/session';
import { takeSnapshot, type Snapshot } from './persistence/snapshot';
import { freeAlignmentSpent } from './plan';
import type { Platform } from './platform';
import type { Alignment } from './records';
import { INITIAL_DATA, useData } from './store';

/** Copies damaged records to keys of their own. A key whose copy fails is left as it is, like an unread one. */
async function setAside(platform: Platform, { keys, damage, unreadKeys }: Snapshot): Promise<string[]> {
  const earlier = numberedKeys(keys, 'set-aside');
  const from = earlier.map(({ rest }) => rest);
  let index = (earlier.at(-1)?.index ?? -1) + 1;
  for (const { text, repair } of damage) {
    const store = storeFor(platform, repair.key);
    try {
      await platform.storage.set(setAsideKey(index++, repair.key), text);
      from.push(repair.key);
      await (repair.value === null ? store.remove(repair.key) : store.set(repair.key, repair.value));
    } catch {
      unreadKeys.push(repair.key);
    }
  }
  return from;
}

/** Puts right what a stop in the middle of a lap, or between two writes, left behind. */
function settleInterrupted(keys: ReadonlySet<string>): void {
  const { alignments } = useData.getState();
  const lacksReadings = ({ id, state }: Alignment): boolean =>
    state === 'complete' && !keys.has(detailKey(id));
  const interrupted = new Set(alignments.filter((lap) => lap.state === 'in_progress' || lacksReadings(lap)));
  const settled = alignments.map((lap): Alignment =>
    interrupted.has(lap) ? { ...lap, state: 'cancelled', confidence: null } : lap,
  );
  useData.setState({ unfinishedSaves: [...interrupted].filter(lacksReadings).length });
  commit({
    details: Object.fromEntries([...interrupted].map(({ id }) => [id, null])),
    alignments: settled,
    ...freeAlignmentSpent(settled),
  });
}

/**
 * Reads everything but the laps' details, and ends with `status` set. If a read fails nothing is opened, unless
 * the user has chosen to go on without it.
 */
export async function loadData(platform: Platform, { withoutUnread = false } = {}): Promise<void> {
  closeSession();
  useData.setState(INITIAL_DATA);
  const snapshot = await takeSnapshot(platform).catch(() => null);
  if (snapshot?.hasNewer) return useData.setState({ status: 'newer' });
  if (snapshot === null || (snapshot.unreadKeys.length > 0 && !withoutUnread)) {
    return useData.setState({ status: 'unreadable', unreadKeys: snapshot?.unreadKeys ?? [] });
  }
  const setAsideFrom = await setAside(platform, snapshot);
  const { data, unreadKeys } = snapshot;
  if (unreadKeys.includes(SECURE_KEY)) data.entitlement = null;
  openSession(platform, snapshot.pages);
  useData.setState({ ...data, unreadKeys, setAsideFrom });
  settleInterrupted(new Set(snapshot.keys));
  useData.setState({ status: 'ready' });
}
