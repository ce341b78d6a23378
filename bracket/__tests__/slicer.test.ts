import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { PART_IDS, PLATE_FILE, stlFileName } from '@/lib/bracket/parts';
import sliced from '@/lib/bracket/sliced.json';

import { skipWithout } from '../../e2e/support/installed';
import { FILES_FOLDER } from '../files';
import { binaryStl } from '../formats/stl';
import { box } from '../kernel';
import { slice } from '../slicer';

beforeEach(() => skipWithout('prusa-slicer'));

// Versions of the slicer differ a little in the plastic that they lay.
const expectNear = (found: number, recorded: number) =>
  expect(Math.abs(found / recorded - 1)).toBeLessThan(0.1);

test.each(PART_IDS)('the %s slices with no supports, to the weight that the app shows', (id) => {
  const { needsSupport, grams } = slice(`${FILES_FOLDER}/${stlFileName(id)}`);
  expect(needsSupport).toBe(false);
  expectNear(grams, sliced.gramsEach[id]);
});

test('the 3MF slices as it is laid out', () => {
  const { needsSupport, grams } = slice(`${FILES_FOLDER}/${PLATE_FILE}`);
  expect(needsSupport).toBe(false);
  expectNear(grams, sliced.plate.grams);
});

test('an overhang would be noticed', () => {
  const folder = mkdtempSync(join(tmpdir(), 'overhang-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const gallows = box([0, 5], [0, 5], [0, 10]).add(box([0, 20], [0, 5], [8, 10]));
  writeFileSync(join(folder, 'part.stl'), binaryStl(gallows, 'overhang'));
  expect(slice(join(folder, 'part.stl')).needsSupport).toBe(true);
});
