import { formatInterval, formatSigned } from '@/lib/alignment/format';
import { deriveResults, type AlignmentResults, type RatedAngle } from '@/lib/alignment/results';
import { GENERIC_SPEC, SPEC_STATE_WORDS } from '@/lib/alignment/spec';
import { AXLES, perAxle, perWheel, WHEELS } from '@/lib/alignment/wheels';
import type { CalibrationOutcome } from '@/lib/calibration/view';
import type { LapMeasurement, LapOutcome } from '@/lib/lap/measurement';
import { printTable, type Row } from '../bench/table';
import type { replayPhoneCheck } from './run';

type PhoneCheck = ReturnType<typeof replayPhoneCheck>;

const resultsOf = (measurement: LapMeasurement): AlignmentResults =>
  deriveResults({ measurement, spec: GENERIC_SPEC, calibrationAgeDays: 0 });

export function lapJson(outcome: LapOutcome): object {
  if (outcome.state === 'failed') return outcome;
  const { wheels, totalToe, thrust, steerAhead, offendingWheel } = resultsOf(outcome.measurement);
  return {
    state: outcome.state,
    reasons: [],
    toe: perWheel((wheel) => wheels[wheel].toe.deg),
    camber: perWheel((wheel) => wheels[wheel].camber.deg),
    totalToe: perAxle((axle) => totalToe[axle].deg),
    totalToeInterval: perAxle((axle) => totalToe[axle].intervalDeg),
    thrust: thrust.deg,
    steerAhead: steerAhead.deg,
    offendingWheel,
    confidence: perWheel((wheel) => wheels[wheel].confidence.level),
  };
}

export function printLap(title: string, outcome: LapOutcome): void {
  if (outcome.state === 'failed') return printReasons(`${title}: no results`, outcome.reasons);
  const { wheels, totalToe, thrust, steerAhead, offendingWheel } = resultsOf(outcome.measurement);
  const row = (value: string, angle: RatedAngle): Row => ({
    value,
    angle: formatSigned(angle.deg),
    '95%': formatInterval(angle.intervalDeg),
    'generic targets': SPEC_STATE_WORDS[angle.state],
    confidence: angle.confidence.level,
  });
  printTable(title, [
    ...AXLES.map((axle) => row(`total toe, ${axle}`, totalToe[axle])),
    ...WHEELS.map((wheel) => row(`toe, ${wheel}`, wheels[wheel].toe)),
    ...WHEELS.map((wheel) => row(`camber, ${wheel}`, wheels[wheel].camber)),
    row(offendingWheel ? `thrust, from ${offendingWheel}` : 'thrust', thrust),
    row('steer-ahead', steerAhead),
  ]);
}

export function printCalibration(title: string, outcome: CalibrationOutcome): void {
  if (outcome.state === 'failed') printReasons(`${title}: refused`, outcome.reasons);
  else printReasons(`${title}: calibrated, quality ${outcome.calibration.quality}`, []);
}

export const phoneCheckJson = (result: PhoneCheck): object => ({
  passed: result.verdict === 'pass',
  reasons: result.reasons,
  gyroNoise: result.gyroNoiseDegPerS ?? null,
  biasStability: result.biasStabilityDegPerS ?? null,
  sampleHz: result.sampleHz ?? null,
});

export function printPhoneCheck(title: string, result: PhoneCheck): void {
  printReasons(`${title}: ${result.verdict === 'pass' ? 'passed' : 'not passed'}`, result.reasons);
  const figures = {
    'noise, °/s RMS': result.gyroNoiseDegPerS,
    'Allan deviation at 1 s, °/s': result.allanDeviationDegPerS,
    'bias stability, °/s': result.biasStabilityDegPerS,
    'sample rate, Hz': result.sampleHz,
  };
  printTable(
    'Figures',
    Object.entries(figures).flatMap(([figure, value]) =>
      value == null ? [] : { figure, value: value.toPrecision(3) },
    ),
  );
}

function printReasons(title: string, reasons: string[]): void {
  console.log([`\n${title}`, ...reasons.map((reason) => `- ${reason}`)].join('\n'));
}
