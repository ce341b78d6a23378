import { unzipSync } from 'fflate';
import { beforeEach, expect, it, vi } from 'vitest';

import { readRecording } from '@/lib/recording/read-csv';
import { Recording } from '@/lib/recording/recording';

import { keepRecording, keepRefusedCalibration, zipRecordings } from '..';
import { shelf } from '../shelf';

vi.mock('../shelf', () => import('../shelf.web'));
vi.mock('../../toast', () => ({}));

beforeEach(() => shelf.names().forEach(shelf.remove));

/** Recordings are told apart by their length. */
function recorded(samples) {
  const recording = new Recording();
  const record = recording.recordInto();
  for (let i = 0; i < samples; i += 1) record(i / 100, 0, 0, 0, 0, 0, 9.8);
  return recording;
}

const keep = (kind, calibrationId, samples) => keepRecording(kind, calibrationId, recorded(samples));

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

it('shares the last refused calibration beside that pair, never in its place', async () => {
  keepRefusedCalibration(recorded(1));
  expect(await shared()).toEqual({ 'refused-calibration.csv.gz': 1 });

  keep('calibration', 'a', 2);
  keep('lap', 'a', 3);
  keepRefusedCalibration(recorded(4));
  keep('lap', 'a', 5);
  expect(await shared()).toEqual({
    'calibration.csv.gz': 2,
    'lap.csv.gz': 5,
    'refused-calibration.csv.gz': 4,
  });
});
