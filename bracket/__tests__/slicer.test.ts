import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { TEST_PLATE } from '@/lib/bracket/parts';
import sliced from '@/lib/bracket/sliced.json';

import { skipWithout } from '../../e2e/support/installed';
import { FILES_FOLDER } from '../files';
import { binaryStl } from '../formats/stl';
import { box } from '../kernel';
import { STOCK_PROFILES } from '../profiles';
import { slice } from '../slicer';

// `npm run bracket:slice` puts every file on every profile, and the files' test holds its record to these parts.
describe('the record of the slices', () => {
  const beds = Object.values(sliced.beds);

  test('covers the printers that the manual names', () => {
    const printers = beds.flatMap(({ bracket }) => bracket.stock.map(({ printer }) => printer));
    expect(printers).toEqual(['Ender-3 V2', 'Ender-3 S1', 'Prusa MK3S', 'Prusa MINI']);
  });

  test('has the test piece under an hour on every one', () => {
    const minutes = beds.flatMap(({ testPiece }) =>
      [testPiece, ...testPiece.stock].map((each) => each.minutes),
    );
    expect(Math.max(...minutes)).toBeLessThan(60);
  });
});

describe('PrusaSlicer', () => {
  beforeEach(() => skipWithout('prusa-slicer'));

  test.each([
    ['bracket-220x220.3mf', 7, sliced.beds.square.bracket],
    [TEST_PLATE, 2, sliced.beds.square.testPiece],
  ])('slices %s as it lies on the tightest bed, skirt and all, with no supports', (plate, pieces, record) => {
    const result = slice(`${FILES_FOLDER}/${plate}`, STOCK_PROFILES.square['Ender-3 V2']());
    expect(result).toMatchObject({ needsSupport: false, pieces });
    expect(result.marginMm).toBeGreaterThan(0);
    // Versions of the slicer differ a little. The profile's own layers and infill would differ by far more.
    expect(Math.abs(result.grams / record.stock[0].grams - 1)).toBeLessThan(0.1);
    expect(Math.abs(result.minutes / record.stock[0].minutes - 1)).toBeLessThan(0.1);
  });

  test('would show an overhang, and a skirt that leaves the bed', () => {
    const folder = mkdtempSync(join(tmpdir(), 'overhang-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const gallows = box([0, 208], [0, 5], [0, 1])
      .add(box([0, 5], [0, 5], [0, 6]))
      .add(box([0, 20], [0, 5], [5, 6]));
    writeFileSync(join(folder, 'part.stl'), binaryStl(gallows, 'overhang'));
    const result = slice(join(folder, 'part.stl'), STOCK_PROFILES.square['Ender-3 V2']());
    expect(result.needsSupport).toBe(true);
    expect(result.marginMm).toBeLessThan(0);
  });
});
