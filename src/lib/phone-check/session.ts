import type { Cue, Session } from '../capture/view';
import type { SampleListener } from '../inertial/sample';
import { judge } from './criteria';
import { figuresOf, hasTilted, showsMotion } from './figures';
import { CHECK_TUNING } from './limits';
import type { Feedback, PhoneCheckResult } from './result';
import { type Second, summariseSeconds } from './seconds';
import { disturbancesIn, playingAt, QUIET_S, trialStartS } from './trials';

export interface PhoneCheckView {
  /** The phone has not yet come to rest. */
  waiting: boolean;
  /** 0 to 1. */
  progress: number;
  secondsLeft: number;
  /** What the screen must play now, so that its effect on the gyroscope can be measured. */
  playing: Feedback | null;
  outcome: PhoneCheckResult | null;
}

const RETRY = {
  moved: 'The phone was moved or bumped. Lay it on a hard floor, leave it alone and try again.',
  interrupted: 'The sensor readings were interrupted. Close other apps and try again.',
  tooShort: `The phone lay still for less than ${CHECK_TUNING.shortestS} seconds, which is too short to judge it.`,
};

/** Judges a phone's gyroscope from two minutes of lying still. */
export class PhoneCheckSession implements Session<PhoneCheckView> {
  private atRest: Second[] = [];
  /** The first second that the trials shook, if any did. */
  private shakenS = Infinity;
  private waitedS = 0;
  private waiting = true;
  private lastT: number | null = null;
  private outcome: PhoneCheckResult | null = null;
  private readonly summarise = summariseSeconds((second) =>
    this.waiting ? this.awaitRest(second) : this.count(second),
  );

  constructor(private readonly onCue?: (cue: Cue) => void) {}

  readonly push: SampleListener = (t, gx, gy, gz, ax, ay, az) => {
    if (this.outcome) return;
    const stepS = t - (this.lastT ?? t);
    this.lastT = t;
    if (stepS >= 0 && stepS < CHECK_TUNING.gapS && Number.isFinite(gx + gy + gz + ax + ay + az)) {
      this.summarise(t, gx, gy, gz, ax, ay, az);
    } else {
      this.finish(RETRY.interrupted);
    }
  };

  view(): PhoneCheckView {
    const doneS = this.waiting ? 0 : this.atRest.length;
    return {
      waiting: this.waiting,
      progress: doneS / CHECK_TUNING.durationS,
      secondsLeft: CHECK_TUNING.durationS - doneS,
      playing: this.outcome ? null : playingAt(doneS),
      outcome: this.outcome,
    };
  }

  end(): void {
    if (!this.outcome) this.finish(this.atRest.length < CHECK_TUNING.shortestS ? RETRY.tooShort : null);
  }

  private awaitRest(second: Second): void {
    this.waitedS += 1;
    this.atRest = showsMotion(this.atRest, second) ? [] : [...this.atRest, second];
    if (this.atRest.length > CHECK_TUNING.settleS) {
      this.atRest = [second];
      this.waiting = false;
    } else if (this.waitedS >= CHECK_TUNING.longestWaitS) {
      this.finish(RETRY.moved);
    }
  }

  private count(second: Second): void {
    const doneS = this.atRest.length;
    if (showsMotion(this.atRest, second)) {
      if (doneS < QUIET_S || hasTilted(this.atRest[doneS - 1], second)) return this.finish(RETRY.moved);
      this.shakenS = Math.min(this.shakenS, doneS);
    }
    this.atRest.push(second);
    if (this.atRest.length >= CHECK_TUNING.durationS) this.finish(null);
  }

  private finish(retryReason: string | null): void {
    const disturbances =
      this.atRest.length === CHECK_TUNING.durationS ? disturbancesIn(this.atRest) : undefined;
    const calmS = Math.min(this.shakenS, ...(disturbances ?? []).map(trialStartS));
    const { figures, steps } = figuresOf(this.atRest.slice(0, calmS));
    const reason = retryReason ?? (steps > CHECK_TUNING.mostSteps ? RETRY.moved : null);
    this.outcome = reason
      ? { ...figures, verdict: 'retry', reasons: [reason] }
      : judge({ ...figures, disturbances });
    this.onCue?.(this.outcome.verdict === 'pass' ? 'finished' : 'trouble');
  }
}
