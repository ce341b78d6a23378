import { apply, type Mat3 } from '../inertial/rotation';
import { GRAVITY_M_S2, type SampleListener } from '../inertial/sample';
import { add, RAD_PER_DEG, scale, subtract, ZERO, type Vec3 } from '../inertial/vector';
import type { PhoneSpec } from './phones';
import { Random } from './random';

const WARM_UP_S = 300;
/** Real rates lie within this fraction of the nominal one. */
const CLOCK_TOLERANCE = 0.02;
/** A system that tracks bias ignores rates above this. */
const TRACKED_RAD_PER_S = 0.5 * RAD_PER_DEG;

function drawMatrix(random: Random, diagonal: Vec3, crossSigma: number): Mat3 {
  const cross = (): number => random.normal(crossSigma);
  return [diagonal[0], cross(), cross(), cross(), diagonal[1], cross(), cross(), cross(), diagonal[2]];
}

const clamp = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

const quantise = (value: number, step: number): number => Math.round(value / step) * step;

/** Turns true rate and specific force into what one phone reports in one run. Faults set the public fields. */
export class Sensor {
  sampleHz: number;
  rangeRadPerS = 2000 * RAD_PER_DEG;
  /** What the operating system takes off the rate as its own estimate of bias. */
  correctionRadPerS: Vec3 = ZERO;
  private tracking: { timeConstantS: number; onlyAtRest: boolean } | null = null;
  private biasRadPerS: Vec3;
  private readonly warmUpRadPerS: Vec3;
  private readonly gyroMatrix: Mat3;
  private readonly gSensitivity: Mat3;
  private readonly accelMatrix: Mat3;
  private readonly accelBiasMS2: Vec3;

  /** `seed` fixes the hardware; `random` draws the day's changes and the noise. */
  constructor(
    private readonly spec: PhoneSpec,
    seed: number,
    private readonly random: Random,
  ) {
    const made = new Random(seed, 'phone');
    const gyroScale = add(made.vector(spec.gyroScale), random.vector(spec.dailyGyroScale));
    const gSigma = (spec.gSensitivityDegPerSPerG * RAD_PER_DEG) / GRAVITY_M_S2;
    this.sampleHz = spec.sampleHz * (1 + made.uniform(-CLOCK_TOLERANCE, CLOCK_TOLERANCE));
    this.gyroMatrix = drawMatrix(made, add([1, 1, 1], gyroScale), spec.gyroCrossAxis);
    this.gSensitivity = drawMatrix(made, made.vector(gSigma), gSigma);
    this.accelMatrix = drawMatrix(made, add([1, 1, 1], made.vector(spec.accelScale)), spec.accelCrossAxis);
    this.accelBiasMS2 = add(made.vector(spec.accelBiasMS2), random.vector(spec.dailyAccelBiasMS2));
    this.biasRadPerS = scale(
      add(made.vector(spec.biasDegPerS), random.vector(spec.dailyBiasDegPerS)),
      RAD_PER_DEG,
    );
    this.warmUpRadPerS = random.vector(spec.warmUpDegPerS * RAD_PER_DEG);
  }

  /** As some Android phones do: the system has found the bias already, and keeps following it. */
  trackBias(timeConstantS: number, onlyAtRest: boolean): void {
    this.tracking = { timeConstantS, onlyAtRest };
    this.correctionRadPerS = this.biasRadPerS;
  }

  report(timeS: number, rateRadPerS: Vec3, forceMS2: Vec3, atRest: boolean, listener: SampleListener): void {
    const { spec, random } = this;
    const rootHz = Math.sqrt(this.sampleHz);
    this.biasRadPerS = add(this.biasRadPerS, random.vector((spec.biasWalkDegPerS * RAD_PER_DEG) / rootHz));
    const offset = add(
      add(this.biasRadPerS, scale(this.warmUpRadPerS, 1 - Math.exp(-timeS / WARM_UP_S))),
      add(apply(this.gSensitivity, forceMS2), random.vector(spec.gyroNoiseDegPerS * RAD_PER_DEG * rootHz)),
    );
    const raw = add(apply(this.gyroMatrix, rateRadPerS), offset);
    const rate = subtract(this.digitise(raw), this.correctionRadPerS);
    const force = add(
      apply(this.accelMatrix, forceMS2),
      add(this.accelBiasMS2, random.vector(spec.accelNoiseMS2 * rootHz)),
    );
    this.followBias(rate, atRest);
    listener(
      timeS + random.normal(spec.timestampJitterS),
      rate[0],
      rate[1],
      rate[2],
      quantise(force[0], spec.accelStepMS2),
      quantise(force[1], spec.accelStepMS2),
      quantise(force[2], spec.accelStepMS2),
    );
  }

  private digitise(rate: Vec3): Vec3 {
    const step = this.spec.gyroStepDegPerS * RAD_PER_DEG;
    return [
      quantise(clamp(rate[0], this.rangeRadPerS), step),
      quantise(clamp(rate[1], this.rangeRadPerS), step),
      quantise(clamp(rate[2], this.rangeRadPerS), step),
    ];
  }

  private followBias(rate: Vec3, atRest: boolean): void {
    if (!this.tracking || (this.tracking.onlyAtRest && !atRest)) return;
    const slow = (value: number): number => (Math.abs(value) < TRACKED_RAD_PER_S ? value : 0);
    const gain = 1 / (this.sampleHz * this.tracking.timeConstantS);
    this.correctionRadPerS = add(
      this.correctionRadPerS,
      scale([slow(rate[0]), slow(rate[1]), slow(rate[2])], gain),
    );
  }
}
