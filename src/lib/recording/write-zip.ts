import { Zip, ZipPassThrough } from 'fflate';
import type { Recording } from './recording';
import type { RunName } from './run-names';
import { joinBytes, streamRecording } from './write-csv';

export interface SharedRun {
  name: RunName;
  recording: Recording;
  /** What the session started from, as JSON. */
  setup?: Uint8Array;
}

/** One archive of runs. `onProgress` gets 0 to 1 between slices of work, and can throw to stop it. */
export async function writeZip(
  runs: readonly SharedRun[],
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  const add = (fileName: string): ZipPassThrough => {
    const file = new ZipPassThrough(fileName);
    zip.add(file);
    return file;
  };

  const samples = runs.reduce((count, { recording }) => count + recording.sampleCount, 0);
  let before = 0;
  for (const { name, recording, setup } of runs) {
    if (setup) add(`${name}.json`).push(setup, true);
    const file = add(`${name}.csv.gz`);
    await streamRecording(
      recording,
      (part, isLast) => file.push(part, isLast),
      (written) => onProgress?.((before + written) / samples),
    );
    before += recording.sampleCount;
  }
  zip.end();
  return joinBytes(parts);
}
