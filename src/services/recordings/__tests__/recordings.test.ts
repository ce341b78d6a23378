import { unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { readRecording } from '@/lib/recording/read-csv';
import { Recording } from '@/lib/recording/recording';

import { keepRecording, zipRecordings } from '..';

vi.mock('../shelf', () => import('../shelf.web'));
vi.mock('../../toast', () => ({}));

/** Recordings are told apart by their length. */
function keep(kind, calibrationId, samples) {
  const recording = new Recording();
  const record = recording.recordInto();
  for (let i = 0; i < samples; i += 1) record(i / 100, 0, 0, 0, 0, 0, 9.8);
  keepRecording(kind, calibrationId, recording);
}

async function shared() {
  const files = Object.entries(unzipSync(await zipRecordings()));
  return Object.fromEntries(files.map(([name, bytes]) => [name, readRecording(bytes).sampleCount]));
}

it('always shares the last lap with the calibration that it was measured on', async () => {
  keep('calibration', 'a', 1);
  expect(await shared()).toEqual({ 'calibration.csv.gz': 1 });

  keep('lap', 'a', 2);
  keep('lap', 'a', 3);
  keep('calibration', 'b', 4);
  keep('calibration', 'c', 5);
  expect(await shared()).toEqual({ 'calibration.csv.gz': 1, 'lap.csv.gz': 3, 'newer-calibration.csv.gz': 5 });

  keep('lap', 'c', 6);
  expect(await shared()).toEqual({ 'calibration.csv.gz': 5, 'lap.csv.gz': 6 });
});
