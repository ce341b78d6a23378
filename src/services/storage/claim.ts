/** A phone runs one copy of the app, so the stored data is always its own. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
