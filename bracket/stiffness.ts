/**
 * How far a push turns the phone against the prong plane, by the unit-load method.
 *
 * Each arm is a thin-walled box in bending and torsion, as wide at each station as the mesh is. The centre prong
 * hangs from the phone's upper pads on a cantilever, and each prong is a rod as thin as its tip. Infill is left
 * out, which errs on the soft side; so are shear and the give of the joints, which errs the other way.
 */
import { BODY, CRADLE, PRONG } from '@/lib/bracket/dimensions';
import { PETG, PRINT } from '@/lib/bracket/print-settings';
import { DEG_PER_RAD } from '@/lib/inertial/vector';

import { Shape } from './kernel';
import { body } from './parts/body';
import { HEX_SLOT_MM } from './parts/fasteners';

const POISSON_RATIO = 0.38;
const SHEAR_MODULUS_MPA = PETG.modulusMpa / (2 * (1 + POISSON_RATIO));
const SKIN_MM = PRINT.solidLayers * PRINT.layerMm;
const WALL_MM = PRINT.walls * PRINT.nozzleMm;
const STEPS = 140;

const HALF_SPAN_MM = PRONG.spanMm / 2;
const [THUMB_X_MM, THUMB_Y_MM] = BODY.thumbMm;
const PRONG_MM_PER_N = PRONG.standOffMm / (PETG.modulusMpa * Math.PI * (PRONG.tipDiameterMm / 2) ** 2);

/** The spine's root is no wider than this, and what sticks out above or below the arms carries none of their load. */
const SPINE_ROOT_MM = 76;
const ARM_BAND_MM = { bottom: -28, height: 78 };

const PLAN = body().slice(PRONG.standOffMm + BODY.thicknessMm / 2);

function boxSection(widthMm: number): { bendingNMm2: number; torsionNMm2: number } {
  const depth = BODY.thicknessMm;
  const secondMoment = (widthMm * depth ** 3 - (widthMm - 2 * WALL_MM) * (depth - 2 * SKIN_MM) ** 3) / 12;
  const [across, down] = [widthMm - WALL_MM, depth - SKIN_MM];
  const torsionConstant = (2 * (across * down) ** 2) / (across / SKIN_MM + down / WALL_MM);
  return { bendingNMm2: PETG.modulusMpa * secondMoment, torsionNMm2: SHEAR_MODULUS_MPA * torsionConstant };
}

function integrate(from: number, to: number, integrand: (at: number) => number): number {
  const step = (to - from) / STEPS;
  return Array.from({ length: STEPS }, (_, index) => integrand(from + (index + 0.5) * step) * step).reduce(
    (sum, term) => sum + term,
  );
}

function armAt(x: number): ReturnType<typeof boxSection> & { axisYMm: number } {
  const cut = PLAN.intersect(Shape.square([0.1, ARM_BAND_MM.height]).translate(x, ARM_BAND_MM.bottom));
  const { min, max } = cut.bounds();
  return { ...boxSection(cut.area() / 0.1), axisYMm: (min[1] + max[1]) / 2 };
}

/** The rise of one arm's tip, with these forces on its tip (outward) and its thumb dish (inward). */
function armTipMm(tipN: number, thumbN: number): number {
  const flexure = integrate(0, HALF_SPAN_MM, (x) => {
    const { bendingNMm2, torsionNMm2, axisYMm } = armAt(x);
    const pushN = x < THUMB_X_MM ? thumbN : 0;
    const moment = tipN * (HALF_SPAN_MM - x) - pushN * (THUMB_X_MM - x);
    const torque = tipN * axisYMm - pushN * (axisYMm - THUMB_Y_MM);
    return (moment * (HALF_SPAN_MM - x)) / bendingNMm2 + (torque * axisYMm) / torsionNMm2;
  });
  return flexure + tipN * PRONG_MM_PER_N;
}

function centreTipMm(tipN: number, riseMm: number): number {
  const flexure = integrate(CRADLE.padsMm[0][1], riseMm, (y) => {
    const { min, max } = PLAN.intersect(Shape.square([SPINE_ROOT_MM, 0.1], true).translate(0, y)).bounds();
    return (tipN * (riseMm - y) ** 2) / boxSection(max[0] - min[0] - HEX_SLOT_MM).bendingNMm2;
  });
  return flexure + tipN * PRONG_MM_PER_N;
}

/** Both thumbs share the push evenly: the centre tip moves off the line of the outer two, and camber is out. */
export function evenPush(forceN: number, riseMm: number): { deflectionMm: number; camberDeg: number } {
  const centreN = (forceN * THUMB_Y_MM) / riseMm;
  const deflectionMm = Math.abs(centreTipMm(centreN, riseMm) - armTipMm((forceN - centreN) / 2, forceN / 2));
  return { deflectionMm, camberDeg: (deflectionMm / riseMm) * DEG_PER_RAD };
}

/** One thumb pushes this much harder than the other: the outer tips part, and toe is out. */
export function unevenPushToeDeg(differenceN: number): number {
  const thumbN = differenceN / 2;
  return (armTipMm((thumbN * THUMB_X_MM) / HALF_SPAN_MM, thumbN) / HALF_SPAN_MM) * DEG_PER_RAD;
}
