import { readdirSync, readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { PART_IDS, PARTS, PLATE_FILE, stlFileName } from '@/lib/bracket/parts';
import sliced from '@/lib/bracket/sliced.json';

import { FILES_FOLDER, plateDigest, printFiles } from '../files';
import { Solid } from '../kernel';
import { plateSolids, PRINTED } from '../printed';
import { openEdges, readStl } from './support';

const committed = (name: string) => readFileSync(`${FILES_FOLDER}/${name}`);

test('the committed files are the ones that the source builds', () => {
  const built = printFiles();
  const names = readdirSync(FILES_FOLDER).filter((name) => name !== 'pictures');
  expect(names.sort()).toEqual(Object.keys(built).sort());
  for (const name of names)
    expect(committed(name).equals(built[name]), `${name}: npm run bracket`).toBe(true);
});

test('the slice and the pictures are of these parts', () => {
  expect(sliced.plateDigest, 'npm run bracket:slice').toBe(plateDigest());
  expect(String(committed('pictures/plate-digest.txt')), 'npm run bracket:pictures').toBe(plateDigest());
});

describe.each(PART_IDS)('%s', (id) => {
  const triangles = readStl(committed(stlFileName(id)));

  test('is one closed piece', () => {
    expect(triangles.length).toBeGreaterThan(20);
    expect(openEdges(triangles)).toEqual([]);
    expect(PRINTED[id].decompose()).toHaveLength(1);
  });

  test('lies flat on the bed of a 220 × 220 × 250 printer, with 2 mm to spare all round', () => {
    const along = (axis: number) => triangles.flat().map((corner) => corner[axis]);
    expect(Math.max(...along(0).map(Math.abs), ...along(1).map(Math.abs))).toBeLessThan(108);
    expect(Math.min(...along(2))).toBeCloseTo(0, 4);
    expect(Math.max(...along(2))).toBeLessThan(250);
    expect(PRINTED[id].slice(0.1).area()).toBeGreaterThan(150);
  });
});

test('a missing triangle would be noticed', () => {
  expect(openEdges(readStl(committed(stlFileName('jaw'))).slice(1))).toHaveLength(3);
});

test('the 3MF holds closed meshes in millimetres, as many of each as are needed', () => {
  const model = strFromU8(unzipSync(committed(PLATE_FILE))['3D/3dmodel.model']);
  expect(model).toContain('unit="millimeter"');
  const objects = [...model.matchAll(/<object id="(\d+)" name="(\w+)".*?<\/object>/gs)];
  expect(objects.map(([, , name]) => name)).toEqual(PART_IDS);
  objects.forEach(([xml, objectId], index) => {
    const faces = [...xml.matchAll(/v1="(\d+)" v2="(\d+)" v3="(\d+)"/g)].map((face) => face.slice(1));
    expect(faces).toHaveLength(PRINTED[PART_IDS[index]].numTri());
    expect(openEdges(faces)).toEqual([]);
    expect(model.split(`objectid="${objectId}"`).length - 1).toBe(PARTS[PART_IDS[index]].count);
  });
});

test('the parts lie apart on one bed', () => {
  const solids = plateSolids();
  const { min, max } = Solid.union(solids).boundingBox();
  expect(Math.min(min[0], min[1])).toBeGreaterThan(2);
  expect(Math.max(max[0], max[1])).toBeLessThan(218);
  solids.forEach((solid, index) => {
    for (const other of solids.slice(index + 1)) expect(solid.minGap(other, 10)).toBeGreaterThan(5);
  });
});
