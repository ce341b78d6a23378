const files = new Map<string, Uint8Array>();

/** Simulated recordings last as long as the page. */
export const shelf = {
  names: (): string[] => [...files.keys()],
  read: async (name: string): Promise<Uint8Array> => files.get(name) ?? new Uint8Array(),
  remove: (name: string): void => void files.delete(name),
  write: (name: string, bytes: Uint8Array): void => void files.set(name, bytes),
};
