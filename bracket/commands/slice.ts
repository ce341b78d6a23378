/** Slices the committed print files and records the filament and time that the app shows. Needs PrusaSlicer. */
import { writeFileSync } from 'node:fs';

import { PART_IDS, PLATE_FILE, stlFileName } from '@/lib/bracket/parts';

import { FILES_FOLDER, plateDigest } from '../files';
import { slice } from '../slicer';

function figures(name: string): { slicer: string; grams: number; minutes: number } {
  const { needsSupport, ...result } = slice(`${FILES_FOLDER}/${name}`);
  if (needsSupport) throw new Error(`${name} needs supports`);
  console.log(`${name}: ${result.grams} g, ${result.minutes} min`);
  return result;
}

const record = {
  plateDigest: plateDigest(),
  plate: figures(PLATE_FILE),
  gramsEach: Object.fromEntries(PART_IDS.map((id) => [id, figures(stlFileName(id)).grams])),
};
writeFileSync('src/lib/bracket/sliced.json', `${JSON.stringify(record, null, 2)}\n`);
