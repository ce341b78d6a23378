import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/services/toast';
import { devicePlatform } from '@/state/device-platform';
import { loadData } from '@/state/launch';
import { saveNow } from '@/state/persistence/session';
import { useData } from '@/state/store';

import { Button } from './button';
import { askToConfirm } from './confirm-dialog';
import { Notice } from './notice';
import { Page } from './page';
import { describeKeys } from './storage-notice';

async function goOnWithoutUnread(): Promise<void> {
  // AsyncStorage on iOS unlists a file that it could not read with its next write of any key.
  const confirmed = await askToConfirm({
    title: 'Go on without it?',
    message: 'The phone may then lose that part for good. Restart the phone first, if you have not.',
    confirmLabel: 'Go on',
    destructive: true,
  });
  if (confirmed) await loadData(devicePlatform, { withoutUnread: true });
}

/** Loads the stored data, and shows the app only once it is safe to change. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const status = useData((data) => data.status);
  const unreadKeys = useData((data) => data.unreadKeys);
  const failedSaves = useData((data) => data.failedSaves);

  useEffect(() => {
    // After a crash screen the gate mounts again, and memory may hold changes that are not yet saved.
    if (useData.getState().status !== 'ready') void loadData(devicePlatform);
    const subscription = AppState.addEventListener('change', () => void saveNow());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (failedSaves > 0) showToast('error', 'Could not save. Keep the app open: it will try again.');
  }, [failedSaves]);

  if (status === 'ready') return children;
  if (status === 'loading') return null;
  if (status === 'newer') {
    return (
      <Page
        back={false}
        eyebrow="Saved data"
        title="Update the app"
        intro="The data on this phone was saved by a newer version of the app, and this version cannot read it."
      >
        <Notice message="Nothing has been changed. Install the update over this version; removing the app would delete your data." />
      </Page>
    );
  }
  return (
    <Page
      back={false}
      eyebrow="Saved data"
      title="Could not be read"
      intro="Nothing has been changed. Try again. If that fails, restart the phone and open the app."
    >
      {unreadKeys.length > 0 && <Notice tone="caution" message={`Not read: ${describeKeys(unreadKeys)}.`} />}
      <Button label="Try again" icon="refresh-cw" onPress={() => void loadData(devicePlatform)} />
      {unreadKeys.length > 0 && (
        <Button label="Go on without it" kind="outline" onPress={() => void goOnWithoutUnread()} />
      )}
    </Page>
  );
}
