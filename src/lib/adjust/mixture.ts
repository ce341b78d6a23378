import { Gaussian } from '../inertial/gaussian';

export interface Weighted {
  weight: number;
  belief: Gaussian;
}

/** The one Gaussian with the mean and covariance of these together, and their total weight. */
export function merged(parts: readonly Weighted[]): Weighted {
  const { size } = parts[0].belief;
  const belief = new Gaussian(size);
  const { mean, covariance } = belief;
  const weight = parts.reduce((sum, part) => sum + part.weight, 0);
  belief.size = size;
  for (const part of parts) {
    for (let i = 0; i < size; i++) mean[i] += (part.weight / weight) * part.belief.mean[i];
  }
  for (const part of parts) {
    const own = part.belief;
    for (let i = 0, at = 0; i < size; i++) {
      for (let j = 0; j <= i; j++, at++) {
        const apart = (own.mean[i] - mean[i]) * (own.mean[j] - mean[j]);
        covariance[at] += (part.weight / weight) * (own.covariance[at] + apart);
      }
    }
  }
  return { weight, belief };
}

/** Weighs each part by the evidence that its belief has seen, to a total of 1. */
export function reweighed<Part extends Weighted>(parts: readonly Part[]): Part[] {
  const logs = parts.map(({ weight, belief }) => Math.log(weight) + belief.logLikelihood);
  const best = Math.max(...logs);
  const weights = logs.map((log) => Math.exp(log - best));
  const total = weights.reduce((sum, weight) => sum + weight);
  return parts
    .map((part, i) => ({ ...part, weight: weights[i] / total }))
    .filter(({ weight }) => weight > 1e-12);
}

/** Makes one state new: zero, with this variance, and independent of the rest. */
export function renew(belief: Gaussian, state: number, variance: number): void {
  belief.mean[state] = 0;
  for (let i = 0, at = 0; i < belief.size; i++) {
    for (let j = 0; j <= i; j++, at++) if (i === state || j === state) belief.covariance[at] = 0;
  }
  belief.widen(state, state, variance);
}
