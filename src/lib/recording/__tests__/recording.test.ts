import fc from 'fast-check';
import { gzipSync, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readRecording } from '../read-csv';
import { Recording } from '../recording';
import { writeRecording } from '../write-csv';

function samplesOf(recording) {
  const samples = [];
  recording.play((...sample) => samples.push(sample));
  return samples;
}

const read = (text) => samplesOf(readRecording(strToU8(text)));

describe('the recorder', () => {
  it('hands on exactly what the file and the kept copy give back', async () => {
    const value = (limit) => fc.double({ min: -limit, max: limit });
    const reading = fc.tuple(value(35), value(35), value(35), value(5), value(5));
    await fc.assert(
      fc.asyncProperty(fc.array(reading, { minLength: 1 }), fc.nat(9000), async (readings, more) => {
        const seen = [];
        const recording = new Recording();
        const record = recording.recordInto((...sample) => seen.push(sample));
        for (let i = 0; i <= more; i += 1)
          record(123456.789 + i / 417, ...readings[i % readings.length], 9.80665);
        expect(samplesOf(readRecording(await writeRecording(recording)))).toEqual(seen);
        expect(samplesOf(Recording.fromBytes(recording.toBytes()))).toEqual(seen);
      }),
      { seed: 1, numRuns: 12 },
    );
  });

  it('holds ten minutes at 500 Hz in 8.4 MB', () => {
    const recording = new Recording();
    const record = recording.recordInto();
    for (let i = 0; i < 300_000; i += 1) record(i / 500, 0, 0, 0, 0, 0, 9.8);
    expect(recording.toBytes().length).toBe(8_400_000);
  });
});

describe('the reader', () => {
  const HEADER = 't,gx,gy,gz,ax,ay,az\n';
  const CLEAN = `${HEADER}0,0.1,-0.2,0.3,0.5,0,9.8\n0.01,0.1,-0.2,0.3,0.5,0,9.8\n`;

  it.each([
    ['plain', CLEAN],
    ['Windows line ends and a byte-order mark', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['a last line that was half written', `${CLEAN}0.02,0.1,-`],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title and empty rows', `Lap one\n\n${CLEAN},,,,,,\n\n`],
    [
      'more columns in another order',
      'AZ,note,t,gx,gy,gz,ax,ay\n9.8,a,5,.1,-.2,.3,.5,0\n9.8,,5.01,1e-1,-.2,.3,.5,0',
    ],
  ])('reads %s', (_, text) => {
    expect(read(text)).toEqual([0, 0.01].map((t) => [t, 0.1, -0.2, 0.3, 0.5, 0, 9.8]));
  });

  it.each([
    ['', /No header/],
    [HEADER, /no samples/],
    [CLEAN.replace('gz', 'yaw'), /no column named gz/],
    [CLEAN.replace('az', 'az,t'), /two columns are named t/],
    [`${CLEAN}0.02,0.1,-0.2\n`, /Line 4 has 3 values/],
    [`${CLEAN}0,02,0,0,0,0,0,9.8\n`, /Line 4 has 8 values/],
    [`${CLEAN}0.02,0,,0,0,0,9.8\n`, /Line 4: gy is empty/],
    [`${CLEAN}0.02,0,0x10,0,0,0,9.8\n`, /Line 4: gy is "0x10"/],
    [`${CLEAN}0.02,0,95,0,0,0,9.8\n`, /Line 4: .*rad\/s/],
    [`${CLEAN}0.02,"0,0,0,0,0,9.8\n0.03,0,0,0,0,0,9.8\n`, /Line 4 has 2 values/],
    [CLEAN.replace('0.01', '10'), /line 2: .*in seconds/],
    [CLEAN.replace('0.01', '-0.01'), /line 2: t does not rise/],
    [CLEAN.replaceAll('9.8', '1'), /line 2: .*m\/s²/],
    [
      `${CLEAN}0.02,0,0,0,0,0,9.8\n0.03,0,0,0,0,0,9.8\n1801,0,0,0,0,0,9.8\n`,
      /Line 6: The recording is longer than 30 minutes/,
    ],
  ])('refuses %j', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });

  it('counts lines across blocks, whatever ends them', () => {
    const rows = Array.from({ length: 20_000 }, (_, i) => `${i / 100},0,0,0,0,0,9.8`);
    for (const end of ['\n', '\r\n', '\r']) {
      const text = [HEADER.trim(), ...rows, 'end', ''].join(end);
      expect(() => read(text)).toThrow(/^Line 20002 has 1 values/);
    }
  });

  it.each([
    ['was cut short', (file) => file.slice(0, -12)],
    ['has a wrong checksum', (file) => file.with(-8, file.at(-8) ^ 1)],
    ['misstates its size', (file) => file.with(-4, file.at(-4) ^ 1)],
  ])('refuses a gzip file that %s', (_, damage) => {
    expect(() => readRecording(damage(gzipSync(strToU8(CLEAN))))).toThrow(/damaged or cut short/);
  });

  // The file's end is broken, so any other message shows that the reader stopped before it got there.
  it.each([
    ['digits', '1', /Line 202 is over 2000 characters/],
    ['commas', ',', /Line 202 is over 2000 characters/],
    ['blank lines', '\n', /more blank lines than samples/],
    ['empty rows', ',,,,,,\n', /more blank lines than samples/],
    ['one sample', '2,0,0,0,0,0,9.8\n', /over 2000 samples a second/],
  ])('refuses a flood of %s as soon as it begins', (_, filler, message) => {
    const good = Array.from({ length: 200 }, (_, i) => `${i / 100},0,0,0,0,0,9.8\n`).join('');
    const file = gzipSync(strToU8(HEADER + good + filler.repeat(400_000)));
    expect(() => readRecording(file.slice(0, -8))).toThrow(message);
  });
});
