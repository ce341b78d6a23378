import { type ReactElement, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { AlignmentGate } from '@/components/alignment-gate';
import { Button } from '@/components/button';
import { ChoiceCard } from '@/components/choice-card';
import { askToConfirm } from '@/components/confirm-dialog';
import { LinkRow } from '@/components/link-row';
import { BlockedPage } from '@/components/measuring/blocked-page';
import { type ListPoint, PointList } from '@/components/measuring/point-list';
import { SimulatorMark } from '@/components/measuring/simulator-controls';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import type { MeasuredAlignment } from '@/hooks/use-alignment-results';
import {
  FRONT_WHEELS,
  type FrontWheel,
  lapInstruction,
  REAR_FIRST_ADVICE,
  rearNeedsWork,
} from '@/lib/alignment/adjustment';
import { midpointDeg } from '@/lib/alignment/spec';
import { WHEEL_NAMES } from '@/lib/alignment/wheels';
import { formatMoment } from '@/lib/dates';
import { useDevice } from '@/services/device';
import { measureAgain, openFromVehicle, openRimCheck } from '@/services/vehicle-routes';
import { useLatestAlignments } from '@/state/alignments';
import { adjustBlocker } from '@/state/lap-blocker';
import { markAdjusted } from '@/state/laps';
import { referenceDoubt, rimCheckRefusal, useSinceLap } from '@/state/car-account';
import { useData } from '@/state/store';
import { vehicleTitle } from '@/state/vehicles';

import { AdjustRun } from './adjust-run';

const preparation = (measuredAt: string): ListPoint[] => [
  {
    icon: 'anchor',
    title: 'The car as it was measured',
    detail: `You start at a rear wheel, as measured on ${formatMoment(measuredAt)}. If the car has moved since, measure again.`,
  },
  {
    icon: 'life-buoy',
    title: 'Steering wheel centered and held',
    detail: 'Chocks in, and the car’s weight on its tires.',
  },
  { icon: 'tool', title: 'Lock nut loosened', detail: 'Tighten it to the maker’s torque when you are done.' },
];

const UNMOVED_QUESTION = {
  title: 'Is the car as it was measured?',
  confirmLabel: 'It stands as it did',
  cancelLabel: 'Not sure',
};

const WORKED_ON = 'Worked on since the lap. Tighten the lock nut, then check with a new lap.';
const MAYBE_WORKED_ON = 'The lap’s figure may be out of date. The live line shows where it is now.';

function AdjustPage({ alignment, vehicle, detail, results }: MeasuredAlignment): ReactElement {
  const device = useDevice();
  const calibration = useData((data) => data.calibration);
  const display = useData((data) => data.settings.toeDisplay);
  const latestId = useLatestAlignments().get(vehicle.id)?.id;
  const blocker = useData(useShallow((data) => adjustBlocker(data, { vehicleId: vehicle.id, device })));
  const offersRimCheck = useData((data) => rimCheckRefusal(data, alignment.id) === null);
  const isAdjusted = useSinceLap(alignment).outOfDate === 'adjusted';
  const [wasAdjusted] = useState(isAdjusted);
  const [wheel, setWheel] = useState<FrontWheel | null>(null);
  const [visited, setVisited] = useState<FrontWheel[]>([]);

  async function choose(chosen: FrontWheel): Promise<void> {
    const message = visited.length > 0 ? null : referenceDoubt(useData.getState(), alignment);
    if (message === null || (await askToConfirm({ ...UNMOVED_QUESTION, message }))) setWheel(chosen);
  }

  function whatToTurn(each: FrontWheel): string {
    if (visited.includes(each)) return WORKED_ON;
    if (wasAdjusted) return MAYBE_WORKED_ON;
    return lapInstruction(results, each, display).text;
  }

  if (wheel && calibration) {
    const targetToeDeg = midpointDeg(results.wheels[wheel].toe.range);
    const measurement = detail.rimCheck ?? detail.measurement;
    return (
      <AdjustRun
        setup={{ calibration, measurement, wheel, targetToeDeg }}
        wasLive={visited.includes(wheel)}
        onLive={() => {
          markAdjusted(vehicle.id);
          setVisited([...visited, wheel]);
        }}
        onLeave={() => setWheel(null)}
      />
    );
  }
  if (latestId !== alignment.id) {
    const message = 'This vehicle has been measured since. Adjust from its latest results.';
    const openLatest = (): void => openFromVehicle(vehicle.id, `/alignment/${latestId}`);
    const action = <Button label="Open the latest results" icon="arrow-right" onPress={openLatest} />;
    return <BlockedPage eyebrow="Adjust" blocker={{ remedy: null, message }} action={action} />;
  }
  if (blocker) return <BlockedPage eyebrow="Adjust" blocker={blocker} />;

  const inDoubt = referenceDoubt(useData.getState(), alignment) !== null;
  return (
    <Page
      corner={<SimulatorMark />}
      eyebrow={vehicleTitle(vehicle)}
      title="Adjust"
      intro="Choose a front wheel, and turn its tie rod until the screen is green."
      footer={
        (isAdjusted || inDoubt) && (
          <Button label="Check with a new lap" icon="refresh-cw" onPress={() => measureAgain(vehicle.id)} />
        )
      }
    >
      {rearNeedsWork(results) && <Notice tone="caution" message={REAR_FIRST_ADVICE} />}
      {offersRimCheck && (
        <LinkRow
          icon="disc"
          title="Check the rims first?"
          detail="It cannot be done after adjusting."
          onPress={() => openRimCheck(alignment)}
        />
      )}
      {FRONT_WHEELS.map((each) => (
        <ChoiceCard
          key={each}
          title={WHEEL_NAMES[each]}
          detail={whatToTurn(each)}
          onPress={() => void choose(each)}
        />
      ))}
      <PointList points={preparation(alignment.startedAt)} />
    </Page>
  );
}

export const AdjustScreen = (): ReactElement => <AlignmentGate screen={AdjustPage} />;
