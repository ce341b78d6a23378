import { vectorAt, type SensorModel } from '../inertial/sensor-model';
import { add, cross, scale, subtract, type Vec3 } from '../inertial/vector';

/** The fields of one tick: a few samples summed, still raw. */
const FIELD = { end: 0, duration: 1, angle: 2, moment: 5, accel: 8, doubt: 11 } as const;
const STRIDE = 12;

export interface Tick {
  endS: number;
  durationS: number;
  /** The integral of the gyroscope, rad. */
  angle: Vec3;
  /** The rate's first moment about the tick's middle, for the coning term, rad·s. */
  moment: Vec3;
  /** Mean, m/s². */
  accel: Vec3;
  /** Variance of the turn that lost samples may hide, rad². */
  doubt: number;
}

/** A run of ticks, `to` not included. */
export interface Span {
  from: number;
  to: number;
}

/** Every tick of a run, about 4 KB a second whatever the sample rate. */
export class TickLog {
  length = 0;
  private data = new Float64Array(STRIDE * 4096);

  add(tick: Tick): void {
    const at = this.length++ * STRIDE;
    if (at === this.data.length) {
      const grown = new Float64Array(at * 2);
      grown.set(this.data);
      this.data = grown;
    }
    const { data } = this;
    data[at + FIELD.end] = tick.endS;
    data[at + FIELD.duration] = tick.durationS;
    data.set(tick.angle, at + FIELD.angle);
    data.set(tick.moment, at + FIELD.moment);
    data.set(tick.accel, at + FIELD.accel);
    data[at + FIELD.doubt] = tick.doubt;
  }

  /** When tick `i` starts; for `length`, when the last one ends. */
  startS(i: number): number {
    return i === 0 ? this.data[FIELD.end] - this.data[FIELD.duration] : this.data[(i - 1) * STRIDE];
  }

  durationS(i: number): number {
    return this.data[i * STRIDE + FIELD.duration];
  }

  spanS({ from, to }: Span): number {
    return this.startS(to) - this.startS(from);
  }

  angle(i: number): Vec3 {
    return vectorAt(this.data, i * STRIDE + FIELD.angle);
  }

  rate(i: number): Vec3 {
    return scale(this.angle(i), 1 / this.durationS(i));
  }

  moment(i: number): Vec3 {
    return vectorAt(this.data, i * STRIDE + FIELD.moment);
  }

  accel(i: number): Vec3 {
    return vectorAt(this.data, i * STRIDE + FIELD.accel);
  }

  doubt(i: number): number {
    return this.data[i * STRIDE + FIELD.doubt];
  }

  /** The tick boundary `seconds` after boundary `i` (before, if negative), or the log's end. */
  offset(i: number, seconds: number): number {
    const target = this.startS(i) + seconds;
    let at = i;
    if (seconds > 0) while (at < this.length && this.startS(at) < target) at++;
    else while (at > 0 && this.startS(at) > target) at--;
    return at;
  }

  /** The phone's turn in tick `i`, coning included, as a rotation vector. */
  turn(i: number, model: SensorModel, bias: Vec3): Vec3 {
    const rate = model.scaled(subtract(model.withoutG(this.rate(i), this.accel(i)), bias));
    return add(scale(rate, this.durationS(i)), cross(rate, this.moment(i)));
  }

  meanRate(span: Span, weight?: (tick: number) => number): Vec3 {
    return this.mean(span, FIELD.angle, weight);
  }

  meanAccel(span: Span, weight?: (tick: number) => number): Vec3 {
    return this.mean(span, FIELD.accel, weight);
  }

  private mean({ from, to }: Span, field: number, weight?: (tick: number) => number): Vec3 {
    const { data } = this;
    let x = 0;
    let y = 0;
    let z = 0;
    let total = 0;
    for (let i = from; i < to; i++) {
      const at = i * STRIDE + field;
      const share = weight ? weight(i) : 1;
      const seconds = share * data[i * STRIDE + FIELD.duration];
      const k = field === FIELD.angle ? share : seconds;
      x += k * data[at];
      y += k * data[at + 1];
      z += k * data[at + 2];
      total += seconds;
    }
    return [x / total, y / total, z / total];
  }
}
