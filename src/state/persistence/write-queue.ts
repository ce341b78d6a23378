import type { KeyValueStore } from '@/services/storage/key-value-store';

/** A null value removes the key. */
export interface Write {
  key: string;
  value: string | null;
}

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 30_000;

/**
 * Saves changes one write at a time. A failed write holds back the rest of its own change, but not other
 * changes: on a full phone, a deletion has to get past it.
 */
export class WriteQueue {
  private readonly latest = new Map<string, string | null>();
  /** Changes, as their keys in order: those not yet tried, and those that have failed. */
  private readonly untried: string[][] = [];
  private waiting: string[][] = [];
  private running: Promise<void> = Promise.resolve();
  private retryMs = FIRST_RETRY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    private readonly storeFor: (key: string) => KeyValueStore,
    private readonly onAttempt: (outcome: { failing: boolean; newlyFailed: boolean }) => void,
  ) {}

  add(change: Write[]): void {
    for (const { key, value } of change) this.latest.set(key, value);
    this.untried.push(change.map(({ key }) => key));
    void this.flush();
  }

  /** Resolves once everything added so far has been tried. */
  flush(): Promise<void> {
    this.running = this.running.then(() => this.attempt());
    return this.running;
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.retryTimer);
  }

  private async attempt(): Promise<void> {
    clearTimeout(this.retryTimer);
    const failedKeys = new Set<string>();
    const unfinished: string[][] = [];
    const untried = this.untried.splice(0);
    for (const keys of [...this.waiting, ...untried]) {
      if (!(await this.writeInOrder(keys, failedKeys))) unfinished.push(keys);
    }
    if (this.closed) return;
    this.waiting = unfinished;
    const failing = unfinished.length > 0;
    if (failing) this.retryTimer = setTimeout(() => void this.flush(), this.retryMs);
    this.retryMs = failing ? Math.min(2 * this.retryMs, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
    this.onAttempt({ failing, newlyFailed: untried.some((keys) => unfinished.includes(keys)) });
  }

  private async writeInOrder(keys: string[], failedKeys: Set<string>): Promise<boolean> {
    for (const key of keys) {
      const value = this.latest.get(key);
      if (value === undefined) continue;
      if (this.closed || failedKeys.has(key)) return false;
      try {
        await (value === null ? this.storeFor(key).remove(key) : this.storeFor(key).set(key, value));
      } catch {
        failedKeys.add(key);
        return false;
      }
      if (this.latest.get(key) === value) this.latest.delete(key);
    }
    return true;
  }
}
