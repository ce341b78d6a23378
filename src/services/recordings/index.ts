import { zipSync } from 'fflate';

import { Recording } from '@/lib/recording/recording';
import { writeRecording } from '@/lib/recording/write-csv';

import { showToast } from '../toast';
import { shelf } from './shelf';

type Kind = 'calibration' | 'lap';

/** Both kinds are filed under the calibration's id, which is what pairs a lap with its calibration. */
const nameOf = (kind: Kind, calibrationId: string): string => `${kind}.${calibrationId}`;
const idIn = (name: string): string => name.slice(name.indexOf('.') + 1);
const lastLap = (): string | undefined => shelf.names().find((name) => name.startsWith('lap.'));

/** Keeps it in place of the last one. An older calibration stays for as long as the kept lap needs it. */
export function keepRecording(kind: Kind, calibrationId: string, recording: Recording): void {
  try {
    const lap = kind === 'calibration' ? lastLap() : undefined;
    const needed = [calibrationId, lap && idIn(lap)];
    for (const name of shelf.names()) if (!needed.includes(idIn(name))) shelf.remove(name);
    shelf.write(nameOf(kind, calibrationId), recording.toBytes());
  } catch (error) {
    console.warn(error);
    showToast('error', 'The raw recording could not be kept. The result is not affected.');
  }
}

/** The files that sharing would give, each with the name that it is kept under. */
export function keptRecordings(): { fileName: string; keptAs: string }[] {
  const lap = lastLap();
  return shelf.names().map((keptAs) => {
    const isNewer = lap !== undefined && idIn(keptAs) !== idIn(lap);
    return {
      keptAs,
      fileName: `${keptAs === lap ? 'lap' : isNewer ? 'newer-calibration' : 'calibration'}.csv.gz`,
    };
  });
}

/** One archive, since the share sheet takes one file. */
export async function zipRecordings(): Promise<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const { fileName, keptAs } of keptRecordings()) {
    files[fileName] = await writeRecording(Recording.fromBytes(await shelf.read(keptAs)));
  }
  return zipSync(files, { level: 0 });
}
