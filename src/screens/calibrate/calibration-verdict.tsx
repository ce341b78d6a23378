import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SimulatorMark } from '@/components/measuring/simulator-controls';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { ValueRow } from '@/components/value-row';
import { useSpoken } from '@/hooks/use-spoken';
import { formatInterval } from '@/lib/alignment/format';
import type { SensorCalibration } from '@/lib/calibration/record';
import { LIMITS } from '@/lib/limits';
import { goBack } from '@/services/go-back';

const QUALITIES = {
  good: { tone: 'good', title: 'Quality: good', message: 'All nine holds agree.' },
  fair: {
    tone: 'caution',
    title: 'Quality: fair',
    message: 'It is usable. A smoother floor and wall, and steadier holds, would make it better.',
  },
} as const;

interface CalibrationVerdictProps {
  calibration: SensorCalibration;
  onAgain: () => void;
}

export function CalibrationVerdict({ calibration, onAgain }: CalibrationVerdictProps): ReactElement {
  useSpoken('Calibrated. Take the wedge off.');
  return (
    <Page
      corner={<SimulatorMark />}
      eyebrow="Calibrate"
      title="Calibrated"
      intro="Take the wedge off. The phone may come out: put it back the same way round."
      footer={<Button label="Continue" icon="arrow-right" onPress={goBack} />}
    >
      <Notice {...QUALITIES[calibration.quality]} />
      <Card>
        <ValueRow label="Camber zero" value={formatInterval(calibration.camberZeroIntervalDeg)} />
        <ValueRow label="Good for" value={`${LIMITS.calibrationDays} days`} />
      </Card>
      {calibration.quality === 'fair' && (
        <Button label="Calibrate again" kind="outline" icon="refresh-cw" onPress={onAgain} />
      )}
    </Page>
  );
}
