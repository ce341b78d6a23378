import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CarPicture } from '@/components/car-diagram';
import { Card } from '@/components/card';
import { SpecStateIcon, STATE_TONES } from '@/components/spec-state-mark';
import { corner, palette, space, tones } from '@/constants/tokens';
import { toeDrawing } from '@/lib/alignment/car-drawing';
import { DIAGRAM_NOTE, steeringWheelPosition } from '@/lib/alignment/findings';
import {
  diameterNote,
  directionOf,
  formatInterval,
  formatSize,
  type ToeDisplay,
} from '@/lib/alignment/format';
import type { RatedAngle } from '@/lib/alignment/results';
import { SPEC_STATE_WORDS, type SpecState } from '@/lib/alignment/spec';
import { capitalized, wheelTitle } from '@/lib/alignment/values';
import type { Axle, Wheel } from '@/lib/alignment/wheels';

import type { ShownResults } from './shown-results';

/** The figures must stay beside their wheels. Each is repeated below, at any text size. */
const LARGEST_SCALE = 1.15;

const CAR_HEIGHT = { perScreenWidth: 0.62, most: 300 };

interface ReadoutProps {
  label: string;
  angle: RatedAngle;
  toeDisplay: ToeDisplay;
  /** An axle's total runs across the card; a wheel's toe stands beside the car. */
  across?: boolean;
}

function Readout({ label, angle, toeDisplay, across }: ReadoutProps): ReactElement {
  const tone = STATE_TONES[angle.state];
  const size = formatSize(angle.deg, toeDisplay);
  const direction = directionOf('toe', angle.deg, toeDisplay);
  const interval = formatInterval(angle.intervalDeg, toeDisplay);
  const text = { maxFontSizeMultiplier: LARGEST_SCALE, centered: !across };
  const { border, fill } = tones[tone];

  const name = (
    <View style={styles.name}>
      <SpecStateIcon state={angle.state} size={across ? 18 : undefined} />
      <AppText variant={across ? 'strong' : 'label'} tone={across ? 'neutral' : 'muted'} {...text}>
        {label}
      </AppText>
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${size} ${direction}, ${interval}. ${SPEC_STATE_WORDS[angle.state]}.`}
      style={across ? [styles.total, { borderColor: border, backgroundColor: fill }] : styles.wheel}
    >
      {name}
      <AppText variant="heading" tone={tone} {...text} style={across && styles.totalFigure}>
        {size}
      </AppText>
      <View>
        <AppText variant="label" {...text}>
          {direction}
        </AppText>
        <AppText variant="small" tone="muted" digits {...text}>
          {interval}
        </AppText>
      </View>
    </View>
  );
}

function Fact({ label, state, text }: { label: string; state: SpecState; text: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}. ${SPEC_STATE_WORDS[state]}.`}
      style={styles.fact}
    >
      <View style={styles.name}>
        <SpecStateIcon state={state} />
        <AppText variant="label" tone="muted" maxFontSizeMultiplier={LARGEST_SCALE}>
          {label}
        </AppText>
      </View>
      <AppText variant="strong" tone={STATE_TONES[state]} centered maxFontSizeMultiplier={LARGEST_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

/** The car from above, with each wheel's toe beside it and each axle's total at its end. */
export function ToeOverview({ results, toeDisplay }: ShownResults): ReactElement {
  const { thrust, offendingWheel, steerAhead } = results;
  const blame = thrust.state === 'in' ? '' : ` · ${offendingWheel}`;
  const { width } = useWindowDimensions();
  const total = (axle: Axle): ReactElement => (
    <Readout
      across
      label={`${capitalized(axle)} total`}
      angle={results.totalToe[axle]}
      toeDisplay={toeDisplay}
    />
  );
  const side = (wheels: Wheel[]): ReactElement => (
    <View style={styles.side}>
      {wheels.map((wheel) => (
        <Readout
          key={wheel}
          label={wheelTitle(wheel)}
          angle={results.wheels[wheel].toe}
          toeDisplay={toeDisplay}
        />
      ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      {total('front')}
      <View style={styles.car}>
        {side(['FL', 'RL'])}
        <CarPicture
          shapes={toeDrawing(results)}
          label="Car from above, showing each wheel’s toe"
          height={Math.min(width * CAR_HEIGHT.perScreenWidth, CAR_HEIGHT.most)}
        />
        {side(['FR', 'RR'])}
      </View>
      {total('rear')}
      <View style={styles.car}>
        <Fact
          label="Thrust"
          state={thrust.state}
          text={
            offendingWheel
              ? `${formatSize(thrust.deg)} ${thrust.deg > 0 ? 'right' : 'left'}${blame}`
              : 'straight'
          }
        />
        <Fact label="Steering wheel" state={steerAhead.state} text={steeringWheelPosition(results)} />
      </View>
      <AppText variant="small" tone="muted" centered>
        {DIAGRAM_NOTE} {diameterNote(toeDisplay)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: palette.bar, padding: 8, gap: space.tight },
  car: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-around' },
  fact: { flex: 1, alignItems: 'center', paddingVertical: 2 },
  wheel: { alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: corner.medium,
    borderWidth: 1,
  },
  totalFigure: { marginLeft: 'auto', flexShrink: 0, fontSize: 38, lineHeight: 42 },
});
