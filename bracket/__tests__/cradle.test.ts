import { describe, expect, test } from 'vitest';

import { riseAtMarkMm } from '@/lib/bracket/dimensions';
import sliced from '@/lib/bracket/sliced.json';

import { asOneSolid, assemble, type Assembly, piecesOf } from '../assembly';
import { Solid } from '../kernel';
import { phone, type PhoneSize } from '../models/phone';
import { testPiece } from '../parts/test-piece';
import { centroid, LARGEST_PHONE, overlap, PHONES, TOUCHING } from './support';

const STEEL_G_PER_MM3 = 0.00785;
/** From a light small phone to a heavy one in a hard case. Its mass may be 5 mm from its middle. */
const PHONE_GRAMS = [110, 300];

function centresOfMass(bracket: Assembly, size: PhoneSize) {
  const { body, prongs, jaw, knob, ...steel } = bracket;
  const grams = sliced.gramsEach;
  const weights = [
    { at: centroid(body), grams: grams['body-220x220'] },
    { at: centroid(jaw), grams: grams.jaw },
    { at: centroid(knob), grams: grams.knob },
    ...prongs.map((prong) => ({ at: centroid(prong), grams: grams.prong })),
    ...Object.values(steel)
      .flat()
      .map((piece) => ({ at: centroid(piece), grams: piece.volume() * STEEL_G_PER_MM3 })),
  ];
  const [x, y, z] = centroid(phone(size).shell);
  return PHONE_GRAMS.flatMap((phoneGrams) =>
    [-5, 5].map((shift) => {
      const all = [...weights, { at: [x, y + shift, z], grams: phoneGrams }];
      const total = all.reduce((sum, { grams }) => sum + grams, 0);
      const mean = (axis: number) => all.reduce((sum, { at, grams }) => sum + at[axis] * grams, 0) / total;
      return [mean(0), mean(1)] as [number, number];
    }),
  );
}

test('the range reaches a large phone in a hard case', () => {
  expect(PHONES).toContainEqual(LARGEST_PHONE);
});

describe.each(PHONES)('a phone of $lengthMm × $widthMm × $thicknessMm mm', (size) => {
  const bracket = assemble(riseAtMarkMm('13'), size);
  const whole = asOneSolid(bracket);
  const { shell, cameraBump, keepClear } = phone(size);

  test('fits, with its cameras, screen, buttons and speakers free', () => {
    expect(overlap(whole, shell)).toBeLessThan(TOUCHING);
    expect(whole.minGap(cameraBump, 2)).toBeGreaterThan(0.5);
    expect(overlap(whole, keepClear)).toBeLessThan(TOUCHING);
  });

  test('is held by three pads, two side stops, a bottom stop and the jaw', () => {
    const contacts = (x: number, y: number, z: number) =>
      whole
        .intersect(shell.translate(x, y, z))
        .decompose()
        .filter((piece) => piece.volume() > TOUCHING).length;
    expect(contacts(0, 0, -0.1)).toBe(3);
    expect(contacts(-0.1, 0, 0)).toBe(2);
    expect(contacts(0, -0.1, 0)).toBe(1);
    expect(contacts(0.1, 0, 0)).toBe(1);
    // The side stops and the jaw lean over it, so it cannot lift either.
    expect(contacts(0, 0, 0.2)).toBe(3);
  });

  test('is gripped by the test piece as by the body', () => {
    const piece = testPiece();
    for (const other of [shell, bracket.jaw, bracket.clampBolt, bracket.wallNut])
      expect(overlap(piece, other)).toBeLessThan(TOUCHING);
    expect(overlap(piece, shell.translate(-0.1, 0, 0))).toBeGreaterThan(TOUCHING);
    expect(overlap(piece, shell.translate(0, 0, -0.1))).toBeGreaterThan(TOUCHING);
    expect(overlap(piece, bracket.jaw.translate(0, 0, 0.8))).toBeGreaterThan(10);
  });

  test('leaves no piece of the bracket in another’s way', () => {
    const pieces = piecesOf(bracket);
    pieces.forEach((piece, index) => {
      for (const other of pieces.slice(index + 1)) expect(overlap(piece, other)).toBeLessThan(TOUCHING);
    });
    expect(overlap(bracket.jaw.translate(0, 0, 0.8), bracket.body), 'the rails hold the jaw').toBeGreaterThan(
      10,
    );
    expect(bracket.clampBolt.minGap(bracket.jaw, 1)).toBeLessThan(1e-6);
  });

  test.each(['13', '21-22'] as const)(
    'stands on its tips and lies face down on its posts at mark %s',
    (mark) => {
      const set = assemble(riseAtMarkMm(mark), size);
      const all = Solid.union([asOneSolid(set), shell]);
      const top = all.boundingBox().max[2];
      expect(top - shell.boundingBox().max[2], 'glass above the floor').toBeGreaterThan(3);

      const centres = centresOfMass(set, size);
      for (const feet of [all.slice(0.01), all.slice(top - 0.01)]) {
        expect(feet.decompose()).toHaveLength(3);
        expect(feet.hull().offset(-8).windingNumber(centres), '8 mm inside the feet').toEqual([1, 1, 1, 1]);
      }
    },
  );
});
