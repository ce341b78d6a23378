import { createHash } from 'node:crypto';

import { PART_IDS, PLATE_FILE, stlFileName } from '@/lib/bracket/parts';

import { binaryStl } from './formats/stl';
import { threeMf } from './formats/three-mf';
import { PLATE, PRINTED } from './printed';

export const FILES_FOLDER = 'assets/bracket';

/** The print files by name. */
export function printFiles(): Record<string, Uint8Array> {
  return {
    [PLATE_FILE]: threeMf(PLATE),
    ...Object.fromEntries(PART_IDS.map((id) => [stlFileName(id), binaryStl(PRINTED[id], id)])),
  };
}

/** Kept with the slice and the pictures, so that a test can tell when the parts have changed under them. */
export const plateDigest = (): string =>
  createHash('sha256').update(threeMf(PLATE)).digest('hex').slice(0, 16);
