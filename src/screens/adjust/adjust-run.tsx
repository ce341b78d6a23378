import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/button';
import { HoldGauges } from '@/components/measuring/hold-gauges';
import { HoldPrompt } from '@/components/measuring/hold-prompt';
import { HoldStatus } from '@/components/measuring/hold-status';
import { LivePage } from '@/components/measuring/live-page';
import { SpotPictures } from '@/components/measuring/spot-pictures';
import { INTERRUPTIONS, StoppedPage } from '@/components/measuring/stopped-page';
import { useRun } from '@/hooks/use-run';
import { useSpoken } from '@/hooks/use-spoken';
import { AdjustSession } from '@/lib/adjust/session';
import type { AdjustView } from '@/lib/adjust/view';
import { WHEEL_NAMES } from '@/lib/alignment/wheels';

import { LiveLine } from './live-line';

interface AdjustRunProps {
  setup: ConstructorParameters<typeof AdjustSession>[0];
  /** This wheel's line has been on the screen, so its tie rod may have been turned. */
  wasLive: boolean;
  onLive: () => void;
  onLeave: () => void;
}

/** Where the bracket is wanted, while there is no live line. */
function PlacingGuide({ view }: { view: AdjustView }): ReactElement {
  const title = `${WHEEL_NAMES[view.wheel]} wheel`;
  const detail =
    view.stage === 'reference'
      ? (view.referenceReason ?? 'The rear comes first, as a reference. Prongs on the lip, at the top.')
      : 'Go straight there, and keep the prongs on the lip.';
  useSpoken(`${title}. ${detail}`);
  return (
    <>
      <HoldPrompt
        stage={view.stage === 'reference' ? 'Adjust · Reference' : 'Adjust'}
        title={title}
        detail={detail}
      />
      <SpotPictures wheel={view.wheel} spot="wheel" />
      <HoldGauges view={view} />
      <HoldStatus {...view} />
    </>
  );
}

export function AdjustRun({ setup, wasLive, onLive, onLeave }: AdjustRunProps): ReactElement {
  const { view, interruption } = useRun<AdjustSession, AdjustView>(
    (onCue) => new AdjustSession(setup, onCue),
    {
      activity: (session) => ({ kind: 'adjust', wheel: setup.wheel, view: () => session.view() }),
      isOver: ({ failure }) => failure !== null,
    },
  );
  const isLive = view.live !== null;
  useEffect(() => {
    if (isLive && !wasLive) onLive();
  }, [isLive, wasLive, onLive]);

  const stop = interruption ? INTERRUPTIONS[interruption] : view.failure;
  if (stop) return <StoppedPage eyebrow="Adjust" title="Adjust stopped" reasons={[stop]} onAgain={onLeave} />;
  return (
    <LivePage back="Results">
      {view.live ? (
        <LiveLine view={view} live={view.live} wheel={setup.wheel} />
      ) : (
        <PlacingGuide view={view} />
      )}
      {wasLive && (
        <Button
          label="Done with this wheel"
          kind={view.live?.green ? 'primary' : 'outline'}
          onPress={onLeave}
        />
      )}
    </LivePage>
  );
}
