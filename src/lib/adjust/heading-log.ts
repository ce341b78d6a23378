import { tickTurn } from '../inertial/move';
import {
  apply,
  column,
  fromRotationVector,
  multiply,
  row,
  shortestTurn,
  type Mat3,
} from '../inertial/rotation';
import type { SensorModel } from '../inertial/sensor-model';
import type { Span, TickLog } from '../inertial/ticks';
import { add, cross, dot, norm, scale, subtract, unit, UNIT_Z, ZERO, type Vec3 } from '../inertial/vector';
import { ADJUST } from './tuning';

/** A quarter of a second of the bracket. Sums run from the start of the log. */
export interface Block {
  middleS: number;
  /** Of Z, counter-clockwise about the vertical, with the gyroscope's drift still in it. */
  headingRad: number;
  leanRad: number;
  rateRadPerS: number;
  /** Turning about the vertical, and in any direction. */
  woundRad: number;
  swungRad: number;
  /** The time integral of how far the vertical has left its first place in the phone. */
  tippedS: Vec3;
  /** Variance of the turn that lost samples may hide. */
  doubtRad2: number;
}

/** Integrates the gyroscope from the first reference on. Unlike a lap, it never assumes that a hold is at rest. */
export class HeadingLog {
  private next: number;
  private blockFrom: number;
  private bias: Vec3;
  private quietS: number;
  private worldFromPhone: Mat3;
  private readonly firstUp: Vec3;
  private readonly z: Vec3;
  private readonly firstPointer: Vec3;
  private headingSum = 0;
  private turnRad = ZERO;
  private readonly sums = { woundRad: 0, swungRad: 0, tippedS: ZERO, doubtRad2: 0 };

  constructor(
    private readonly ticks: TickLog,
    private readonly model: SensorModel,
    phoneFromBracket: Mat3,
    reference: Span,
  ) {
    const accel = ticks.meanAccel(reference);
    this.next = this.blockFrom = reference.from;
    this.bias = model.withoutG(ticks.meanRate(reference), accel);
    this.quietS = ticks.spanS(reference);
    this.firstUp = unit(model.force(accel));
    this.worldFromPhone = fromRotationVector(shortestTurn(this.firstUp, UNIT_Z));
    this.z = column(phoneFromBracket, 2);
    this.firstPointer = apply(this.worldFromPhone, this.z);
  }

  /** How far the mean rate in a hold is from the bias that the log integrates with. */
  offBiasRadPerS(hold: Span): number {
    const { ticks } = this;
    return norm(subtract(this.model.withoutG(ticks.meanRate(hold), ticks.meanAccel(hold)), this.bias));
  }

  /** The next block, once its ticks are in. */
  read(): Block | null {
    while (this.next < this.ticks.length) {
      this.integrate(this.next++);
      const span = { from: this.blockFrom, to: this.next };
      if (this.ticks.spanS(span) >= ADJUST.blockS) return this.closeBlock(span);
    }
    return null;
  }

  private integrate(tick: number): void {
    const { ticks, sums, firstPointer } = this;
    const durationS = ticks.durationS(tick);
    const turn = tickTurn(ticks, tick, this.model, this.bias);
    this.worldFromPhone = multiply(this.worldFromPhone, fromRotationVector(turn));
    const up = row(this.worldFromPhone, 2);
    const pointer = apply(this.worldFromPhone, this.z);
    const flat = firstPointer[0] * pointer[0] + firstPointer[1] * pointer[1];
    this.headingSum += durationS * Math.atan2(cross(firstPointer, pointer)[2], flat);
    this.turnRad = add(this.turnRad, turn);
    sums.woundRad += dot(up, turn);
    sums.tippedS = add(sums.tippedS, scale(subtract(up, this.firstUp), durationS));
    sums.doubtRad2 += ticks.doubt(tick);
  }

  private closeBlock(span: Span): Block {
    const durationS = this.ticks.spanS(span);
    const rate = scale(this.turnRad, 1 / durationS);
    this.sums.swungRad += norm(this.turnRad);
    const block = {
      middleS: this.ticks.startS(span.from) + durationS / 2,
      headingRad: this.headingSum / durationS,
      leanRad: Math.asin(apply(this.worldFromPhone, this.z)[2]),
      rateRadPerS: norm(rate),
      ...this.sums,
    };
    if (block.rateRadPerS < ADJUST.quietRadPerS) this.level(span, rate);
    this.blockFrom = span.to;
    this.headingSum = 0;
    this.turnRad = ZERO;
    return block;
  }

  /** Corrects the two level axes only: the bias about the vertical is the filter's to judge. */
  private level(span: Span, rate: Vec3): void {
    const durationS = this.ticks.spanS(span);
    const force = apply(this.worldFromPhone, this.model.force(this.ticks.meanAccel(span)));
    const levelling = scale(shortestTurn(force, UNIT_Z), durationS / ADJUST.levellingS);
    this.worldFromPhone = multiply(fromRotationVector(levelling), this.worldFromPhone);
    this.quietS = Math.min(this.quietS + durationS, ADJUST.levelBiasS);
    const aboutLevelAxes = subtract(rate, scale(this.firstUp, dot(this.firstUp, rate)));
    this.bias = add(this.bias, scale(aboutLevelAxes, durationS / this.quietS));
  }
}
