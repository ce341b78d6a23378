import { CalibrationSession } from '../calibration/session';
import type { CalibrationView } from '../calibration/view';
import type { Session } from '../capture/view';
import type { SampleListener } from '../inertial/sample';
import type { LapOutcome } from '../lap/measurement';
import type { LapSession } from '../lap/session';
import { calibrationStream } from './calibration-stream';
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
): CalibrationView {
  const session = new CalibrationSession();
  const stream = calibrationStream(world, () => session.view(), options);
  drive(stream, session, options, (view) => view.outcome !== null);
  return session.view();
}

/** The lap's outcome, followed by that of each further round that was offered, up to `extraRounds`. */
export function driveLap(
  stream: SampleStream,
  session: LapSession,
  extraRounds: number,
  watcher: Watcher<ReturnType<LapSession['view']>> = {},
): LapOutcome[] {
  const outcomes: LapOutcome[] = [];
  for (;;) {
    drive(stream, session, watcher, (view) => view.outcome !== null);
    const { outcome, canGoOn } = session.view();
    if (!outcome) throw new Error('The lap ended without an outcome.');
    outcomes.push(outcome);
    if (!canGoOn || stream.finished || outcomes.length > extraRounds) return outcomes;
    session.oneMoreRound();
  }
}
