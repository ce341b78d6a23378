import { Gzip, strToU8 } from 'fflate';
import { COLUMNS, type Recording } from './recording';

const SAMPLES_PER_STEP = 100;
/** Work goes on for this long before the screen gets its turn. */
const SLICE_MS = 25;

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/**
 * Gives the recording as a `.csv.gz` file, part by part. It works in slices, and calls `onSlice` after each with
 * the number of samples written; an error thrown there stops it.
 */
export async function streamRecording(
  recording: Recording,
  onPart: (part: Uint8Array, isLast: boolean) => void,
  onSlice?: (samples: number) => void,
): Promise<void> {
  const gzip = new Gzip({ level: 1 }, onPart);
  gzip.push(strToU8(`${COLUMNS.join(',')}\n`));
  let sliceEndMs = Date.now() + SLICE_MS;
  for (let from = 0; from < recording.sampleCount; from += SAMPLES_PER_STEP) {
    let lines = '';
    recording.play((...sample) => (lines += `${sample.join(',')}\n`), from, from + SAMPLES_PER_STEP);
    gzip.push(strToU8(lines));
    if (Date.now() < sliceEndMs) continue;
    onSlice?.(from);
    await new Promise((resolve) => setTimeout(resolve));
    sliceEndMs = Date.now() + SLICE_MS;
  }
  gzip.push(new Uint8Array(), true);
}

/** The recording as a `.csv.gz` file. */
export async function writeRecording(recording: Recording): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await streamRecording(recording, (part) => parts.push(part));
  return joinBytes(parts);
}
