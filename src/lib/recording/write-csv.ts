import { Gzip, strToU8 } from 'fflate';
import { COLUMNS, type Recording } from './recording';

const SAMPLES_PER_SLICE = 2000;

/** The recording as a `.csv.gz` file. It works in slices, so that the screen stays alive meanwhile. */
export async function writeRecording(recording: Recording): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1 }, (part) => parts.push(part));
  gzip.push(strToU8(`${COLUMNS.join(',')}\n`));
  for (let from = 0; from < recording.sampleCount; from += SAMPLES_PER_SLICE) {
    const lines: string[] = [];
    recording.play((...sample) => lines.push(`${sample.join(',')}\n`), from, from + SAMPLES_PER_SLICE);
    gzip.push(strToU8(lines.join('')));
    await new Promise((resolve) => setTimeout(resolve));
  }
  gzip.push(new Uint8Array(), true);

  const file = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    file.set(part, at);
    at += part.length;
  }
  return file;
}
