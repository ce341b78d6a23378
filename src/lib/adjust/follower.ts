import type { Axle } from '../alignment/wheels';
import type { Span } from '../inertial/ticks';
import type { Block, HeadingLog } from './heading-log';
import { ToeFilter, type Noise } from './toe-filter';
import { ADJUST, HAZARDS } from './tuning';

/** A hold, by the times between which the bracket lay still for it. */
export interface Placing {
  axle: Axle;
  fromS: number;
  toS: number;
}

/** Blocks kept while the bracket is off the wheels: a hold is known only once it has been taken. */
const WAITING_BLOCKS = 32;

/** Feeds the filter the blocks in which the bracket is on a wheel, and notices when it comes off. */
export class Follower {
  /** The filter after each of the last few blocks, oldest first. */
  private recent: ToeFilter[] = [];
  private waiting: Block[] = [];
  private seat: (Placing & { first: Block }) | null = null;

  constructor(
    private readonly log: HeadingLog,
    private readonly noise: Noise,
  ) {}

  get onAxle(): Axle | null {
    return this.seat?.axle ?? null;
  }

  get filter(): ToeFilter {
    return this.recent[this.recent.length - 1];
  }

  /** The bias has stepped, or the bracket was not at rest. */
  isUpsetBy(hold: Span): boolean {
    return this.log.offBiasRadPerS(hold) > ADJUST.stepRadPerS + ADJUST.stepNoises * this.noise.gyroRadPerS;
  }

  /** Takes in the ticks that have arrived, and says whether they completed a block. */
  catchUp(): boolean {
    let any = false;
    for (let block = this.log.read(); block; block = this.log.read()) {
      this.follow(block);
      any = true;
    }
    return any;
  }

  place(placing: Placing): void {
    this.catchUp();
    const startS = placing.fromS + ADJUST.landingGuardS + ADJUST.blockS / 2;
    const [first, ...rest] = this.waiting.filter((block) => block.middleS >= startS);
    if (!first) return;
    const before = this.recent.at(-1) ?? ToeFilter.before(first, this.noise);
    this.recent = [before.landed(first, placing.axle)];
    this.seat = { ...placing, first };
    this.waiting = [];
    for (const block of rest) this.follow(block);
  }

  private follow(block: Block): void {
    const { seat } = this;
    if (seat && !isLifted(block, seat.first, seat.axle)) {
      const hazards =
        seat.axle === 'front' && block.middleS < seat.toS ? HAZARDS.landing : HAZARDS[seat.axle];
      this.recent.push(this.filter.held(block, seat.axle, hazards));
      while (block.middleS - this.recent[1]?.block.middleS > ADJUST.liftGuardS) this.recent.shift();
      return;
    }
    this.seat = null;
    this.recent.length = Math.min(1, this.recent.length);
    this.waiting = [...this.waiting.slice(-WAITING_BLOCKS), block];
  }
}

function isLifted(block: Block, landing: Block, axle: Axle): boolean {
  const casterRad = ADJUST.leanPerTurn * Math.abs(block.headingRad - landing.headingRad);
  return (
    block.rateRadPerS > ADJUST.liftRadPerS[axle] ||
    Math.abs(block.leanRad - landing.leanRad) > ADJUST.liftLeanRad + casterRad
  );
}
