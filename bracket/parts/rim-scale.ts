import { type PointMm, PRONG, PRONG_MARKS, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { alongZ, disc, Solid } from '../kernel';

/** A V-groove, steep enough to print face down without support. */
const GROOVE_MM = { width: 1, depth: 0.7 } as const;
const CELL_MM = { width: 2.4, halfHeight: 2.3, pitch: 4.4 } as const;
const TICK_MM = { short: 5, long: 7 } as const;

/** Each character is one stroke through the corners of a cell:  a b / c d / e f, top to bottom. */
const STROKES: Record<string, string> = {
  '0': 'abfea',
  '1': 'bf',
  '2': 'abdcef',
  '3': 'abdcdfe',
  '4': 'acdbf',
  '5': 'bacdfe',
  '6': 'baefdc',
  '7': 'abf',
  '8': 'cabfecd',
  '9': 'dcabfe',
  '-': 'cd',
};

function stroke(points: PointMm[]): Solid {
  const cutter = Solid.hull([alongZ(disc(GROOVE_MM.width, [0, 0], 8), [-1, 0]), [0, 0, GROOVE_MM.depth]]);
  const dots = points.map(([x, y]) => cutter.translate(x, y, 0));
  return Solid.union(dots.slice(1).map((dot, index) => Solid.hull([dots[index], dot])));
}

/** Starts at the origin, centred on the X axis. */
function lettering(text: string): Solid {
  let advance = 0;
  const characters = [...text].map((character) => {
    const left = character === '1' ? advance - CELL_MM.width : advance;
    advance = left + CELL_MM.pitch;
    return stroke(
      [...STROKES[character]].map((corner): PointMm => {
        const index = 'abcdef'.indexOf(corner);
        return [left + (index % 2) * CELL_MM.width, (1 - Math.floor(index / 2)) * CELL_MM.halfHeight];
      }),
    );
  });
  return Solid.union(characters);
}

/**
 * A line for each mark, which the top edge of the centre prong's flange is set to. Labels take turns at either
 * side, and are mirrored because they are read from the back.
 */
export function rimScale(): Solid {
  const marks = PRONG_MARKS.map((mark, index) => {
    const label = lettering(mark);
    const gap = TICK_MM.long + 2.6;
    const atRight = index % 2 === 0;
    const tick = stroke([
      [-(atRight ? TICK_MM.short : TICK_MM.long), 0],
      [atRight ? TICK_MM.long : TICK_MM.short, 0],
    ]);
    return label
      .translate(atRight ? gap : -gap - label.boundingBox().max[0], 0, 0)
      .add(tick)
      .translate(0, riseAtMarkMm(mark) + PRONG.baseDiameterMm / 2, PRONG.standOffMm);
  });
  return Solid.union(marks).mirror([1, 0, 0]);
}
