import { SENSORS_DISAGREE } from '../capture/faults';
import type { Hold, HoldCapture } from '../capture/hold-capture';
import { X } from '../inertial/bracket-attitude';
import { fitSegments, sensorsAgree } from '../inertial/fit';
import { halfWidthDeg } from '../inertial/gaussian';
import { column, fromRotationVector, multiply } from '../inertial/rotation';
import { measureRoughness, USUAL_ROUGHNESS } from '../inertial/roughness';
import { MODEL_SIZE, SensorModel, STATE, vectorAt } from '../inertial/sensor-model';
import { angleBetweenRad, DEG_PER_RAD } from '../inertial/vector';
import { offsetsOf } from './mount';
import { roughMount } from './poses';
import { POSE_DOUBT, UNCALIBRATED } from './priors';
import { tieToSurfaces } from './surfaces';
import { CALIBRATION_HOLDS, type CalibrationHold, type CalibrationOutcome } from './view';

export type Verdict = CalibrationOutcome | { state: 'repeat'; holds: CalibrationHold[]; reason: string };

/** The model starts percent away from the truth; each pass integrates the moves again with the last one's. */
const PASSES = 3;
/** 95% half-widths of the camber zero. */
const GOOD_ZERO_DEG = 0.15;
const USABLE_ZERO_DEG = 0.4;
/** The wedge finds X; nobody holds "upright" farther from it than this. */
const UPRIGHT_DEG = 15;
/** No working gyroscope is off by more. */
const LARGEST_GYRO_ERROR = 0.08;

export function solveCalibration(capture: HoldCapture, taken: Record<CalibrationHold, Hold>): Verdict {
  const holds = CALIBRATION_HOLDS.map((hold) => taken[hold]);
  const rough = roughMount(taken.floor.pose, taken.wall.pose);
  let mount = rough;
  let model = new SensorModel();
  for (let pass = 1; ; pass++) {
    const run = capture.evidence.segments(holds, capture.openRest, model, POSE_DOUBT.uncalibrated);
    const fit = fitSegments(
      run,
      UNCALIBRATED,
      pass < PASSES ? USUAL_ROUGHNESS : measureRoughness(run, UNCALIBRATED),
    );
    const surfaces = tieToSurfaces(fit, mount);
    const { belief } = surfaces;
    mount = multiply(mount, fromRotationVector(vectorAt(belief.mean, STATE.mount)));
    model = new SensorModel([...belief.mean.subarray(0, STATE.mount), 0, 0, 0]);
    if (pass < PASSES) continue;

    const gyroError = Math.max(...model.values.slice(STATE.gyroMatrix, STATE.gSensitivity).map(Math.abs));
    if (!(sensorsAgree(fit) && gyroError < LARGEST_GYRO_ERROR)) {
      return { state: 'failed', reasons: [SENSORS_DISAGREE] };
    }
    if (surfaces.missed.length) {
      const reason = surfaces.missed.includes('floor')
        ? 'The floor holds disagree with the wall. Use a hard, smooth spot that does not rock.'
        : 'This hold disagrees with the others. All three prongs must touch the wall.';
      return { state: 'repeat', holds: surfaces.missed, reason };
    }
    if (angleBetweenRad(column(mount, X), column(rough, X)) * DEG_PER_RAD > UPRIGHT_DEG) {
      const reason = 'With the wedge on the center prong, both outer prongs must touch the wall.';
      return { state: 'repeat', holds: ['wall-upside-down-wedge'], reason };
    }
    const camberZeroIntervalDeg = halfWidthDeg(
      belief.varianceOf({ value: 0, index: [STATE.mount], weight: [1] }),
    );
    if (camberZeroIntervalDeg > USABLE_ZERO_DEG) {
      const reason =
        'The floor or the wall is too uneven to calibrate on. Try a smooth door or a sheet of glass.';
      return { state: 'failed', reasons: [reason] };
    }
    return {
      state: 'complete',
      calibration: {
        ...offsetsOf(mount),
        model: [...model.values],
        covariance: Array.from(belief.covariance.subarray(0, (MODEL_SIZE * (MODEL_SIZE + 1)) / 2)),
        gyroNoiseDegPerS: run.noise * DEG_PER_RAD,
        camberZeroIntervalDeg,
        quality: camberZeroIntervalDeg <= GOOD_ZERO_DEG && !surfaces.rough ? 'good' : 'fair',
      },
    };
  }
}
