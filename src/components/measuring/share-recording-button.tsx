import type { ReactElement } from 'react';

import { useTask } from '@/hooks/use-task';
import { useDevice } from '@/services/device';
import { shareFile } from '@/services/files';
import { zipRecordings } from '@/services/recordings';

import { Button } from '../button';

export function ShareRecordingButton({ disabled }: { disabled?: boolean }): ReactElement {
  const name = useDevice().simulated ? 'simulated-recording.zip' : 'recording.zip';
  const [share, busy] = useTask(
    async () => shareFile({ name, mimeType: 'application/zip', content: await zipRecordings() }),
    'The recording could not be shared',
  );
  return (
    <Button
      label="Share the recording"
      kind="outline"
      icon="share-2"
      disabled={disabled}
      busy={busy}
      onPress={share}
    />
  );
}
