import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { CalibrationSession } from '@/lib/calibration/session';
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

export function replayPhoneCheck(
  file: string,
): Pick<PhoneCheckResult, 'verdict' | 'reasons'> & Partial<PhoneCheckResult> {
  let recording: Recording;
  try {
    recording = readRecording(readFileSync(file));
  } catch (error) {
    return { verdict: 'retry', reasons: [unreadable(file, error, 'a recording')] };
  }
  return play(recording, new PhoneCheckSession());
}

function unreadable(path: string, error: unknown, wanted: string): string {
  const { message } = error as Error;
  return error instanceof RecordingError ? message : `${path} cannot be read as ${wanted} (${message}).`;
}
