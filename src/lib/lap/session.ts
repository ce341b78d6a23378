import { isLeft, perWheel, WHEEL_NAMES, type Wheel } from '../alignment/wheels';
import type { SensorCalibration } from '../calibration/record';
import type { Pose } from '../capture/attitude-tracker';
import { FAULT_REASONS } from '../capture/faults';
import { HoldCapture, type Hold } from '../capture/hold-capture';
import { levelOf } from '../capture/level';
import type { Cue, Session } from '../capture/view';
import type { SampleListener } from '../inertial/sample';
import { UNIT_Y } from '../inertial/vector';
import { LIMITS } from '../limits';
import { LapJudge } from './judge';
import type { LapOutcome } from './measurement';
import { HOLDS_PER_ROUND, stanceOf, stepAfter, type LapHold } from './order';
import { LapPoses } from './poses';
import type { LapStep, LapView } from './view';

/** One clockwise crossing may be a user who spun round; a second is a lap walked the wrong way. */
const MOST_CLOCKWISE = 1;
/** Whole holds in the wrong place, one after another, from which the user has lost their place in the lap. */
const MOST_MISPLACED = 4;

const BADLY_SEATED = 'Clean the lip, keep the prongs off the tire and wheel weights, and use the same spot.';
const CLOCKWISE =
  "The lap went clockwise round the car, so left and right are most likely swapped. Left is as seen from the driver's seat: start at the front left and keep the car on your left.";
const NEVER_LEVEL =
  'The bracket did not come level. If it looked level, the phone has moved in its cradle: calibrate again.';

/** Guides the holds round the car, and judges them as early as each thing can be known. */
export class LapSession implements Session<LapView> {
  readonly push: SampleListener;
  private readonly judge: LapJudge;
  private readonly poses: LapPoses;
  private readonly capture: HoldCapture;
  private readonly holds: (LapHold & { repeatDiffDeg: number })[] = [];
  private lastOnWheel: LapHold | undefined;
  private rounds = 2;
  private failedTries = 0;
  private clockwise = 0;
  private misplaced = 0;
  /** The last whole hold was in the right place but not level. */
  private offLevel = false;
  /** The first sign in this visit that the holds were not where the lap asked for them. */
  private suspicion: string | null = null;
  private failedRepeat: LapView['failedRepeat'] = null;
  private warning: string | null = null;
  private outcome: LapOutcome | null = null;
  /** The reasons that another round is there to mend; they stand if that round is not finished. */
  private mending: string[] = [];
  private over = false;

  constructor(
    calibration: SensorCalibration,
    private readonly onCue: (cue: Cue) => void = () => {},
  ) {
    this.judge = new LapJudge(calibration);
    this.poses = new LapPoses(this.judge.phoneFromBracket);
    this.capture = new HoldCapture(
      this.judge.model,
      {
        judge: (pose) => this.poses.nudge(pose, this.step, this.lastOnWheel),
        refused: (pose) => this.refuse(pose),
        taken: (hold) => this.take(hold),
        fault: (fault) => this.fail([FAULT_REASONS[fault]]),
      },
      onCue,
    );
    this.push = this.capture.push;
  }

  view(): LapView {
    const { capture, step } = this;
    const up = capture.ticks.length ? this.poses.up(capture.tracker.pose) : UNIT_Y;
    return {
      ...capture.view(),
      step,
      holdsTaken: capture.holdsTaken,
      holdsDone: this.holds.length,
      holdsTotal: this.rounds * HOLDS_PER_ROUND,
      level: levelOf(up, stanceOf(step.kind)),
      failedRepeat: this.failedRepeat,
      warning: this.warning,
      outcome: this.outcome,
      canGoOn: this.outcome !== null && !this.over,
    };
  }

  retry(): void {
    this.failedRepeat = null;
  }

  oneMoreRound(): void {
    if (!this.over) this.outcome = null;
  }

  end(): void {
    this.capture.flush();
    const { wheel, round } = this.step;
    const stopped = `The lap stopped at the ${WHEEL_NAMES[wheel]} wheel in round ${round}, before it was finished.`;
    const cause = this.suspicion ?? (this.offLevel ? NEVER_LEVEL : null);
    this.fail(cause ? [stopped, cause] : [stopped]);
  }

  private get step(): LapStep {
    return stepAfter(Math.min(this.holds.length, this.rounds * HOLDS_PER_ROUND - 1));
  }

  private take(taken: Hold): void {
    const hold = { ...taken, ...this.step };
    this.outcome = this.failedRepeat = null;
    this.misplaced = 0;
    this.offLevel = false;
    if (hold.kind === 'A') this.checkWinding(hold);
    const repeat = hold.kind === 'B' ? this.judge.repeat(this.capture, this.lastOnWheel!, hold) : null;
    if (stanceOf(hold.kind) === 'wheel') this.lastOnWheel = hold;
    if (repeat && !(repeat.diffDeg <= LIMITS.repeatDeg)) return this.failRepeat(hold.wheel, repeat.cause);
    this.holds.push({ ...hold, repeatDiffDeg: repeat?.diffDeg ?? 0 });
    if (hold.kind === 'floor') this.endVisit();
  }

  private failRepeat(wheel: Wheel, cause: string | null): void {
    const triesLeft = LIMITS.repeatTries - ++this.failedTries;
    if (triesLeft === 0) {
      return this.fail([
        `The two readings of the ${WHEEL_NAMES[wheel]} wheel disagreed ${LIMITS.repeatTries} times.`,
        cause ?? this.suspicion ?? BADLY_SEATED,
      ]);
    }
    this.holds.pop();
    this.failedRepeat = { wheel, triesLeft };
    this.onCue('trouble');
  }

  private checkWinding(hold: LapHold): void {
    const last = this.lastOnWheel;
    if (!last || isLeft(last.wheel) === isLeft(hold.wheel) || this.poses.turnRad(last.pose, hold.pose) > 0)
      return;
    if (++this.clockwise > MOST_CLOCKWISE) return this.fail([CLOCKWISE]);
    this.warn('You turned clockwise to get here. Keep the car on your left, and always turn left.');
  }

  private endVisit(): void {
    this.failedTries = 0;
    this.suspicion = null;
    const lap = this.holds.slice((this.rounds - 2) * HOLDS_PER_ROUND);
    if (lap.length < 2 * HOLDS_PER_ROUND) {
      const { fatal, warning, phoneFromBracket } = this.judge.soFar(this.capture, lap);
      this.poses.phoneFromBracket = phoneFromBracket;
      if (fatal) this.fail([fatal]);
      else if (warning && !this.warning) this.warn(warning);
      else if (!warning) this.warning = null;
      return;
    }
    const repeats = perWheel((wheel) =>
      Math.max(...lap.map((it) => (it.wheel === wheel ? it.repeatDiffDeg : 0))),
    );
    const { outcome, canGoOn } = this.judge.whole(this.capture, lap, repeats);
    this.warning = null;
    if (outcome.state === 'complete' || !canGoOn) return this.finish(outcome);
    this.outcome = outcome;
    this.mending = outcome.reasons;
    this.rounds++;
    this.onCue('trouble');
  }

  private refuse(pose: Pose): void {
    const { step, lastOnWheel } = this;
    // Laying the bracket down between two wheels is a pause.
    if (this.outcome || (step.kind === 'A' && !this.poses.isUpright(pose))) return;
    this.offLevel = !this.poses.misplaced(pose, step, lastOnWheel);
    if (this.offLevel || !lastOnWheel) return;
    const cause = {
      A: 'A wheel was skipped, or a hold was on the wrong side of the car',
      B: 'The bracket was not lifted and put back for its second reading',
      sill: 'The sill reading was skipped, or taken on the wrong side of the car',
      floor: 'The floor reading was skipped',
    }[step.kind];
    this.suspicion ??= `${cause}, when the ${WHEEL_NAMES[step.wheel]} wheel was due in round ${step.round}.`;
    if (++this.misplaced >= MOST_MISPLACED) this.fail([this.suspicion]);
  }

  private warn(warning: string): void {
    this.warning = warning;
    this.onCue('trouble');
  }

  private fail(reasons: string[]): void {
    if (this.over) return;
    if (this.outcome) {
      this.over = true;
      return this.capture.stop();
    }
    this.finish({ state: 'failed', reasons: [...reasons, ...this.mending] });
  }

  private finish(outcome: LapOutcome): void {
    if (this.over) return;
    this.outcome = outcome;
    this.over = true;
    this.capture.stop();
    this.onCue(outcome.state === 'complete' ? 'finished' : 'trouble');
  }
}
