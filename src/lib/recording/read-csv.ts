import { gunzipSync, strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { GRAVITY_M_S2 } from '../inertial/sample';
import { LIMITS } from '../limits';
import { median } from '../statistics';
import { findLayout, forEachRow, type Layout, numberIn, RecordingError, type Row } from './csv-rows';
import { Recording } from './recording';

/** More than the longest run takes at 1000 Hz. */
const LARGEST_BYTES = 200e6;
/** Phone gyroscopes end at 2000°/s, which is 35 rad/s. */
const LARGEST_RATE_RAD_S = 40;
const LONGEST_USUAL_STEP_S = 0.5;
/** The header and the units are judged from the start of the file. */
const HEAD_CHARACTERS = 100_000;
const HEAD_LINES = 200;
const TAIL_CHARACTERS = 2000;

const TOO_LONG = `The recording is longer than ${LIMITS.longestRunS / 60} minutes, which is the limit.`;

function textOf(bytes: Uint8Array): string {
  const gzipped = bytes.length > 4 && bytes[0] === 0x1f && bytes[1] === 0x8b;
  // A gzip file ends with its unpacked size.
  const size = gzipped
    ? new DataView(bytes.buffer).getUint32(bytes.byteOffset + bytes.length - 4, true)
    : bytes.length;
  if (size > LARGEST_BYTES) {
    throw new RecordingError(
      `The file is cut short, or holds over ${LARGEST_BYTES / 1e6} MB. A recording lasts at most ${LIMITS.longestRunS / 60} minutes.`,
    );
  }
  try {
    return strFromU8(gzipped ? gunzipSync(bytes) : bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new RecordingError('The gzip file is damaged or cut short.');
  }
}

function checkUnits(head: Row[], layout: Layout): void {
  const from = `From line ${layout.headerLine + 1}:`;
  const usual = (values: number[]): number => median(values.filter(Number.isFinite));
  const stepS = usual(head.slice(1).map(([t], i) => t - head[i][0]));
  if (stepS > LONGEST_USUAL_STEP_S) {
    throw new RecordingError(`${from} t rises by ${stepS.toPrecision(3)} a sample. It must be in seconds.`);
  }
  if (stepS <= 0) {
    throw new RecordingError(
      `${from} t does not rise. Samples must be in order, with t to the millisecond or finer.`,
    );
  }
  const gravity = usual(head.map((row) => Math.hypot(...row.slice(4))));
  if (gravity < GRAVITY_M_S2 / 2 || gravity > GRAVITY_M_S2 * 2) {
    throw new RecordingError(
      `${from} ax, ay and az come to ${gravity.toPrecision(3)}, not about 9.81. They must be in m/s², with gravity.`,
    );
  }
}

function lastTimeS(text: string, layout: Layout): number | null {
  const tail = text.slice(-TAIL_CHARACTERS);
  const lines = Papa.parse<string[]>(tail, { delimiter: layout.delimiter, skipEmptyLines: 'greedy' }).data;
  return numberIn(lines.pop()?.[layout.positions[0]] ?? '', layout);
}

/**
 * Reads a recording from CSV, gzipped or not, or throws a RecordingError. Faults of the sensors themselves
 * (NaN, gaps, a timestamp that goes back) are kept, for the sessions to judge as they do live.
 */
export function readRecording(bytes: Uint8Array): Recording {
  const text = textOf(bytes);
  const headText = text.slice(0, HEAD_CHARACTERS);
  const layout = findLayout(headText);

  const head: Row[] = [];
  forEachRow(headText, layout, (row) => head.push(row), HEAD_LINES);
  if (head.length === 0) throw new RecordingError('The recording has a header but no samples.');
  checkUnits(head, layout);
  const latestS = head[0][0] + LIMITS.longestRunS;
  if ((lastTimeS(text, layout) ?? -Infinity) > latestS) throw new RecordingError(TOO_LONG);

  const recording = new Recording();
  const record = recording.recordInto();
  forEachRow(text, layout, (row, line) => {
    if (row[0] > latestS) throw new RecordingError(`Line ${line}: ${TOO_LONG}`);
    const rate = Math.max(Math.abs(row[1]), Math.abs(row[2]), Math.abs(row[3]));
    if (rate > LARGEST_RATE_RAD_S) {
      throw new RecordingError(
        `Line ${line}: a rate of ${rate} is beyond any gyroscope. gx, gy and gz must be in rad/s.`,
      );
    }
    record(...row);
  });
  return recording;
}
