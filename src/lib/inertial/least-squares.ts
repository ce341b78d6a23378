import { type Linear } from './gaussian';

/** One measured number: `residual` = Σ weight × unknown + errors. */
export interface Equation {
  residual: number;
  unknowns: Omit<Linear, 'value'>;
  /** Of the error that is this equation's alone. */
  variance: number;
}

const dot = (a: Float64Array, b: Float64Array): number => {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
};

/** Generalised least squares on a few dozen equations whose errors are correlated, with a prior on each unknown. */
export class LeastSquares {
  /** Less a constant. */
  readonly logLikelihood: number;
  /** Cholesky factor of the residuals' covariance. */
  private readonly factor: Float64Array[] = [];
  private readonly whitened: Float64Array;

  /** `shared` is the lower triangle of the errors' covariance; `priors` are the unknowns' variances. */
  constructor(
    private readonly equations: readonly Equation[],
    shared: readonly (readonly number[])[],
    private readonly priors: readonly number[],
  ) {
    let logDeterminant = 0;
    equations.forEach(({ unknowns, variance }, i) => {
      const spread = this.against(unknowns, i + 1);
      const line = new Float64Array(i + 1);
      this.factor.push(line);
      for (let j = 0; j <= i; j++) {
        const other = this.factor[j];
        let sum = shared[i][j] + spread[j];
        for (let k = 0; k < j; k++) sum -= line[k] * other[k];
        line[j] = j < i ? sum / other[j] : Math.sqrt(sum + variance);
      }
      logDeterminant += Math.log(line[i]);
    });
    this.whitened = this.whiten(equations.map(({ residual }) => residual));
    this.logLikelihood = -logDeterminant - dot(this.whitened, this.whitened) / 2;
  }

  /** Of a weighted sum of unknowns, each named once. */
  estimate(sum: Equation['unknowns']): { mean: number; variance: number } {
    const seen = this.whiten(this.against(sum, this.equations.length));
    const prior = sum.index.reduce((total, k, term) => total + this.priors[k] * sum.weight[term] ** 2, 0);
    return { mean: dot(seen, this.whitened), variance: prior - dot(seen, seen) };
  }

  /** How much likelier, as a logarithm, two more unknowns with these patterns and this variance make the residuals. */
  gainFrom(first: readonly number[], second: readonly number[], variance: number): number {
    const u = this.whiten(first);
    const v = this.whiten(second);
    const [uu, uv, vv] = [dot(u, u) + 1 / variance, dot(u, v), dot(v, v) + 1 / variance];
    const [ur, vr] = [dot(u, this.whitened), dot(v, this.whitened)];
    const determinant = uu * vv - uv * uv;
    return (
      ((vv * ur * ur - 2 * uv * ur * vr + uu * vr * vr) / determinant -
        Math.log(determinant * variance ** 2)) /
      2
    );
  }

  /** The prior covariance of a sum of unknowns with each of the first `count` equations. */
  private against(sum: Equation['unknowns'], count: number): Float64Array {
    const scaled = new Float64Array(this.priors.length);
    sum.index.forEach((k, term) => (scaled[k] += this.priors[k] * sum.weight[term]));
    const result = new Float64Array(count);
    for (let i = 0; i < count; i++) {
      const { index, weight } = this.equations[i].unknowns;
      for (let term = 0; term < index.length; term++) result[i] += weight[term] * scaled[index[term]];
    }
    return result;
  }

  private whiten(values: ArrayLike<number>): Float64Array {
    const result = new Float64Array(values.length);
    for (let i = 0; i < result.length; i++) {
      const line = this.factor[i];
      let sum = values[i];
      for (let k = 0; k < i; k++) sum -= line[k] * result[k];
      result[i] = sum / line[i];
    }
    return result;
  }
}
