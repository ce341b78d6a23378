import type { ReactElement, ReactNode } from 'react';

import { updateSettings } from '@/state/settings';
import { useData } from '@/state/store';

import { IconButton } from '../icon-button';
import { Page } from '../page';
import { Row } from '../row';
import { SimulatorMark } from './simulator-controls';

/** The page of a run in progress. It fits a small phone, and scrolls only under very large text. */
export function LivePage({
  back = 'Cancel',
  children,
}: {
  back?: string;
  children: ReactNode;
}): ReactElement {
  const speechOn = useData((data) => data.settings.speechOn);
  const corner = (
    <Row style={{ flexShrink: 1 }}>
      <SimulatorMark />
      <IconButton
        icon={speechOn ? 'volume-2' : 'volume-x'}
        label={speechOn ? 'Turn spoken prompts off' : 'Turn spoken prompts on'}
        onPress={() => updateSettings({ speechOn: !speechOn })}
      />
    </Row>
  );
  return (
    <Page back={back} corner={corner}>
      {children}
    </Page>
  );
}
