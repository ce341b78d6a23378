import type { AdjustView } from '../adjust/view';
import type { FrontWheel } from '../alignment/adjustment';
import { WHEELS, type Wheel } from '../alignment/wheels';
import { scale } from '../inertial/vector';
import { toeAsHeadingDeg, withToeChanged } from './car';
import { headingAtDeg, onWheel } from './car-poses';
import type { Fault } from './faults';
import { GLANCE_S, Hands, MOST_PLACINGS, MOVE_S } from './hands';
import { slide, type Script } from './motion';
import { startPhoneFault, strikePhoneFault } from './phone-faults';
import { turned, type Stance } from './pose';
import type { Span } from './random';
import { Rig } from './rig';
import { SampleStream } from './stream';
import type { World } from './world';

/** The road wheel's rate as the tie rod turns: a quarter turn of the rod is about 0.15°. */
const TURN_DEG_PER_S: Span = [0.01, 0.2];
const STROKE_S: Span = [1, 6];
/** Between strokes, to read the screen and move the wrench. */
const REGRIP_S: Span = [1.5, 4];
/** The wrench shakes the wheel by this much, eight times a second. */
const SHAKE = { deg: 0.004, everyS: 0.125 } as const;
/** Caster and kingpin inclination lean and spin the bracket as the wheel steers. */
const STEERING_AXIS: Stance = [1, 0.1, 0.2];
/** The user tips the bracket back to read the screen on this share of the walks. */
const PICK_UP_CHANCE = 0.3;
/** A lock nut that drags the rod round with it. */
const CREEP = { deg: [0.02, 0.2], degPerS: [0.003, 0.05], afterS: [5, 40] } as const;
/** With more than this left to turn, the user carries on before going back to the reference. */
const COARSE_DEG = 0.06;

export interface AdjustOptions {
  /** The user leaves the tie rod alone while this is false. */
  mayTurn?: () => boolean;
  /** Some time after each green, the toe creeps off again. */
  creeps?: boolean;
  /** One of the phone's faults, on the first way to the front wheel. */
  fault?: Fault;
  /** The user goes here, once, in place of the first hold at each wheel. */
  strays?: Partial<Record<Wheel, Wheel>>;
  run?: number;
}

/** A user who sets one front wheel by the prompts. */
class Adjuster {
  private readonly hands: Hands;
  private readonly strays: Partial<Record<Wheel, Wheel>>;
  private fault: Fault | undefined;

  constructor(
    private readonly rig: Rig,
    private readonly wheel: FrontWheel,
    private readonly view: () => AdjustView,
    private readonly options: AdjustOptions,
  ) {
    this.hands = new Hands(rig, headingAtDeg(WHEELS.indexOf(wheel)));
    this.strays = { ...options.strays };
    this.fault = options.fault;
    startPhoneFault(rig, options.fault);
  }

  *script(): Script {
    const { view } = this;
    for (let misses = 0; misses < MOST_PLACINGS && !view().failure;) {
      misses = (yield* this.takeHold()) ? 0 : misses + 1;
      if (misses === 0 && view().live) yield* this.work();
    }
  }

  private *takeHold(): Script<boolean> {
    const { rig, hands, view } = this;
    const { wheel, stage, referencesTaken } = view();
    const moveS = hands.timeFor(MOVE_S.alongCar);
    const pose = onWheel(rig, rig.world.car, WHEELS.indexOf(this.strays[wheel] ?? wheel));
    delete this.strays[wheel];
    if (rig.random.chance(PICK_UP_CHANCE * rig.world.user.imprecision)) yield* hands.pickUp();
    if (this.fault && stage === 'adjust') {
      yield* strikePhoneFault(rig, hands, this.fault, moveS);
      this.fault = undefined;
    }
    yield* hands.place(pose, 'pressed', moveS);
    return yield* hands.holdUntil(() => {
      const now = view();
      return now.live !== null || now.referencesTaken !== referencesTaken || now.stage !== stage;
    }, view);
  }

  /** At the front wheel, until the reference is wanted. */
  private *work(): Script {
    const { rig, hands, view, options } = this;
    const { random } = rig;
    let creepAtS = Infinity;
    for (let { live, stage } = view(); live; { live, stage } = view()) {
      const mayTurn = options.mayTurn?.() ?? true;
      if (stage === 'reference' && (!mayTurn || Math.abs(live.amountDeg) < COARSE_DEG)) return;
      if (rig.timeS > creepAtS) {
        creepAtS = Infinity;
        const byDeg = random.sign() * random.logUniform(...CREEP.deg);
        yield* this.turn(byDeg, Math.abs(byDeg) / random.logUniform(...CREEP.degPerS));
      } else if (live.green || !mayTurn) {
        if (options.creeps && creepAtS === Infinity) creepAtS = rig.timeS + random.uniform(...CREEP.afterS);
        yield* hands.wait(GLANCE_S);
      } else {
        yield* this.stroke(-live.amountDeg * (1 + random.normal(0.2 * rig.world.user.imprecision)));
      }
    }
  }

  private *stroke(wantedDeg: number): Script {
    const { random } = this.rig;
    const rateDegPerS = random.logUniform(...TURN_DEG_PER_S);
    const durationS = Math.min(random.uniform(...STROKE_S), Math.abs(wantedDeg) / rateDegPerS);
    yield* this.turn(Math.sign(wantedDeg) * rateDegPerS * durationS, durationS);
    yield* this.hands.wait(random.uniform(...REGRIP_S));
  }

  private *turn(toeDeg: number, durationS: number): Script {
    const { rig, hands, wheel } = this;
    const steps = Math.ceil(durationS / SHAKE.everyS);
    const start = hands.pose;
    for (let step = 1; step <= steps; step++) {
      const shakeDeg = step < steps ? rig.random.normal(SHAKE.deg * rig.world.user.imprecision) : 0;
      const next = turned(
        start,
        scale(STEERING_AXIS, toeAsHeadingDeg(wheel, (toeDeg * step) / steps) + shakeDeg),
      );
      yield slide(hands.pose, next, durationS / steps);
      hands.pose = next;
      rig.world.car = withToeChanged(rig.world.car, wheel, toeDeg / steps);
    }
  }
}

/** The user turns the tie rod until green and then keeps holding. `world.car` follows the tie rod. */
export function adjustStream(
  world: World,
  wheel: FrontWheel,
  view: () => AdjustView,
  options: AdjustOptions = {},
): SampleStream {
  const rig = new Rig(world, `adjust ${wheel} ${options.run ?? 0}`);
  return new SampleStream(rig, new Adjuster(rig, wheel, view, options).script());
}
