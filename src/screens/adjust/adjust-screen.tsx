import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AlignmentGate } from '@/components/alignment-gate';
import { Button } from '@/components/button';
import { ChoiceCard } from '@/components/choice-card';
import { BlockedPage } from '@/components/measuring/blocked-page';
import { type ListPoint, PointList } from '@/components/measuring/point-list';
import { SimulatorMark } from '@/components/measuring/simulator-controls';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { SwitchRow } from '@/components/switch-row';
import type { MeasuredAlignment } from '@/hooks/use-alignment-results';
import {
  adjustPlan,
  FRONT_WHEELS,
  type FrontWheel,
  instructionFor,
  offersThrustLine,
  REAR_FIRST_ADVICE,
  rearNeedsWork,
} from '@/lib/alignment/adjustment';
import { WHEEL_NAMES } from '@/lib/alignment/wheels';
import { formatMoment } from '@/lib/dates';
import { useDevice } from '@/services/device';
import { useLatestAlignments } from '@/state/alignments';
import { CALIBRATION_MESSAGES, calibrationState } from '@/state/gauge';
import { type LapBlocker, phoneBlocker } from '@/state/lap-blocker';
import { useData } from '@/state/store';
import { vehicleTitle } from '@/state/vehicles';

import { AdjustRun } from './adjust-run';

const preparation = (measuredAt: string): ListPoint[] => [
  {
    icon: 'anchor',
    title: 'The car as it was measured',
    detail: `The rear wheels of ${formatMoment(measuredAt)} are the reference. If the car has moved since, measure again.`,
  },
  {
    icon: 'life-buoy',
    title: 'Steering wheel centered and held',
    detail: 'Chocks in, and the car’s weight on its tires.',
  },
  { icon: 'tool', title: 'Lock nut loosened', detail: 'Tighten it to the maker’s torque when you are done.' },
];

function useGaugeBlocker(): LapBlocker | null {
  const device = useDevice();
  const phone = phoneBlocker(
    useData((data) => data.phoneCheck),
    device,
  );
  const state = calibrationState(
    useData((data) => data.calibration),
    device,
  );
  return phone ?? (state === 'valid' ? null : { remedy: 'calibrate', message: CALIBRATION_MESSAGES[state] });
}

function AdjustPage({ alignment, vehicle, detail, results }: MeasuredAlignment): ReactElement {
  const calibration = useData((data) => data.calibration);
  const display = useData((data) => data.settings.toeDisplay);
  const isLatest = useLatestAlignments().get(vehicle.id)?.id === alignment.id;
  const blocker = useGaugeBlocker();
  const [onThrustLine, setOnThrustLine] = useState(false);
  const [wheel, setWheel] = useState<FrontWheel | null>(null);
  const [visited, setVisited] = useState<FrontWheel[]>([]);

  if (wheel && calibration) {
    const { rimTargetToeDeg: targetToeDeg } = adjustPlan(results, wheel, onThrustLine);
    const measurement = detail.rimCheck ?? detail.measurement;
    return (
      <AdjustRun
        setup={{ calibration, measurement, wheel, targetToeDeg }}
        onLeave={(wasLive) => {
          if (wasLive) setVisited([...visited, wheel]);
          setWheel(null);
        }}
      />
    );
  }
  if (!isLatest) {
    const message = 'This vehicle has been measured since. Adjust from its latest results.';
    return <BlockedPage eyebrow="Adjust" blocker={{ remedy: null, message }} />;
  }
  if (blocker) return <BlockedPage eyebrow="Adjust" blocker={blocker} />;

  const measureAgain = (): void => router.replace(`/vehicle/${vehicle.id}/lap`);
  return (
    <Page
      corner={<SimulatorMark />}
      eyebrow={vehicleTitle(vehicle)}
      title="Adjust"
      intro="Choose a front wheel, and turn its tie rod until the line is green."
      footer={
        visited.length > 0 && <Button label="Check with a new lap" icon="refresh-cw" onPress={measureAgain} />
      }
    >
      {rearNeedsWork(results) && <Notice tone="caution" message={REAR_FIRST_ADVICE} />}
      {FRONT_WHEELS.map((each) => (
        <ChoiceCard
          key={each}
          title={WHEEL_NAMES[each]}
          detail={
            visited.includes(each)
              ? 'Worked on since the lap. Tighten the lock nut, then check with a new lap.'
              : instructionFor(
                  results.wheels[each].toe.deg,
                  adjustPlan(results, each, onThrustLine).targetToeDeg,
                  display,
                ).text
          }
          onPress={() => setWheel(each)}
        />
      ))}
      {offersThrustLine(results) && (
        <SwitchRow
          label="Aim along the thrust line"
          detail="Points both front wheels where the rear axle points, so that the steering wheel ends up centered."
          value={onThrustLine}
          onChange={setOnThrustLine}
        />
      )}
      <PointList points={preparation(alignment.startedAt)} />
    </Page>
  );
}

export const AdjustScreen = (): ReactElement => <AlignmentGate screen={AdjustPage} />;
