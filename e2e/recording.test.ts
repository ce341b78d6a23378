import { execFileSync } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { decode, detailKey } from '@/state/persistence/format';

import { see, sharedFile, tap } from './support/actions';
import { inspect, LAP, loadRecording, measureLap, openGauge, RUN_MS } from './support/measuring';

async function calibrateOnTheWay(page) {
  await tap(page, 'Start calibration');
  await see(page, /Quality:/, RUN_MS);
  await tap(page, 'Continue');
}

async function shareAndReplay(page) {
  const { name, bytes } = await sharedFile(page, () => tap(page, 'Share the recording'));
  expect(name).toBe('simulated-recording.zip');
  const folder = mkdtempSync(join(tmpdir(), 'recording-'));
  for (const [file, content] of Object.entries(unzipSync(bytes))) writeFileSync(join(folder, file), content);
  const replayed = JSON.parse(
    execFileSync('npm', ['run', '-s', 'replay', '--', '--json', folder], { encoding: 'utf8' }),
  );
  return { folder, replayed };
}

/** Of the alignment whose results are open. */
async function storedWheels(page) {
  const text = await page.waitForFunction(
    (key) => localStorage.getItem(key),
    detailKey(page.url().split('/').pop()),
  );
  return decode(await text.jsonValue()).data.measurement.wheels;
}

test('a shared recording gives the same result in the replay command and in the demo', async () => {
  const page = await openGauge('/', {}, { calibration: null });
  await tap(page, /Car A/);
  await tap(page, 'Measure');
  await tap(page, 'Calibrate');
  await calibrateOnTheWay(page);
  await measureLap(page);
  const wheels = await storedWheels(page);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, /Gauge/, 'tab');
  const { folder, replayed } = await shareAndReplay(page);
  for (const wheel of ['FL', 'FR', 'RL', 'RR']) {
    expect(replayed.toe[wheel]).toBeCloseTo(wheels[wheel].toeDeg, 8);
    expect(replayed.camber[wheel]).toBeCloseTo(wheels[wheel].camberDeg, 8);
  }

  const other = await openGauge(LAP, { car: 'in-spec' }, { calibration: null });
  await tap(other, 'Calibrate');
  await tap(other, /^Simulator/);
  for (const kind of ['calibration', 'lap']) {
    await loadRecording(other, kind, join(folder, `${kind}.csv.gz`));
  }
  await inspect(other, 'simulator controls');
  await calibrateOnTheWay(other);
  await measureLap(other);
  expect(await storedWheels(other)).toEqual(wheels);
});

test('a failed lap can be shared, and replays to the same reasons', async () => {
  const page = await openGauge(LAP, { mistake: 'gap' }, { calibration: null });
  await tap(page, 'Calibrate');
  await calibrateOnTheWay(page);
  await tap(page, 'Start the lap');
  await see(page, 'Lap inconsistent', RUN_MS);
  const { replayed } = await shareAndReplay(page);
  expect(replayed).toEqual({ state: 'failed', reasons: [expect.stringMatching(/samples were lost/)] });
  await see(page, replayed.reasons[0]);
});
