import { CRADLE, PHONE_BACK_Z_MM, PHONE_RANGE } from '@/lib/bracket/dimensions';

import { alongZ, box, rounded, Shape, Solid, type Span } from '../kernel';
import { phoneLeftXMm } from '../parts/clamp';

export interface PhoneSize {
  lengthMm: number;
  widthMm: number;
  thicknessMm: number;
}

export const USUAL_PHONE: PhoneSize = { lengthMm: 150, widthMm: 72, thicknessMm: 9 };

const CORNER_MM = 11;
const BEZEL_MM = 3;

interface PhoneModel {
  shell: Solid;
  /** The cameras may be anywhere in the top 45% of the back. */
  cameraBump: Solid;
  screen: Solid;
  /** Room that nothing may take: the view of the screen, a finger's way to the buttons, and the speakers. */
  keepClear: Solid;
}

/** A phone lying against its stops. */
export function phone({ lengthMm, widthMm, thicknessMm }: PhoneSize): PhoneModel {
  const left = phoneLeftXMm(thicknessMm);
  const [right, middle] = [left + widthMm, left + widthMm / 2];
  const bottom = CRADLE.bottomYMm;
  const top = bottom + lengthMm;
  const depth: Span = [PHONE_BACK_Z_MM, PHONE_BACK_Z_MM + thicknessMm];
  const outline = rounded(Shape.square([widthMm, lengthMm]), CORNER_MM).translate(left, bottom);
  const display = outline.offset(-BEZEL_MM);
  const speakers: Span = [bottom - 20, bottom];
  return {
    shell: alongZ(outline, depth),
    cameraBump: box(
      [left + 3, right - 3],
      [top - 0.45 * lengthMm, top - 3],
      [PHONE_BACK_Z_MM - PHONE_RANGE.cameraBumpMm, PHONE_BACK_Z_MM],
    ),
    screen: alongZ(display, [depth[1], depth[1] + 0.05]),
    keepClear: Solid.union([
      alongZ(display, [depth[1], depth[1] + 100]),
      box([left - 8, right + 8], [bottom + 0.45 * lengthMm, top + 8], depth),
      box([left, middle - 10], speakers, depth),
      box([middle + 10, right], speakers, depth),
    ]),
  };
}
