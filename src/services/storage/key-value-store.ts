export interface KeyValueStore {
  /** Null means that the key holds nothing. A read that fails rejects. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface ListableStore extends KeyValueStore {
  keys(): Promise<readonly string[]>;
}
