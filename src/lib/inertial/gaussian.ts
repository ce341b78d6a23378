import { DEG_PER_RAD } from './vector';

/** `value` plus a weighted sum of states. */
export interface Linear {
  value: number;
  index: number[];
  weight: number[];
}

/** The weighted sum of several quantities. */
export function combine(parts: readonly (readonly [number, Linear])[]): Linear {
  return {
    value: parts.reduce((sum, [k, part]) => sum + k * part.value, 0),
    index: parts.flatMap(([, part]) => part.index),
    weight: parts.flatMap(([k, part]) => part.weight.map((weight) => k * weight)),
  };
}

const rowStart = (i: number): number => (i * (i + 1)) / 2;

/** Jointly normal unknowns, to which states can be added and evidence applied one number at a time. */
export class Gaussian {
  size = 0;
  /** Of all the evidence so far, less a constant. */
  logLikelihood = 0;
  readonly mean: Float64Array;
  /** Lower triangle, by rows. */
  readonly covariance: Float64Array;
  private readonly scratch: Float64Array;

  constructor(private readonly capacity: number) {
    this.mean = new Float64Array(capacity);
    this.covariance = new Float64Array(rowStart(capacity));
    this.scratch = new Float64Array(capacity);
  }

  copy(): Gaussian {
    const other = new Gaussian(this.capacity);
    other.size = this.size;
    other.logLikelihood = this.logLikelihood;
    other.mean.set(this.mean);
    other.covariance.set(this.covariance);
    return other;
  }

  /** Adds an independent state and returns its index. */
  append(mean: number, variance: number): number {
    const index = this.size++;
    this.mean[index] = mean;
    this.widen(index, index, variance);
    return index;
  }

  /** Adds to the covariance of states i ≥ j. */
  widen(i: number, j: number, amount: number): void {
    this.covariance[rowStart(i) + j] += amount;
  }

  meanOf(quantity: Linear): number {
    return quantity.value + weigh(quantity, this.mean);
  }

  varianceOf(quantity: Linear): number {
    return weigh(quantity, this.against(quantity));
  }

  covarianceOf(quantities: readonly Linear[]): number[][] {
    return quantities.map((first, i) => {
      const against = this.against(first);
      return quantities.slice(0, i + 1).map((second) => weigh(second, against));
    });
  }

  /** Adds `change`, which must not depend on the state `target`, to that state. */
  shift(target: number, change: Linear): void {
    const { covariance, size } = this;
    const against = this.against(change);
    const start = rowStart(target);
    for (let j = 0; j < target; j++) covariance[start + j] += against[j];
    covariance[start + target] += 2 * against[target] + weigh(change, against);
    for (let i = target + 1, at = start + target; i < size; i++) covariance[(at += i)] += against[i];
    this.mean[target] += this.meanOf(change);
  }

  /** Learns that `quantity` is zero to within `variance`, and returns the surprise as χ². */
  observeZero(quantity: Linear, variance: number): number {
    const { covariance, mean, size } = this;
    const against = this.against(quantity);
    const total = variance + weigh(quantity, against);
    const miss = this.meanOf(quantity);
    for (let i = 0, at = 0; i < size; i++) {
      const gain = against[i] / total;
      mean[i] -= gain * miss;
      for (let j = 0; j <= i; j++) covariance[at++] -= gain * against[j];
    }
    const surprise = (miss * miss) / total;
    this.logLikelihood -= (surprise + Math.log(total)) / 2;
    return surprise;
  }

  /** The quantity's covariance with every state, valid until the next call. */
  private against({ index, weight }: Linear): Float64Array {
    const { covariance, scratch, size } = this;
    scratch.fill(0);
    for (let term = 0; term < index.length; term++) {
      const k = index[term];
      const w = weight[term];
      const start = rowStart(k);
      for (let j = 0; j <= k; j++) scratch[j] += w * covariance[start + j];
      for (let i = k + 1, at = start + k; i < size; i++) scratch[i] += w * covariance[(at += i)];
    }
    return scratch;
  }
}

function weigh({ index, weight }: Linear, values: Float64Array): number {
  let sum = 0;
  for (let term = 0; term < index.length; term++) sum += weight[term] * values[index[term]];
  return sum;
}

/** The half-width at 95%, in degrees, of an angle with this variance in rad². */
export const halfWidthDeg = (variance: number): number => 1.96 * Math.sqrt(variance) * DEG_PER_RAD;
