import type { Spot } from '../alignment/car-drawing';
import { IDENTITY, multiply } from '../inertial/rotation';
import { UNIT_Z, type Vec3 } from '../inertial/vector';
import {
  drawBracket,
  drawContact,
  drawFloor,
  drawWheel,
  LIP_RADIUS_MM,
  ON_FLOOR,
  RISE_MM,
  TIPS_MM,
  TIRE_RADIUS_MM,
} from './parts';
import { arc, type Ink, lay, type Placement, type Point, Sketch, turn } from './sketch';

const upright = (heightMm: number, z = 0): Placement => ({
  sceneFromPart: IDENTITY,
  origin: [0, heightMm, z],
});

function onWheel(): Sketch {
  const at = upright(TIRE_RADIUS_MM + LIP_RADIUS_MM - RISE_MM);
  const sketch = new Sketch({
    yawDeg: 24,
    pitchDeg: 8,
    pointsPerMm: 0.54,
    lookAt: [0, at.origin[1] - 25, 20],
  });
  drawWheel(sketch);
  drawBracket(sketch, at);
  // The lip and the tips show through the body.
  sketch.line(lay(arc([0, TIRE_RADIUS_MM], LIP_RADIUS_MM, 54, 126), 0), 'mark', 2, { dashed: true });
  for (const tip of TIPS_MM) {
    sketch.patch(lay(arc(tip, 14), 0, at), 'screen');
    sketch.patch(lay(arc(tip, 10), 0, at), 'right');
  }
  sketch.caption('Three prongs on the metal lip', [130, 205], 'right');
  return sketch;
}

const SILL = { faceMm: [205, 290], seamMm: [120, 155], seamZ: -55, endMm: 205 } as const;

/** The body's side from the door down, as (z, y), with the ink of the strip below each point. */
const SILL_SECTION: [Point, Ink][] = [
  [[45, 700], 'paint'],
  [[45, 385], 'wrong'],
  [[0, SILL.faceMm[1]], 'right'],
  [[0, SILL.faceMm[0]], 'wrong'],
  [[SILL.seamZ, SILL.seamMm[1]], 'right'],
  [[SILL.seamZ, SILL.seamMm[0]], 'paint'],
];

function onSill(): Sketch {
  const sketch = new Sketch({ yawDeg: 42, pitchDeg: 4, pointsPerMm: 0.56, lookAt: [60, 240, 0] });
  const along = (x: number, [z, y]: Point): Vec3 => [x, y, z];
  const section = SILL_SECTION.map(([point]) => point);
  SILL_SECTION.slice(0, -1).forEach(([top, ink], i) => {
    const strip = [
      along(-900, top),
      along(SILL.endMm, top),
      along(SILL.endMm, section[i + 1]),
      along(-900, section[i + 1]),
    ];
    sketch.patch(strip, 'paint', { light: ink === 'wrong' ? 0.62 : 1 });
    if (ink === 'right') sketch.patch(strip, ink, { opacity: 0.6 });
  });
  // The body is cut through at its near end, to show which faces are vertical.
  const inside: Point[] = [
    [SILL.seamZ - 7, SILL.seamMm[0]],
    [SILL.seamZ - 7, SILL.seamMm[1]],
    [-500, SILL.seamMm[1] + 10],
    [-500, 700],
  ];
  sketch.patch(
    [...section, ...inside].map((point) => along(SILL.endMm, point)),
    'floor',
  );
  SILL_SECTION.slice(1, -1).forEach(([top, ink], i) => {
    sketch.line([along(SILL.endMm, top), along(SILL.endMm, section[i + 2])], ink, 3, {
      dashed: ink === 'wrong',
    });
  });

  const at = upright(SILL.faceMm[0] + 28);
  for (const tip of [TIPS_MM[0], TIPS_MM[2]]) sketch.line(lay(arc(tip, 13), 0, at), 'mark', 2);
  drawBracket(sketch, at);
  sketch.caption('Not a slant', [214, 20], 'wrong', [SILL.endMm, 335, 22]);
  sketch.caption('Vertical', [226, 112], 'right');
  sketch.caption('or the seam under it', [130, 207], 'right');
  return sketch;
}

function besideTire(): Sketch {
  const sketch = new Sketch({ yawDeg: 52, pitchDeg: 30, pointsPerMm: 0.44, lookAt: [0, 70, 150] });
  const at: Placement = {
    sceneFromPart: multiply(ON_FLOOR.sceneFromPart, turn(UNIT_Z, 90)),
    origin: [0, 0, 195],
  };
  drawFloor(sketch);
  drawWheel(sketch);
  drawContact(sketch, at);
  drawBracket(sketch, at);
  sketch.arrow([
    [120, 0, 60],
    [120, 0, 320],
  ]);
  sketch.caption('Long side points away', [140, 211], 'mark');
  return sketch;
}

export const LAP_POSES: Record<Spot, () => Sketch> = { wheel: onWheel, sill: onSill, floor: besideTire };
