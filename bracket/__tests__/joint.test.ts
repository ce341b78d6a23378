import { expect, test } from 'vitest';

import { BODY_BOUNDS_MM, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { assemble, assembleBoltedBody } from '../assembly';
import { Solid } from '../kernel';
import { phone } from '../models/phone';
import { LARGEST_PHONE, overlap, TOUCHING } from './support';

const { pieces, bolts, nuts } = assembleBoltedBody();
const [hub, ...arms] = pieces;
const { body, ...rest } = assemble(riseAtMarkMm('13'), LARGEST_PHONE);

test('the three pieces make the whole body, less the bolts’ holes', () => {
  const joined = Solid.union(pieces);
  expect(joined.subtract(body).volume()).toBeLessThan(1);
  expect(joined.volume() / body.volume()).toBeGreaterThan(0.98);
});

test('the body is as large as the order sheet says', () => {
  const { min, max } = body.boundingBox();
  const { left, right, bottom, top } = BODY_BOUNDS_MM;
  [left, bottom, right, top].forEach((mm, index) =>
    expect([min, max][index >> 1][index % 2]).toBeCloseTo(mm, 1),
  );
});

test('no piece, bolt or nut is in another’s way', () => {
  const others = Solid.union([...Object.values(rest).flat(), phone(LARGEST_PHONE).shell]);
  const all = [...pieces, ...bolts, ...nuts];
  all.forEach((piece, index) => {
    for (const other of [...all.slice(index + 1), others])
      expect(overlap(piece, other)).toBeLessThan(TOUCHING);
  });
});

test('each bolt bears on an arm and runs right through a nut that bears on the hub and cannot turn', () => {
  bolts.forEach((bolt, index) => {
    const nut = nuts[index];
    expect(overlap(bolt.translate(0, -0.1, 0), Solid.union(arms))).toBeGreaterThan(1);
    expect(overlap(nut.translate(0, 0.1, 0), hub)).toBeGreaterThan(1);
    expect(bolt.boundingBox().min[1]).toBeLessThan(nut.boundingBox().min[1]);

    const { min, max } = nut.boundingBox();
    const [x, z] = [0, 2].map((axis) => (min[axis] + max[axis]) / 2);
    expect(overlap(nut.translate(-x, 0, -z).rotate(0, 30, 0).translate(x, 0, z), hub)).toBeGreaterThan(0.5);
  });
});

test('the V keeps an arm from sliding in or out, which would tilt the plane of the tips', () => {
  for (const arm of arms) {
    for (const z of [-0.05, 0.05]) expect(overlap(arm.translate(0, 0, z), hub)).toBeGreaterThan(1);
  }
});
