/** After a reload, the page that is closing may hold the lock for a moment. */
const PATIENCE_MS = 1000;

let claim: Promise<void> | undefined;

/** Resolves once no other tab holds the stored data. This tab then holds it until it closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    if (!isSecureContext) throw new Error('Open the app over https, or from localhost.');
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    const holdForever = (): Promise<never> => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request('stored-data', holdForever).catch(reject);
  });
  return claim;
}
