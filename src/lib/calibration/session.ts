import { FAULT_REASONS } from '../capture/faults';
import { HoldCapture, type Hold } from '../capture/hold-capture';
import type { Cue, Session } from '../capture/view';
import type { SampleListener } from '../inertial/sample';
import { SensorModel } from '../inertial/sensor-model';
import { judgePose, type TakenPoses } from './poses';
import { solveCalibration } from './solve';
import {
  CALIBRATION_HOLDS,
  type CalibrationHold,
  type CalibrationOutcome,
  type CalibrationView,
} from './view';

const MOST_REPEATS = 3;

/** Guides the nine holds, fits them, and asks again for any that spoil the fit. */
export class CalibrationSession implements Session<CalibrationView> {
  readonly push: SampleListener;
  private readonly capture: HoldCapture;
  private readonly holds: Partial<Record<CalibrationHold, Hold>> = {};
  private readonly poses: TakenPoses = {};
  private wanted: CalibrationHold[] = [...CALIBRATION_HOLDS];
  private repeats = 0;
  private repeatReason: string | null = null;
  private lastRefusal: string | null = null;
  private outcome: CalibrationOutcome | null = null;

  constructor(private readonly onCue: (cue: Cue) => void = () => {}) {
    this.capture = new HoldCapture(
      new SensorModel(),
      {
        judge: (pose) => judgePose(this.wanted[0], pose, this.poses),
        refused: () => (this.lastRefusal ??= this.capture.view().nudge),
        taken: (hold) => this.take(hold),
        fault: (fault) => this.finish({ state: 'failed', reasons: [FAULT_REASONS[fault]] }),
      },
      onCue,
    );
    this.push = this.capture.push;
  }

  view(): CalibrationView {
    return {
      ...this.capture.view(),
      hold: this.wanted[0] ?? 'wall-upside-down-wedge',
      holdsTaken: this.capture.holdsTaken,
      holdsDone: CALIBRATION_HOLDS.length - this.wanted.length,
      repeatReason: this.repeatReason,
      outcome: this.outcome,
    };
  }

  end(): void {
    this.capture.flush();
    if (this.outcome) return;
    const reasons = [
      `Calibration stopped with ${this.view().holdsDone} of its ${CALIBRATION_HOLDS.length} holds.`,
    ];
    if (this.repeatReason) reasons.push(this.repeatReason);
    if (this.lastRefusal) reasons.push(`The next hold was in the wrong pose. ${this.lastRefusal}`);
    this.finish({ state: 'failed', reasons });
  }

  private take(hold: Hold): void {
    const [name, ...later] = this.wanted;
    this.holds[name] = hold;
    this.poses[name] = hold.pose;
    this.wanted = later;
    this.lastRefusal = null;
    if (later.length) return;

    const verdict = solveCalibration(this.capture, this.holds as Record<CalibrationHold, Hold>);
    if (verdict.state !== 'repeat') return this.finish(verdict);
    if (++this.repeats > MOST_REPEATS) return this.finish({ state: 'failed', reasons: [verdict.reason] });
    this.wanted = verdict.holds;
    this.repeatReason = verdict.reason;
    this.onCue('trouble');
  }

  private finish(outcome: CalibrationOutcome): void {
    this.outcome = outcome;
    this.capture.stop();
    this.onCue(outcome.state === 'complete' ? 'finished' : 'trouble');
  }
}
