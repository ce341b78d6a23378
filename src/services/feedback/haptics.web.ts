/** Simulated readings give no tap. */
export const tap = (): Promise<void> => Promise.resolve();
