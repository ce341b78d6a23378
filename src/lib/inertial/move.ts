import { fade } from './plateaus';
import { fromRotationVector, IDENTITY, multiply, type Mat3 } from './rotation';
import { GRAVITY_M_S2 } from './sample';
import { matrixAt, type SensorModel } from './sensor-model';
import type { Span, TickLog } from './ticks';
import { TUNING } from './tuning';
import { add, cross, norm, scale, subtract, type Vec3 } from './vector';

/** What the fit needs of the way from one plateau to the next. Sums are in the phone's axes at its start. */
export interface Move {
  startFromEnd: Mat3;
  /** The bias that it was integrated with. */
  bias: Vec3;
  /**
   * Seven 3×3 sums of the rotation so far: weighted by time, by the angle turned about each axis, and by
   * time × the g along each axis. They are the turn's sensitivity to bias, gyroMatrix and gSensitivity.
   */
  sums: Float64Array;
  /** The time-weighted sum as it stood at evenly spaced moments: what a step in the bias then would not reach. */
  sumsUntil: Mat3[];
  durationS: number;
  /** The angle turned, counting every direction. */
  travelRad: number;
  /** Variance of the turn that lost samples may hide, rad². */
  doubt: number;
}

const MOMENTS = 12;

/** The phone's turn in tick `i`, coning included, as a rotation vector. */
export function tickTurn(ticks: TickLog, i: number, model: SensorModel, bias: Vec3): Vec3 {
  const rate = model.scaled(subtract(model.withoutG(ticks.rate(i), ticks.accel(i)), bias));
  return add(scale(rate, ticks.durationS(i)), cross(rate, ticks.moment(i)));
}

export function summariseMove(ticks: TickLog, start: Span, end: Span, model: SensorModel, bias: Vec3): Move {
  const move: Move = {
    startFromEnd: IDENTITY,
    bias,
    sums: new Float64Array(63),
    sumsUntil: [],
    durationS: 0,
    travelRad: 0,
    doubt: 0,
  };
  const { sums } = move;
  const weights = new Float64Array(7);
  const first = Math.max((start.from + start.to) >> 1, ticks.offset(start.to, -TUNING.fadeS));
  const last = Math.min((end.from + end.to) >> 1, ticks.offset(end.from, TUNING.fadeS));
  for (let i = first; i < last; i++) {
    const share = i < start.to ? 1 - fade(ticks, start, i) : i >= end.from ? 1 - fade(ticks, end, i) : 1;
    const turn = scale(tickTurn(ticks, i, model, bias), share);
    const seconds = share * ticks.durationS(i);
    const before = move.startFromEnd;
    const after = multiply(before, fromRotationVector(turn));
    weights[0] = seconds;
    weights.set(turn, 1);
    weights.set(scale(ticks.accel(i), seconds / GRAVITY_M_S2), 4);
    for (let entry = 0; entry < 9; entry++) {
      const middle = (before[entry] + after[entry]) / 2;
      for (let k = 0; k < 7; k++) sums[9 * k + entry] += weights[k] * middle;
    }
    move.startFromEnd = after;
    move.durationS += seconds;
    move.travelRad += norm(turn);
    move.doubt += ticks.doubt(i);
    while ((i + 1 - first) * MOMENTS >= (move.sumsUntil.length + 0.5) * (last - first))
      move.sumsUntil.push(matrixAt(sums, 0));
  }
  return move;
}
