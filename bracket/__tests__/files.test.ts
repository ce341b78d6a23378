import { readdirSync, readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { PART_IDS, type PartId, PARTS, PLATE_FILES, PLATES, stlFileName } from '@/lib/bracket/parts';
import sliced from '@/lib/bracket/sliced.json';

import { FILES_DIGEST, FILES_FOLDER, PRINT_FILES } from '../files';
import { Solid } from '../kernel';
import { plateSolids, PRINTED } from '../printed';
import { openEdges, readStl } from './support';

/** Of an Ender-3 V2 or S1, and of an MK3S. */
const REACH_MM: Record<string, number[]> = {
  'bracket-220x220.3mf': [5, 215, 0, 220],
  'bracket-250x210.3mf': [0, 250, 0, 210],
};

const committed = (name: string) => readFileSync(`${FILES_FOLDER}/${name}`);

test('the committed files are the ones that the source builds', () => {
  const names = readdirSync(FILES_FOLDER).filter((name) => name !== 'pictures');
  expect(names.sort()).toEqual(Object.keys(PRINT_FILES).sort());
  for (const name of names)
    expect(committed(name).equals(PRINT_FILES[name]), `${name}: npm run bracket`).toBe(true);
});

test('the slice and the pictures are of these parts', () => {
  expect(sliced.filesDigest, 'npm run bracket:slice').toBe(FILES_DIGEST);
  expect(String(committed('pictures/files-digest.txt')), 'npm run bracket:pictures').toBe(FILES_DIGEST);
});

describe.each(PART_IDS)('%s', (id) => {
  const triangles = readStl(committed(stlFileName(id)));

  test('is one closed piece', () => {
    expect(triangles.length).toBeGreaterThan(20);
    expect(openEdges(triangles)).toEqual([]);
    expect(PRINTED[id].decompose()).toHaveLength(1);
  });

  test('lies flat', () => {
    const along = (axis: number) => triangles.flat().map((corner) => corner[axis]);
    expect(Math.min(...along(2))).toBeCloseTo(0, 4);
    expect(Math.max(...along(2))).toBeLessThan(180);
    expect(PRINTED[id].slice(0.1).area()).toBeGreaterThan(150);
  });
});

test('a missing triangle would be noticed', () => {
  expect(openEdges(readStl(committed(stlFileName('jaw'))).slice(1))).toHaveLength(3);
});

describe.each(PLATE_FILES)('%s', (plate) => {
  test('holds closed meshes in millimetres, as many of each as are needed', () => {
    const model = strFromU8(unzipSync(committed(plate))['3D/3dmodel.model']);
    expect(model).toContain('unit="millimeter"');
    const objects = [...model.matchAll(/<object id="(\d+)" name="([\w-]+)".*?<\/object>/gs)];
    expect(objects.map(([, , name]) => name).sort()).toEqual([...PLATES[plate]].sort());
    for (const [xml, objectId, name] of objects) {
      const faces = [...xml.matchAll(/v1="(\d+)" v2="(\d+)" v3="(\d+)"/g)].map((face) => face.slice(1));
      expect(faces).toHaveLength(PRINTED[name as PartId].numTri());
      expect(openEdges(faces)).toEqual([]);
      expect(model.split(`objectid="${objectId}"`).length - 1).toBe(PARTS[name as PartId].count);
    }
  });

  test('has its parts apart, and 2 mm inside what the printers reach', () => {
    const solids = plateSolids(plate);
    const { min, max } = Solid.union(solids).boundingBox();
    const [x0, x1, y0, y1] = REACH_MM[plate] ?? [0, 180, 0, 180];
    expect(Math.min(min[0] - x0, x1 - max[0], min[1] - y0, y1 - max[1])).toBeGreaterThan(2);
    solids.forEach((solid, index) => {
      for (const other of solids.slice(index + 1)) expect(solid.minGap(other, 10)).toBeGreaterThan(5);
    });
  });
});
