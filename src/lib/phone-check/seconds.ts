import type { SampleListener } from '../inertial/sample';
import { DEG_PER_RAD } from '../inertial/vector';

/** One second of samples, reduced. */
export interface Second {
  samples: number;
  meanRateDegPerS: number[];
  /** RMS about the mean, per axis. */
  noiseDegPerS: number;
  meanGravityMS2: number[];
}

/** Reduces a stream of samples to one summary a second. */
export function summariseSeconds(onSecond: (second: Second) => void): SampleListener {
  const sums = new Float64Array(6);
  let sumOfSquares = 0;
  let samples = 0;
  let endS: number | null = null;

  function close(): void {
    const means = Array.from(sums, (sum) => sum / samples);
    const rate = means.slice(0, 3);
    const scatter = sumOfSquares - samples * Math.hypot(...rate) ** 2;
    onSecond({
      samples,
      meanRateDegPerS: rate.map((radPerS) => radPerS * DEG_PER_RAD),
      noiseDegPerS: Math.sqrt(Math.max(0, scatter) / (3 * Math.max(1, samples - 1))) * DEG_PER_RAD,
      meanGravityMS2: means.slice(3),
    });
    sums.fill(0);
    sumOfSquares = 0;
    samples = 0;
  }

  return (t, gx, gy, gz, ax, ay, az) => {
    endS ??= t + 1;
    if (t >= endS) {
      close();
      endS += 1;
    }
    sums[0] += gx;
    sums[1] += gy;
    sums[2] += gz;
    sums[3] += ax;
    sums[4] += ay;
    sums[5] += az;
    sumOfSquares += gx * gx + gy * gy + gz * gz;
    samples += 1;
  };
}
