import { zipSync } from 'fflate';

import { Recording } from '@/lib/recording/recording';
import { writeRecording } from '@/lib/recording/write-csv';

import { showToast } from '../toast';
import { shelf } from './shelf';

type Kind = 'calibration' | 'lap';

const REFUSED = 'refused-calibration';

/** Both kinds are filed under the calibration's id, which is what pairs a lap with its calibration. */
const nameOf = (kind: Kind, calibrationId: string): string => `${kind}.${calibrationId}`;
const idIn = (name: string): string => name.slice(name.indexOf('.') + 1);
const lastLap = (): string | undefined => shelf.names().find((name) => name.startsWith('lap.'));

function keep(name: string, recording: Recording, outdated: () => string[] = () => []): void {
  try {
    outdated().forEach(shelf.remove);
    shelf.write(name, recording.toBytes());
  } catch (error) {
    console.warn(error);
    showToast('error', 'The raw recording could not be kept. The result is not affected.');
  }
}

/** Keeps it in place of the last one. An older calibration stays for as long as the kept lap needs it. */
export function keepRecording(kind: Kind, calibrationId: string, recording: Recording): void {
  keep(nameOf(kind, calibrationId), recording, () => {
    const lap = kind === 'calibration' ? lastLap() : undefined;
    const needed = [calibrationId, lap && idIn(lap)];
    return shelf.names().filter((name) => name !== REFUSED && !needed.includes(idIn(name)));
  });
}

/** It stays beside the others until the next refusal, so that it can still be shared after a good second try. */
export const keepRefusedCalibration = (recording: Recording): void => keep(REFUSED, recording);

/** The files that sharing would give, each with the name that it is kept under. */
export function keptRecordings(): { fileName: string; keptAs: string }[] {
  const lap = lastLap();
  const sharedAs = (name: string): string => {
    if (name === REFUSED) return REFUSED;
    if (name === lap) return 'lap';
    return lap !== undefined && idIn(name) !== idIn(lap) ? 'newer-calibration' : 'calibration';
  };
  return shelf.names().map((keptAs) => ({ keptAs, fileName: `${sharedAs(keptAs)}.csv.gz` }));
}

/** One archive, since the share sheet takes one file. */
export async function zipRecordings(): Promise<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const { fileName, keptAs } of keptRecordings()) {
    files[fileName] = await writeRecording(Recording.fromBytes(await shelf.read(keptAs)));
  }
  return zipSync(files, { level: 0 });
}
