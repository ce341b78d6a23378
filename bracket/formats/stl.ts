import type { Solid } from '../kernel';
import { normalOf, trianglesOf } from './triangles';

const HEADER_BYTES = 80;
const TRIANGLE_BYTES = 50;

export function binaryStl(solid: Solid, title: string): Uint8Array {
  const triangles = trianglesOf(solid);
  const file = Buffer.alloc(HEADER_BYTES + 4 + TRIANGLE_BYTES * triangles.length);
  file.write(`Wheel alignment bracket: ${title}, in mm`, 0, HEADER_BYTES, 'ascii');
  const start = file.writeUInt32LE(triangles.length, HEADER_BYTES);
  triangles.forEach((triangle, index) => {
    [normalOf(triangle), ...triangle]
      .flat()
      .forEach((value, at) => file.writeFloatLE(value, start + TRIANGLE_BYTES * index + 4 * at));
  });
  return file;
}
