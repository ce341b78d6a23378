import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { AppText } from '@/components/app-text';
import { ShareRecordingButton } from '@/components/measuring/share-recording-button';
import { Section } from '@/components/section';
import { keptRecordings } from '@/services/recordings';

export function RecordingSection(): ReactElement {
  const [files, setFiles] = useState<string[]>([]);
  useFocusEffect(useCallback(() => setFiles(keptRecordings().map(({ fileName }) => fileName)), []));
  return (
    <Section
      title="Recording"
      detail="The raw sensor samples of the last calibration and lap, failed or not. They leave the phone only if you share them."
    >
      <AppText variant="label">
        {files.length > 0 ? `Kept: ${files.join(', ')}` : 'None yet: calibrate or measure first.'}
      </AppText>
      <ShareRecordingButton disabled={files.length === 0} />
    </Section>
  );
}
