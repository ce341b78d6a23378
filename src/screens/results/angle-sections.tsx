import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { DividedCard } from '@/components/divided-card';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { ToeUnitPicker } from '@/components/toe-unit-picker';
import { MEANINGS, steeringText, thrustText, toeFinding } from '@/lib/alignment/findings';
import { formatSize } from '@/lib/alignment/format';
import { camberValue, steerAheadValue, thrustValue, toeValues, wheelsOf } from '@/lib/alignment/values';
import { AXLES } from '@/lib/alignment/wheels';

import { CamberPicture } from './camber-picture';
import type { ShownResults } from './shown-results';
import { SteeringWheelPicture } from './steering-wheel-picture';
import { ValueGauge } from './value-gauge';

export function ToeSection({ results, toeDisplay }: ShownResults): ReactElement {
  return (
    <Section title="Toe" detail={`${MEANINGS.toe} Tap a value for the reasons behind its confidence.`}>
      <ToeUnitPicker />
      {AXLES.map((axle) => (
        <DividedCard key={axle}>
          <AppText>{toeFinding(results, axle, toeDisplay).text}</AppText>
          {toeValues(results, axle).map((value) => (
            <ValueGauge key={value.label} value={value} toeDisplay={toeDisplay} />
          ))}
        </DividedCard>
      ))}
    </Section>
  );
}

export function CamberSection({ results, toeDisplay }: ShownResults): ReactElement {
  return (
    <Section title="Camber" detail={`${MEANINGS.camber} Drawn from behind, exaggerated.`}>
      {AXLES.map((axle) => (
        <DividedCard key={axle}>
          <CamberPicture results={results} axle={axle} />
          {wheelsOf(axle).map((wheel) => (
            <ValueGauge
              key={wheel}
              value={camberValue(results, wheel)}
              toeDisplay={toeDisplay}
              aside={`floor slope ${formatSize(results.wheels[wheel].floorSlopeDeg)}`}
            />
          ))}
        </DividedCard>
      ))}
    </Section>
  );
}

export function ThrustSection({ results, toeDisplay }: ShownResults): ReactElement {
  return (
    <Section title="Thrust and steering" detail={`${MEANINGS.thrust} ${MEANINGS.steerAhead}`}>
      <DividedCard>
        <ValueGauge value={thrustValue(results)} toeDisplay={toeDisplay} />
        <AppText>{thrustText(results)}</AppText>
      </DividedCard>
      <DividedCard>
        <ValueGauge value={steerAheadValue(results)} toeDisplay={toeDisplay} aside="generic target" />
        <Row>
          <SteeringWheelPicture deg={results.steeringWheelDeg} />
          <AppText>
            {steeringText(results)}{' '}
            <AppText tone="muted">(Steering ratio {results.steeringRatio}:1.)</AppText>
          </AppText>
        </Row>
      </DividedCard>
    </Section>
  );
}
