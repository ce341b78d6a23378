import { CalibrationSession } from '../calibration/session';
import type { CalibrationView } from '../calibration/view';
import type { Session } from '../capture/view';
import type { SampleListener } from '../inertial/sample';
import type { LapOutcome } from '../lap/measurement';
import type { LapView } from '../lap/view';
import { calibrationStream } from './calibration-stream';
import type { Truth } from './car';
import { lapStream, offersRound, type LapOptions } from './lap-stream';
import type { SampleStream } from './stream';
import type { World } from './world';

const STEP_S = 0.1;

/** Hooks into a run that is played as fast as it will go. */
export interface Watcher<View> {
  /** Wraps the session's listener. */
  tap?: (push: SampleListener) => SampleListener;
  /** Called ten times a simulated second. */
  onView?: (view: View, elapsedS: number) => void;
}

/** Plays until `isOver`, or until the stream finishes, which ends the session. */
export function drive<View>(
  stream: SampleStream,
  session: Session<View>,
  watcher: Watcher<View>,
  isOver: (view: View) => boolean,
): void {
  const listener = watcher.tap?.(session.push) ?? session.push;
  while (!stream.finished) {
    stream.advance(STEP_S, listener);
    const view = session.view();
    watcher.onView?.(view, stream.elapsedS);
    if (isOver(view)) return;
  }
  session.end();
}

export function driveCalibration(
  world: World,
  options: Parameters<typeof calibrationStream>[2] & Watcher<CalibrationView> = {},
  session: Session<CalibrationView> = new CalibrationSession(),
): CalibrationView {
  const stream = calibrationStream(world, () => session.view(), options);
  drive(stream, session, options, (view) => view.outcome !== null);
  return session.view();
}

/** The lap's outcome, followed by that of each further round that was offered, up to `extraRounds`. */
export function driveLap(
  stream: SampleStream,
  session: Session<LapView>,
  extraRounds: number,
  watcher: Watcher<LapView> = {},
): LapOutcome[] {
  const outcomes: LapOutcome[] = [];
  for (;;) {
    drive(stream, session, watcher, ({ outcome }) => outcome !== null && outcome !== outcomes.at(-1));
    const view = session.view();
    if (!view.outcome) throw new Error('The lap ended without an outcome.');
    outcomes.push(view.outcome);
    if (!offersRound(view) || stream.finished || outcomes.length > extraRounds) return outcomes;
  }
}

export interface WalkedLap {
  outcome: LapOutcome;
  /** The round in which it ended. */
  rounds: number;
  elapsedS: number;
  /** One, unless a fault moved a wheel: then the car before and after, and either is a right answer. */
  truths: Truth[];
}

/** A whole lap, with a third round if the session asks for one. */
export function walkLap(
  world: World,
  session: Session<LapView>,
  options: LapOptions & Watcher<LapView> = {},
): WalkedLap {
  const stream = lapStream(world, () => session.view(), options);
  const outcomes = driveLap(stream, session, 1, options);
  const rounds = Math.min(3, session.view().step.round);
  return { outcome: outcomes[outcomes.length - 1], rounds, elapsedS: stream.elapsedS, truths: stream.truths };
}
