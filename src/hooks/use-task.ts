import { useState } from 'react';

import { showToast } from '@/services/toast';

/** Runs a slow action for a button: gives the function to call and whether it is running, and shows a failure. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    setBusy(true);
    try {
      await task(...args);
    } catch (error) {
      console.warn(failureMessage, error);
      showToast('error', failureMessage);
    } finally {
      setBusy(false);
    }
  }

  return [run, busy];
}
