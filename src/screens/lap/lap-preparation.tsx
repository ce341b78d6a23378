import { differenceInHours } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CarDiagram } from '@/components/car-diagram';
import { Card } from '@/components/card';
import { type ListPoint, PointList } from '@/components/measuring/point-list';
import { SimulatorControls, SimulatorMark } from '@/components/measuring/simulator-controls';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { ProngMarkRow } from '@/components/prong-mark-row';
import { Row } from '@/components/row';
import { voidCalibration } from '@/state/gauge';
import { useData } from '@/state/store';

const STEERING: ListPoint = {
  icon: 'life-buoy',
  title: 'Steering wheel centered and held',
  detail: 'Tie or clamp it, and keep out of the car.',
};
const CHOCKS: ListPoint = {
  icon: 'triangle',
  title: 'Chocks in, parking brake on',
  detail: 'On level, firm ground.',
};

const FIRST_LAP: ListPoint[] = [
  { icon: 'thermometer', title: 'Tire pressures set', detail: 'To the figures on the door frame.' },
  {
    icon: 'disc',
    title: 'Hubcaps off, lips clean',
    detail: 'A grain of grit under a prong spoils a reading.',
  },
  {
    icon: 'arrow-up',
    title: 'Roll forward to settle',
    detail: 'A car’s length, straight ahead, braking gently.',
  },
  STEERING,
  CHOCKS,
];

const RIM_CHECK: ListPoint[] = [
  {
    icon: 'edit-3',
    title: 'Mark the top of one tire',
    detail: 'With chalk or tape. Adjust nothing, and add no load.',
  },
  {
    icon: 'rotate-cw',
    title: 'Roll forward half a wheel turn',
    detail: 'Chocks out, straight ahead, until the mark is at the bottom. For a second try, leave it there.',
  },
  { icon: 'disc', title: 'Clean the lips again', detail: 'The prongs now touch the other half of each rim.' },
  STEERING,
  CHOCKS,
];

function recalibrate(): void {
  voidCalibration();
  router.push('/calibrate');
}

function StillInBracket(): ReactElement {
  return (
    <Notice
      icon="smartphone"
      title="Has the phone stayed in the bracket?"
      message="If it came out or shifted after calibrating, camber will be wrong."
    >
      <Button label="No: calibrate again" kind="outline" onPress={recalibrate} />
    </Notice>
  );
}

interface LapPreparationProps {
  vehicleName: string;
  rimCheck: boolean;
  onStart: () => void;
}

export function LapPreparation({ vehicleName, rimCheck, onStart }: LapPreparationProps): ReactElement {
  // An hour on, a phone has most likely been taken out to be used, so that question comes first.
  const justCalibrated = useData(
    ({ calibration }) => calibration !== null && differenceInHours(new Date(), calibration.takenAt) < 1,
  );
  return (
    <Page
      corner={<SimulatorMark />}
      eyebrow={vehicleName}
      title={rimCheck ? 'Rim check' : 'Before the lap'}
      intro={
        rimCheck
          ? 'A second lap, on the other half of each rim, takes a bent rim out of the results.'
          : undefined
      }
      footer={
        <Button label={rimCheck ? 'Start the rim check' : 'Start the lap'} icon="play" onPress={onStart} />
      }
    >
      {!justCalibrated && <StillInBracket />}
      <PointList points={rimCheck ? RIM_CHECK : FIRST_LAP} />
      <Card>
        <Row>
          <CarDiagram lit="FL" height={150} />
          <View style={{ flex: 1, gap: 4 }}>
            <AppText variant="strong">Start at the front left</AppText>
            <AppText variant="small" tone="muted">
              Left as seen from the driver’s seat. Walk to the rear and on around, twice, keeping the car on
              your left.
            </AppText>
            <AppText variant="small" tone="muted">
              Thumbs in the two dishes. Keep still through the beep, and move on at the second tone.
            </AppText>
          </View>
        </Row>
      </Card>
      <Notice
        icon="fast-forward"
        message="Walk briskly between holds: time in the hand costs accuracy. To pause, lay the bracket on the floor."
      />
      <ProngMarkRow />
      {justCalibrated && <StillInBracket />}
      <SimulatorControls />
    </Page>
  );
}
