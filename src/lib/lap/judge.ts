import { WHEEL_NAMES, type Wheel } from '../alignment/wheels';
import { mountOf } from '../calibration/mount';
import { POSE_DOUBT, priorFrom } from '../calibration/priors';
import type { SensorCalibration } from '../calibration/record';
import { SENSORS_DISAGREE } from '../capture/faults';
import type { HoldCapture } from '../capture/hold-capture';
import type { Segment, Segments } from '../inertial/evidence';
import { fitSegments, sensorsAgree, type Fit, type Prior } from '../inertial/fit';
import { fromRotationVector, multiply, type Mat3 } from '../inertial/rotation';
import { measureRoughness, USUAL_ROUGHNESS } from '../inertial/roughness';
import { SensorModel, STATE, vectorAt } from '../inertial/sensor-model';
import { DEG_PER_RAD } from '../inertial/vector';
import { LIMITS } from '../limits';
import { anglesOf } from './angles';
import { fittedHolds, headingOf, pointerOf, type FittedHold } from './bearings';
import { CarFit } from './car-fit';
import { likelyMishap, NOISE_REASON, sensorReason } from './cause';
import { driftReasons, measureDrift } from './drift';
import { holdEquations, roughCar, UNKNOWN, type HoldEquation } from './equations';
import type { LapOutcome, Reading } from './measurement';
import { HOLDS_PER_ROUND, type LapHold } from './order';
import { takeReadings } from './readings';
import { revisitReasons } from './revisits';

export interface Verdict {
  outcome: LapOutcome;
  /** Another round could mend it. */
  canGoOn: boolean;
}

interface Progress {
  /** A reason to end the lap now. */
  fatal: string | null;
  /** The lap will need another round. */
  warning: string | null;
  /** The wedge fixes the bubble's zero to a few tenths of a degree; the lap's moves improve on it. */
  phoneFromBracket: Mat3;
}

/** The plateaus before A that its bias is taken from; more would add time and no accuracy. */
const RECENT_PLATEAUS = 8;
/** Log odds of a slip from which the finished lap fails, and an unfinished one is ended. */
const SLIP_ODDS = { failed: 4.5, ended: 9 };
/** A phone that leans this differently from its calibration has been re-seated. */
const RESEAT_DEG = 0.4;
/** χ² of the lap's full turn from which the gyroscope no longer matches its calibration. */
const TURN_CHI_SQUARED = 30;
/** Later rests can still move the spread a little, but not back under its limit from here. */
const SURE_SPREAD_DEG = 1.25 * LIMITS.spreadDeg;
const LARGEST_TOE_DEG = 4;
/** A total toe less certain than this is no use for setting it. */
const WIDEST_INTERVAL_DEG = 0.2;

const refuse = (reasons: string[], canGoOn = false): Verdict => ({
  outcome: { state: 'failed', reasons },
  canGoOn,
});

/** Every verdict that a lap's holds can get: on a repeat, on the lap so far, and on the whole. */
export class LapJudge {
  readonly model: SensorModel;
  readonly phoneFromBracket: Mat3;
  private readonly prior: Prior;
  private roughness = USUAL_ROUGHNESS;

  constructor(calibration: SensorCalibration) {
    this.model = new SensorModel(calibration.model);
    this.phoneFromBracket = mountOf(calibration);
    this.prior = priorFrom(calibration);
  }

  /** |A − B| in heading, and anything in the sensors that would explain it. */
  repeat(capture: HoldCapture, a: LapHold, b: LapHold): { diffDeg: number; cause: string | null } {
    const run = this.segments(capture, [a, b], RECENT_PLATEAUS);
    const fit = fitSegments(run, this.prior, USUAL_ROUGHNESS);
    const [first, second] = fittedHolds([a, b], fit, this.phoneFromBracket);
    return {
      diffDeg: Math.abs(fit.belief.meanOf(headingOf(second, pointerOf(first)))) * DEG_PER_RAD,
      cause: sensorReason(since(a, run)),
    };
  }

  /** At the end of a visit. */
  soFar(capture: HoldCapture, taken: readonly LapHold[]): Progress {
    const run = this.segments(capture, taken);
    let fit = fitSegments(run, this.prior, this.roughness);
    // Measuring the roughness is slow, so it waits until the usual one would end the lap.
    if (!sensorsAgree(fit)) fit = this.fitAtOwnRoughness(run);
    const holds = fittedHolds(taken, fit, this.phoneFromBracket);
    const readings = holds.length > HOLDS_PER_ROUND ? takeReadings(fit, holds).readings : null;
    const causes = readings ? revisitReasons(readings) : [];
    // One wheel that leans differently may be another wheel read in its place; the next visit will tell.
    const odds = causes.length === 1 ? Infinity : SLIP_ODDS.ended;
    const trouble = cradleTrouble(fit, holds, holdEquations(holds, fit.belief, roughCar(holds)), odds);
    const mountTurn = fromRotationVector(vectorAt(fit.belief.mean, STATE.mount));
    return {
      fatal: sensorsAgree(fit) ? trouble : SENSORS_DISAGREE,
      warning: readings && earlyWarning(readings, causes),
      phoneFromBracket: multiply(this.phoneFromBracket, mountTurn),
    };
  }

  /** `taken` is two whole rounds. Only a lap that passes every gate gets the fully tied fit. */
  whole(capture: HoldCapture, taken: readonly LapHold[], repeatDiffDeg: Record<Wheel, number>): Verdict {
    const run = this.segments(capture, taken);
    const fit = this.fitAtOwnRoughness(run);
    if (!sensorsAgree(fit)) return refuse([SENSORS_DISAGREE]);
    const holds = fittedHolds(taken, fit, this.phoneFromBracket);
    const worldFromCar = roughCar(holds);
    const equations = holdEquations(holds, fit.belief, worldFromCar);
    const trouble = cradleTrouble(fit, holds, equations, SLIP_ODDS.failed);
    const { readings, turnSurprise, changeCovariance } = takeReadings(fit, holds);
    const { residualsDeg, ...drift } = measureDrift(readings);
    const [broken, causes] = [driftReasons(drift), revisitReasons(readings)];
    if (trouble) return refuse(causes.length === 1 ? [...causes, trouble] : [trouble]);
    if (broken.length || causes.length) {
      const mishap = likelyMishap(residualsDeg, changeCovariance);
      // Steering that moved far enough to change a wheel's lean changes both front wheels'.
      if (mishap?.mendable === false && causes.length !== 1)
        return refuse([...broken, ...causes, mishap.reason]);
      if (causes.length) return refuse([...broken, ...causes], true);
      const cause = mishap?.reason ?? sensorReason(since(taken[0], run), this.roughness) ?? NOISE_REASON;
      return refuse([...broken, cause], true);
    }
    if (turnSurprise > TURN_CHI_SQUARED) {
      return refuse([
        'The walk round the car did not add up to a full turn. Let the phone settle to the temperature here, then calibrate again.',
      ]);
    }

    const car = new CarFit(equations, fit.belief).solveLap();
    const angles = anglesOf(car, worldFromCar, repeatDiffDeg);
    if (!Object.values(angles.wheels).every(({ toeDeg }) => Math.abs(toeDeg) < LARGEST_TOE_DEG)) {
      return refuse([
        'A wheel points far from straight ahead. Center the steering, and keep the prongs on the metal lip.',
      ]);
    }
    if (!Object.values(angles.totalToeIntervalDeg).every((interval) => interval < WIDEST_INTERVAL_DEG)) {
      return refuse(
        [
          'The gyroscope was too unsteady in this lap to fix the toe. Keep the moves short, and run Phone Check.',
        ],
        true,
      );
    }
    return { outcome: { state: 'complete', measurement: { ...angles, ...drift, readings } }, canGoOn: false };
  }

  private fitAtOwnRoughness(run: Segments): Fit {
    this.roughness = measureRoughness(run, this.prior);
    return fitSegments(run, this.prior, this.roughness);
  }

  private segments(capture: HoldCapture, holds: readonly LapHold[], recent?: number): Segments {
    return capture.evidence.segments(holds, capture.openRest, this.model, POSE_DOUBT.calibrated, recent);
  }
}

const since = (hold: LapHold, { segments }: Segments): Segment[] =>
  segments.filter(({ plateau }) => plateau.from >= hold.to);

/** In the second round, when the wheels so far are enough to fail the lap. */
function earlyWarning(readings: readonly Reading[], causes: readonly string[]): string | null {
  const { wheel } = readings[readings.length - 1];
  const doomed = measureDrift(readings).spreadDeg > SURE_SPREAD_DEG || causes.length > 0;
  return doomed
    ? `The rounds disagree at the ${WHEEL_NAMES[wheel]} wheel. If the steering moved, start again. If not, finish this round and go one more.`
    : null;
}

/** Judged on tilts alone, so that a wheel that moved is not blamed on the phone. */
function cradleTrouble(
  fit: Fit,
  holds: readonly FittedHold[],
  equations: readonly HoldEquation[],
  failingOdds: number,
): string | null {
  const tilts = new CarFit(
    equations.filter(({ subject }) => subject === 'camber' || subject === 'floor'),
    fit.belief,
  );
  const plain = tilts.solve();
  const slip = tilts.likeliestSlip(plain);
  const reseat = plain.estimate({ index: [UNKNOWN.reseat], weight: [1] });
  if (slip.odds > failingOdds)
    return `The phone moved in its cradle, at about the ${WHEEL_NAMES[holds[slip.hold].wheel]} wheel. Clamp it firmly and calibrate again.`;
  return (Math.abs(reseat.mean) - Math.sqrt(reseat.variance)) * DEG_PER_RAD > RESEAT_DEG
    ? 'The phone sits differently in the bracket than at its calibration, or the floor is twisted. Calibrate again.'
    : null;
}
