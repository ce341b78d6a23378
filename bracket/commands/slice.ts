/**
 * Slices every committed print file on every printer that it is for, and records the filament and time that the app
 * shows. It fails on a file that needs supports or leaves the bed. Needs PrusaSlicer.
 */
import { writeFileSync } from 'node:fs';

import { BED_IDS, type BedId, BEDS } from '@/lib/bracket/beds';
import { PART_IDS, PARTS, partsOn, type PlateFile, stlFileName, TEST_PLATE } from '@/lib/bracket/parts';

import { FILES_DIGEST, FILES_FOLDER } from '../files';
import { type Profile, STOCK_PROFILES, typicalProfile } from '../profiles';
import { slice } from '../slicer';

let slicer = '';

function sliceChecked(name: string, pieces: number, profile: Profile): { grams: number; minutes: number } {
  const result = slice(`${FILES_FOLDER}/${name}`, profile);
  const { grams, minutes, marginMm } = result;
  console.log(
    `${name} on ${profile.printer_model ?? 'a typical printer'}: ${grams} g, ${minutes} min, ${marginMm.toFixed(1)} mm from the edge`,
  );
  if (result.needsSupport) throw new Error(`${name} needs supports`);
  if (result.pieces !== pieces || marginMm < 0) throw new Error(`${name} leaves the bed`);
  slicer = result.slicer;
  return { grams, minutes };
}

function total(plates: readonly PlateFile[], profile: Profile): { grams: number; minutes: number } {
  const slices = plates.map((plate) => {
    const pieces = partsOn([plate]).reduce((sum, id) => sum + PARTS[id].count, 0);
    return sliceChecked(plate, pieces, profile);
  });
  return {
    grams: Math.round(slices.reduce((sum, { grams }) => sum + grams, 0)),
    minutes: slices.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}

function onPrinters(plates: readonly PlateFile[], bed: BedId): object {
  const stock = Object.entries(STOCK_PROFILES[bed]).map(([printer, profile]) => ({
    printer,
    ...total(plates, profile()),
  }));
  return { ...total(plates, typicalProfile(bed)), stock };
}

const beds = BED_IDS.map((bed) => [
  bed,
  { bracket: onPrinters(BEDS[bed].plates, bed), testPiece: onPrinters([TEST_PLATE], bed) },
]);
const gramsEach = PART_IDS.map((id) => {
  const bed = BED_IDS.find((each) => partsOn([...BEDS[each].plates, TEST_PLATE]).includes(id))!;
  return [id, sliceChecked(stlFileName(id), 1, typicalProfile(bed)).grams];
});
const record = {
  filesDigest: FILES_DIGEST,
  slicer,
  beds: Object.fromEntries(beds),
  gramsEach: Object.fromEntries(gramsEach),
};
writeFileSync('src/lib/bracket/sliced.json', `${JSON.stringify(record, null, 2)}\n`);
