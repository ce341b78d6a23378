import type { CaptureView } from '../capture/view';
import { move, stay, type Motion, type Script } from './motion';
import { inTheAir, turned, type Pose, type Stance } from './pose';
import type { Span } from './random';
import type { Rig } from './rig';

/** How often the user looks at the screen. */
export const GLANCE_S = 0.1;
const REACTION_S: Span = [0.25, 0.7];
/** A nudge that stays this long makes the user lift the bracket and place it again. */
const NUDGE_PATIENCE_S = 2.5;
const HOLD_PATIENCE_S = 12;
/** The user gives up after so many placings in a row that the app did not take. */
export const MOST_PLACINGS = 6;

/** Holding still and walking a lap's 28 holds, when each move takes its usual time. */
const LAP_HOLDING_S = 90;
const LAP_MOVING_S = 90;

/** The usual time of each kind of move. */
export const MOVE_S = { lift: 1.9, reach: 2.6, alongCar: 4.6, roundCar: 6.2 } as const;

/** The user's handling of the bracket, shared by every kind of run. */
export class Hands {
  pose: Pose;
  private grip: Motion['grip'] = 'free';

  constructor(
    private readonly rig: Rig,
    headingDeg: number,
  ) {
    this.pose = inTheAir([headingDeg + rig.random.normal(20), 40, 0]);
  }

  /** How long this user takes over a move, this time. */
  timeFor(usualS: number): number {
    const pace = (this.rig.world.user.lapS - LAP_HOLDING_S) / LAP_MOVING_S;
    return usualS * pace * this.rig.random.uniform(0.85, 1.15);
  }

  *carry(to: Pose, durationS: number, sway = 1): Script {
    yield move(this.pose, to, durationS, sway);
    this.pose = to;
    this.grip = 'free';
  }

  *place(to: Pose, grip: Motion['grip'], durationS: number, sway = 1): Script {
    yield* this.carry(to, durationS, sway);
    this.grip = grip;
    this.rig.knockNow(this.rig.random.uniform(0.5, 1.5));
  }

  /** Takes the bracket off and tips it back to read the screen. */
  *pickUp(): Script {
    const [headingDeg, , spinDeg] = this.pose.stance;
    yield* this.carry(inTheAir([headingDeg, 35, spinDeg]), 1, 0.6);
  }

  /** A jerk of the wrist that reaches this rate, and the slower way back. */
  *jerk(peakDegPerS: number): Script {
    const durationS = 0.12;
    const start = this.pose;
    const byDeg: Stance = [0, 0, (this.rig.random.sign() * peakDegPerS * durationS) / 1.875];
    yield* this.carry(turned(start, byDeg), durationS, 0);
    yield* this.carry(start, 1, 0.5);
  }

  *wait(seconds: number): Script {
    yield stay(this.pose, seconds, this.grip, this.grip === 'free' ? 0.3 : 0);
  }

  *react(): Script {
    yield* this.wait(this.rig.random.uniform(...REACTION_S));
  }

  *waitInHandWhile(waiting: () => boolean): Script {
    if (this.grip !== 'free') yield* this.pickUp();
    while (waiting()) yield* this.wait(1);
  }

  /** Holds until `taken`, or until the user loses patience. `fidget` takes the place of holding still. */
  *holdUntil(taken: () => boolean, view: () => CaptureView, fidget?: () => Script): Script<boolean> {
    const startS = this.rig.timeS;
    let unnudgedS = startS;
    while (!taken()) {
      const nowS = this.rig.timeS;
      if (view().nudge === null) unnudgedS = nowS;
      if (nowS - startS > HOLD_PATIENCE_S || nowS - unnudgedS > NUDGE_PATIENCE_S) return false;
      yield* fidget ? fidget() : this.wait(GLANCE_S);
    }
    yield* this.react();
    return true;
  }
}
