import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { CalibrationSession } from '@/lib/calibration/session';
import type { CalibrationOutcome } from '@/lib/calibration/view';
import type { Session } from '@/lib/capture/view';
import type { LapOutcome } from '@/lib/lap/measurement';
import { LapSession } from '@/lib/lap/session';
import type { PhoneCheckResult } from '@/lib/phone-check/result';
import { PhoneCheckSession } from '@/lib/phone-check/session';
import { RecordingError } from '@/lib/recording/csv-rows';
import { readRecording } from '@/lib/recording/read-csv';
import type { Recording } from '@/lib/recording/recording';

/** Every session has an outcome once it has been ended. */
function play<Outcome>(recording: Recording, session: Session<{ outcome: Outcome | null }>): Outcome {
  recording.play(session.push);
  session.end();
  return session.view().outcome!;
}

/** From a folder, or from the archive that the app shares. */
function readNamed(source: string, name: 'calibration' | 'lap'): Recording {
  const fileNames = [`${name}.csv.gz`, `${name}.csv`];
  const archive = statSync(source).isDirectory() ? null : unzipSync(readFileSync(source));
  const fileName = fileNames.find((each) => (archive ? each in archive : existsSync(join(source, each))));
  if (!fileName) throw new RecordingError(`There is no ${fileNames.join(' or ')} in ${source}.`);
  try {
    return readRecording(archive ? archive[fileName] : readFileSync(join(source, fileName)));
  } catch (error) {
    throw new RecordingError(`${fileName}: ${(error as Error).message}`);
  }
}

export function replayLap(source: string): LapOutcome {
  let recordings: Recording[];
  try {
    recordings = [readNamed(source, 'calibration'), readNamed(source, 'lap')];
  } catch (error) {
    return { state: 'failed', reasons: [unreadable(source, error, 'a folder or zip of recordings')] };
  }
  const calibrated = play(recordings[0], new CalibrationSession());
  if (calibrated.state === 'complete') return play(recordings[1], new LapSession(calibrated.calibration));
  return { state: 'failed', reasons: ['The calibration was refused.', ...calibrated.reasons] };
}

/** Plays one file through a session; `unread` gives the outcome for a file that is no recording. */
function replayFile<Outcome>(
  file: string,
  session: Session<{ outcome: Outcome | null }>,
  unread: (reasons: string[]) => Outcome,
): Outcome {
  let recording: Recording;
  try {
    recording = readRecording(readFileSync(file));
  } catch (error) {
    return unread([unreadable(file, error, 'a recording')]);
  }
  return play(recording, session);
}

export const replayCalibration = (file: string): CalibrationOutcome =>
  replayFile<CalibrationOutcome>(file, new CalibrationSession(), (reasons) => ({ state: 'failed', reasons }));

type PhoneCheckOutcome = Pick<PhoneCheckResult, 'verdict' | 'reasons'> & Partial<PhoneCheckResult>;

export const replayPhoneCheck = (file: string): PhoneCheckOutcome =>
  replayFile<PhoneCheckOutcome>(file, new PhoneCheckSession(), (reasons) => ({ verdict: 'retry', reasons }));

function unreadable(path: string, error: unknown, wanted: string): string {
  const { message } = error as Error;
  return error instanceof RecordingError ? message : `${path} cannot be read as ${wanted} (${message}).`;
}
