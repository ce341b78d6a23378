import { createHash } from 'node:crypto';

import { PART_IDS, PLATE_FILES, stlFileName } from '@/lib/bracket/parts';

import { binaryStl } from './formats/stl';
import { threeMf } from './formats/three-mf';
import { plateItems, PRINTED } from './printed';
import { PART_SETTINGS } from './profiles';

export const FILES_FOLDER = 'assets/bracket';

/** The print files by name. */
export const PRINT_FILES: Record<string, Uint8Array> = Object.fromEntries([
  ...PLATE_FILES.map((plate) => [plate, threeMf(plateItems(plate), PART_SETTINGS)]),
  ...PART_IDS.map((id) => [stlFileName(id), binaryStl(PRINTED[id], id)]),
]);

/** Kept with the slice and the pictures, so that a test can tell when the parts have changed under them. */
export const FILES_DIGEST = createHash('sha256')
  .update(Buffer.concat(Object.values(PRINT_FILES)))
  .digest('hex')
  .slice(0, 16);
