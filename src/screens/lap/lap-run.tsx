import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';

import { FailedLapPanel } from '@/components/failed-lap-panel';
import { ShareRecordingButton } from '@/components/measuring/share-recording-button';
import { SimulatorMark } from '@/components/measuring/simulator-controls';
import { INTERRUPTIONS, StoppedPage } from '@/components/measuring/stopped-page';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useRun } from '@/hooks/use-run';
import { useSpoken } from '@/hooks/use-spoken';
import type { LapMeasurement, LapOutcome } from '@/lib/lap/measurement';
import { LapSession } from '@/lib/lap/session';
import type { LapView } from '@/lib/lap/view';
import { keepRecording } from '@/services/recordings';
import { showToast } from '@/services/toast';
import { addRimCheck, cancelLap, completeLap, failLap } from '@/state/laps';
import type { Calibration } from '@/state/records';

import { LapGuide } from './lap-guide';

export interface StartedLap {
  /** For a rim check, the alignment that it joins. */
  alignmentId: string;
  rimCheck: boolean;
  calibration: Calibration;
}

const CANCEL_QUESTION = {
  title: 'Cancel this lap?',
  message: 'The readings taken so far are discarded.',
  confirmLabel: 'Discard the lap',
  cancelLabel: 'Keep measuring',
  destructive: true,
};

async function showResults(
  { alignmentId, rimCheck }: StartedLap,
  measurement: LapMeasurement,
): Promise<void> {
  if (!rimCheck) {
    completeLap(alignmentId, measurement);
    return router.replace(`/alignment/${alignmentId}`);
  }
  if (!(await addRimCheck(alignmentId, measurement)))
    showToast('error', 'The rim check could not be joined to its first lap.');
  router.dismissTo(`/alignment/${alignmentId}`);
}

export function LapRun({ lap, onAgain }: { lap: StartedLap; onAgain: () => void }): ReactElement {
  const { alignmentId, rimCheck, calibration } = lap;
  const { view, interruption, session, recording } = useRun<LapSession, LapView>(
    (onCue) => new LapSession(calibration, onCue),
    {
      activity: (started) => ({ kind: 'lap', rimCheck, view: () => started.view() }),
      isOver: ({ outcome, canGoOn }) => outcome !== null && !canGoOn,
    },
  );
  const { outcome } = view;
  const cancelled = outcome ? null : interruption;
  const canGoOn = view.canGoOn && !interruption;
  const reasons = outcome?.state === 'failed' ? outcome.reasons : null;
  const release = useLeaveGuard(!outcome && !interruption, CANCEL_QUESTION);

  // Each verdict is stored once, however many frames show it while one more round is on offer.
  const stored = useRef<LapOutcome['state']>(undefined);
  useEffect(() => {
    const isNew = outcome?.state !== stored.current;
    stored.current = outcome?.state;
    if (!outcome || !isNew) return;
    keepRecording('lap', lap.calibration.id, recording);
    if (outcome.state === 'complete') {
      release();
      void showResults(lap, outcome.measurement);
    } else if (!lap.rimCheck) {
      failLap(lap.alignmentId, outcome.reasons);
    }
  }, [outcome, lap, recording, release]);

  // Neither touches a lap that has its outcome, nor the first lap of a rim check.
  useEffect(() => () => cancelLap(alignmentId), [alignmentId]);
  useEffect(() => {
    if (cancelled) cancelLap(alignmentId);
  }, [cancelled, alignmentId]);

  useSpoken(
    reasons &&
      `Lap inconsistent. ${reasons[reasons.length - 1]} ${canGoOn ? 'Walk on for one more round.' : ''}`,
  );

  if (cancelled) {
    return (
      <StoppedPage
        eyebrow="Measure"
        title="Lap cancelled"
        reasons={[INTERRUPTIONS[cancelled]]}
        onAgain={onAgain}
      />
    );
  }
  if (!reasons) return <LapGuide view={view} onRetry={() => session.retry()} />;
  return (
    <Page corner={<SimulatorMark />}>
      <FailedLapPanel
        reasons={reasons}
        onRemeasure={onAgain}
        onOneMoreRound={canGoOn ? () => session.oneMoreRound() : undefined}
      >
        {interruption === 'silence' && <Notice tone="caution" message={INTERRUPTIONS.silence} />}
        {rimCheck && (
          <Notice message="The first lap’s results stand. Re-measure with the car where it is now: do not roll it again." />
        )}
        {/* Packing the file is heavy work, and the share sheet stops Android's sensors. */}
        {!canGoOn && <ShareRecordingButton />}
      </FailedLapPanel>
    </Page>
  );
}
