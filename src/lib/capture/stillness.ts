import { gravityIn } from '../inertial/gravity';
import type { SensorModel } from '../inertial/sensor-model';
import type { Span, TickLog } from '../inertial/ticks';
import { TUNING } from '../inertial/tuning';
import { add, norm, RAD_PER_DEG, scale, subtract, ZERO, type Vec3 } from '../inertial/vector';
import { LIMITS } from '../limits';

const STILL_RAD_PER_S = LIMITS.stillDegPerS * RAD_PER_DEG;
/** A smoothed rate that stays this close to its own mean for this long is the bias. */
const STEADY_RAD_PER_S = 0.15 * RAD_PER_DEG;
const STEADY_S = 0.9;
const LARGEST_BIAS_RAD_PER_S = 10 * RAD_PER_DEG;
/** A knock or a rattle averages to nothing, so it is caught unsmoothed. */
const JOLT_RAD_PER_S = 3 * RAD_PER_DEG;
const JOLT_M_S2 = 0.8;
/** The meter is empty from this many times the limit. */
const METER_RANGE = 100;

/** Judges, tick by tick, whether the phone is at rest, and learns the bias that this needs. */
export class Stillness {
  /** The tick at which the present rest began, or null in motion. */
  since: number | null = null;
  /** Null until the first rest. Net of g-sensitivity. */
  bias: Vec3 | null = null;
  /** Raw and smoothed. */
  accel: Vec3 = ZERO;
  private speed = Infinity;
  private windowFrom = 0;
  /** No rest can reach back before this tick. */
  private earliest = 0;
  private steady = { from: 0, sum: ZERO, count: 0 };

  constructor(
    private readonly ticks: TickLog,
    private readonly model: SensorModel,
  ) {}

  /** 0 in motion to 1 at rest. */
  get meter(): number {
    if (this.since !== null) return 1;
    return (
      0.9 * (1 - Math.min(1, Math.max(0, Math.log(this.speed / STILL_RAD_PER_S) / Math.log(METER_RANGE))))
    );
  }

  update(broken: boolean): void {
    const { ticks } = this;
    const to = ticks.length;
    while (ticks.startS(to) - ticks.startS(this.windowFrom + 1) >= TUNING.smoothingS) this.windowFrom++;
    const window = { from: this.windowFrom, to };
    const raw = ticks.meanRate(window);
    this.accel = ticks.meanAccel(window);
    const rate = this.model.withoutG(raw, this.accel);
    const jolted =
      broken ||
      norm(subtract(ticks.rate(to - 1), raw)) > JOLT_RAD_PER_S ||
      norm(subtract(ticks.accel(to - 1), this.accel)) > JOLT_M_S2;
    if (jolted) this.earliest = to;

    const { steady } = this;
    const strayed =
      steady.count > 0 && norm(subtract(rate, scale(steady.sum, 1 / steady.count))) > STEADY_RAD_PER_S;
    if (jolted || strayed) this.steady = { from: window.from, sum: ZERO, count: 0 };
    else {
      steady.sum = add(steady.sum, rate);
      steady.count++;
    }
    const learnt = this.steady.count > 0 && ticks.spanS({ from: this.steady.from, to }) >= STEADY_S;
    if (learnt) this.learn(scale(steady.sum, 1 / steady.count), { from: steady.from, to });

    this.speed = norm(subtract(rate, this.bias ?? ZERO));
    if (this.bias && !jolted && this.speed < STILL_RAD_PER_S) {
      this.since ??= Math.max(this.earliest, learnt ? steady.from : window.from);
    } else if (this.since !== null) {
      this.since = null;
      this.earliest = to;
    }
  }

  /** A steady rate is a new bias, unless gravity shows that the bracket is turning at it. */
  private learn(rate: Vec3, steady: Span): void {
    const changed = !this.bias || norm(subtract(rate, this.bias)) > STEADY_RAD_PER_S / 2;
    if (norm(rate) > LARGEST_BIAS_RAD_PER_S) return;
    if (changed) {
      const from = Math.max(steady.from, this.ticks.offset(steady.to, -2 * STEADY_S));
      if (gravityIn(this.ticks, { from, to: steady.to }).tilting) return;
    }
    this.bias = rate;
  }
}
