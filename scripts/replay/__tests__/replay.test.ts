import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { LapSession } from '@/lib/lap/session';
import { Recording } from '@/lib/recording/recording';
import { writeRecording } from '@/lib/recording/write-csv';
import { driveCalibration, driveLap } from '@/lib/simulation/drive';
import { lapStream } from '@/lib/simulation/lap-stream';
import { DEMO_MISTAKES } from '@/lib/simulation/presets';
import { createWorld } from '@/lib/simulation/world';
import { lapJson } from '../output';
import { replayCalibration, replayLap } from '../run';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

it('names a recording that is missing', () => {
  expect(lapJson(replayLap(folder))).toEqual({
    state: 'failed',
    reasons: [expect.stringContaining('no calibration.csv.gz')],
  });
});

it.each([
  ['lap', undefined],
  ['lap with one more round', DEMO_MISTAKES.closure.lap],
])('gives the result that a recorded %s gave live', async (_, fault) => {
  const world = createWorld({ seed: 8, user: { lapS: 140 } });
  const [calibration, lap] = [new Recording(), new Recording()];
  const { outcome } = driveCalibration(world, { tap: (push) => calibration.recordInto(push) });
  const session = new LapSession(outcome.calibration);
  const stream = lapStream(world, () => session.view(), { fault });
  const outcomes = driveLap(stream, session, 1, { tap: (push) => lap.recordInto(push) });
  expect(outcomes.map(({ state }) => state)).toEqual(fault ? ['failed', 'complete'] : ['complete']);
  writeFileSync(join(folder, 'calibration.csv.gz'), await writeRecording(calibration));
  writeFileSync(join(folder, 'lap.csv.gz'), await writeRecording(lap));

  const printed = lapJson(replayLap(folder));
  expect(printed).toEqual(lapJson(outcomes.at(-1)));
  expect(Math.abs(printed.totalToe.front - stream.truths[0].totalToeDeg.front)).toBeLessThan(0.05);
});

it('refuses a calibration for the reasons that it was refused live', async () => {
  const recording = new Recording();
  const fault = { kind: 'gap', at: 0.5, size: 1 };
  const { outcome } = driveCalibration(createWorld({ seed: 8 }), {
    fault,
    tap: (push) => recording.recordInto(push),
  });
  const file = join(folder, 'refused-calibration.csv.gz');
  writeFileSync(file, await writeRecording(recording));
  expect(outcome.state).toBe('failed');
  expect(replayCalibration(file)).toEqual(outcome);
});
