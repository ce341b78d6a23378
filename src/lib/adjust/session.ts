import { instructionFor, type FrontWheel } from '../alignment/adjustment';
import { axleOf, isLeft, WHEEL_NAMES, WHEELS, type Wheel } from '../alignment/wheels';
import { mountOf } from '../calibration/mount';
import type { SensorCalibration } from '../calibration/record';
import type { Pose } from '../capture/attitude-tracker';
import { FAULT_REASONS } from '../capture/faults';
import { HoldCapture, type Hold } from '../capture/hold-capture';
import { levelOf } from '../capture/level';
import type { Cue, Session } from '../capture/view';
import { X } from '../inertial/bracket-attitude';
import { halfWidthDeg } from '../inertial/gaussian';
import type { Mat3 } from '../inertial/rotation';
import type { SampleListener } from '../inertial/sample';
import { RIM_SEAT_MM, seatVariance } from '../inertial/seating';
import { SensorModel } from '../inertial/sensor-model';
import { TUNING } from '../inertial/tuning';
import { DEG_PER_RAD, RAD_PER_DEG, UNIT_Y } from '../inertial/vector';
import type { LapMeasurement } from '../lap/measurement';
import type { LapHold } from '../lap/order';
import { LapPoses } from '../lap/poses';
import type { LapStep } from '../lap/view';
import { rms } from '../statistics';
import { Follower } from './follower';
import { HeadingLog } from './heading-log';
import { leansIn, wrongWheelNudge, type Leans } from './leans';
import type { Noise } from './toe-filter';
import { ADJUST } from './tuning';
import type { AdjustView, LiveToe } from './view';

const DRIFTED =
  'The gyroscope may have drifted too far to trust. Finish this turn, then take the reference again.';
const RAN_AWAY = 'The reading kept moving, which may be drift. Stop turning and take the reference again.';
const NO_GREEN = 'The lap was too uncertain for green. Get close, then measure again.';
const STOPPED = 'The sensors stopped. Start again.';

export interface AdjustOptions {
  calibration: SensorCalibration;
  /** Of the latest lap, with the car still where it stood then. */
  measurement: LapMeasurement;
  wheel: FrontWheel;
  /** As the bracket reads it, with any runout of the rim. */
  targetToeDeg: number;
}

function noiseOf({ calibration, measurement }: AdjustOptions): Noise {
  // The larger of two differences between placings comes to about twice the spread of one placing.
  const seatRad = (rms(WHEELS.map((wheel) => measurement.wheels[wheel].repeatDiffDeg)) / 2) * RAD_PER_DEG;
  return {
    gyroRadPerS: Math.max(TUNING.leastNoiseRadPerS, calibration.gyroNoiseDegPerS * RAD_PER_DEG),
    seatRad2: Math.max(seatRad ** 2, seatVariance(X, RIM_SEAT_MM[0])),
  };
}

/** Follows one front wheel's toe against the rear wheel on its side, whose toe the lap gave. */
export class AdjustSession implements Session<AdjustView> {
  private readonly rear: Wheel;
  private readonly model: SensorModel;
  private readonly phoneFromBracket: Mat3;
  private readonly poses: LapPoses;
  private readonly capture: HoldCapture;
  private readonly leans: Leans;
  private readonly greenInReach: boolean;
  private follower: Follower | null = null;
  private ticksSeen = 0;
  private last: LapHold | undefined;
  private stage: AdjustView['stage'] = 'reference';
  private referencesTaken = 0;
  private live: LiveToe | null = null;
  /** When the interval was last narrow enough, or the bracket landed. */
  private trustedS = 0;
  /** When the wheel was last seen nearly at rest in this hold. */
  private restedS = -Infinity;
  private ranAway = false;
  private failure: string | null = null;

  constructor(
    private readonly options: AdjustOptions,
    private readonly onCue: (cue: Cue) => void = () => {},
  ) {
    const { calibration, measurement, wheel } = options;
    this.rear = isLeft(wheel) ? 'RL' : 'RR';
    this.model = new SensorModel(calibration.model);
    this.phoneFromBracket = mountOf(calibration);
    this.poses = new LapPoses(this.phoneFromBracket);
    this.leans = leansIn(measurement.readings);
    this.greenInReach =
      measurement.wheels[this.rear].toeIntervalDeg <= ADJUST.widestLapShare * ADJUST.greenIntervalDeg;
    this.capture = new HoldCapture(
      this.model,
      {
        judge: (pose) => this.judge(pose),
        taken: (hold) => this.take(hold),
        fault: (fault) => this.fail(FAULT_REASONS[fault]),
      },
      onCue,
    );
  }

  readonly push: SampleListener = (t, gx, gy, gz, ax, ay, az) => {
    const { capture } = this;
    capture.push(t, gx, gy, gz, ax, ay, az);
    if (capture.ticks.length === this.ticksSeen || this.failure) return;
    this.ticksSeen = capture.ticks.length;
    if (this.follower?.catchUp()) this.update();
  };

  view(): AdjustView {
    const { capture, stage, live, referencesTaken } = this;
    const up = capture.ticks.length ? this.poses.up(capture.tracker.pose) : UNIT_Y;
    const shown = capture.view();
    const reason = this.ranAway ? RAN_AWAY : DRIFTED;
    return {
      ...shown,
      ...(live && { phase: 'lift', progress: 0, nudge: this.greenInReach ? null : NO_GREEN }),
      stage,
      wheel: this.step.wheel,
      referencesTaken,
      referenceReason: stage === 'reference' && referencesTaken > 0 ? reason : null,
      level: levelOf(up, 'wheel'),
      // A lift or a slipping prong is felt here before the next block shows it.
      live: live?.green && shown.stillness < 1 ? { ...live, green: false } : live,
      failure: this.failure,
    };
  }

  end(): void {
    this.fail(STOPPED);
  }

  private get step(): LapStep {
    return { round: 1, wheel: this.stage === 'reference' ? this.rear : this.options.wheel, kind: 'A' };
  }

  private leanDeg(pose: Pose): number {
    return levelOf(this.poses.up(pose), 'wheel').leanDeg;
  }

  private judge(pose: Pose): string | null {
    const { step } = this;
    // A brisk turn of the tie rod can pass for a lift.
    if (this.follower?.onAxle) return `Lift the bracket and go to the ${WHEEL_NAMES[step.wheel]} wheel.`;
    return (
      this.poses.nudge(pose, step, this.last) ?? wrongWheelNudge(this.leans, step.wheel, this.leanDeg(pose))
    );
  }

  private take(hold: Hold): void {
    const { ticks } = this.capture;
    const { step } = this;
    this.last = { ...hold, ...step };
    this.leans[step.wheel] = this.leanDeg(hold.pose);
    this.trustedS = ticks.startS(hold.to);
    this.restedS = -Infinity;
    const upset = this.follower?.isUpsetBy(hold) ?? false;
    // Nothing integrated with the old bias is worth keeping.
    if (this.stage === 'reference' && (upset || this.ranAway)) this.follower = null;
    this.ranAway = upset && this.stage === 'adjust';
    this.follower ??= new Follower(
      new HeadingLog(ticks, this.model, this.phoneFromBracket, hold),
      noiseOf(this.options),
    );
    this.follower.place({ axle: axleOf(step.wheel), fromS: ticks.startS(hold.from), toS: this.trustedS });
    if (this.stage === 'reference') this.referencesTaken++;
    this.stage = 'adjust';
    if (this.ranAway) this.askForReference();
    this.update();
  }

  private update(): void {
    const { follower } = this;
    this.live = null;
    if (follower?.onAxle !== 'front') return;
    const { estimate, block } = follower.filter;
    const gyroIntervalDeg = halfWidthDeg(estimate.varianceRad2);
    const intervalDeg = Math.hypot(
      gyroIntervalDeg,
      this.options.measurement.wheels[this.rear].toeIntervalDeg,
    );
    const trusted = this.greenInReach
      ? intervalDeg <= ADJUST.greenIntervalDeg
      : gyroIntervalDeg <= ADJUST.coarseIntervalDeg;
    if (trusted) this.trustedS = block.middleS;
    if (Math.abs(estimate.rateRadPerS) < ADJUST.runawayRadPerS) this.restedS = block.middleS;
    this.ranAway ||= block.middleS - this.restedS > ADJUST.runawayS;
    if (this.ranAway || block.middleS - this.trustedS > ADJUST.askAfterS) this.askForReference();
    if (this.ranAway) return;
    const toeDeg = this.toeDeg(estimate.headingRad);
    const { amountDeg, onTarget } = instructionFor(toeDeg - this.options.targetToeDeg, {
      minDeg: -1,
      maxDeg: 1,
    });
    const settled = Math.abs(estimate.rateRadPerS) < ADJUST.settledRadPerS;
    const green = onTarget && settled && trusted && this.greenInReach && this.stage === 'adjust';
    this.live = { toeDeg, intervalDeg, amountDeg, green };
  }

  private askForReference(): void {
    if (this.stage === 'adjust') this.onCue('trouble');
    this.stage = 'reference';
  }

  /** Toe is taken in the floor's plane: on a slope along the car, a wheel's lean shows as heading. */
  private toeDeg(headingRad: number): number {
    const { measurement, wheel } = this.options;
    const slopeDeg =
      (this.leans[wheel] - this.leans[this.rear]) * Math.sin(measurement.floorPitchDeg * RAD_PER_DEG);
    return (
      measurement.wheels[this.rear].toeDeg + (isLeft(wheel) ? -1 : 1) * headingRad * DEG_PER_RAD + slopeDeg
    );
  }

  private fail(reason: string): void {
    if (this.failure) return;
    this.failure = reason;
    this.live = null;
    this.capture.stop();
    this.onCue('trouble');
  }
}
