import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LapBlocker } from '@/state/lap-blocker';

import { Button } from '../button';
import { Notice } from '../notice';
import { Page } from '../page';
import { SimulatorMark } from './simulator-controls';

const REMEDIES = {
  'phone-check': { title: 'Phone Check first', action: 'Run Phone Check', icon: 'smartphone' },
  calibrate: { title: 'Calibrate first', action: 'Calibrate', icon: 'crosshair' },
  plans: { title: 'Choose a plan', action: 'See plans', icon: 'unlock' },
} as const;

/** Stands in for a screen until its remedy is done. The remedy opens on top, so it comes back here. */
export function BlockedPage({ eyebrow, blocker }: { eyebrow: string; blocker: LapBlocker }): ReactElement {
  const { remedy, message } = blocker;
  return (
    <Page
      eyebrow={eyebrow}
      title={remedy ? REMEDIES[remedy].title : 'Not available'}
      corner={<SimulatorMark />}
    >
      <Notice tone="caution" message={message} />
      {remedy && (
        <Button
          label={REMEDIES[remedy].action}
          icon={REMEDIES[remedy].icon}
          onPress={() => router.push(`/${remedy}`)}
        />
      )}
    </Page>
  );
}
