/** The app's emblem on a 100 by 100 square: two tires seen from above, toed in about a centreline. */
export function emblemShapes(tireColor: string, lineColor: string): string {
  const tire = (centreX: number, turnDeg: number): string =>
    `<rect x="${centreX - 11}" y="17" width="22" height="66" rx="8" fill="${tireColor}" transform="rotate(${turnDeg} ${centreX} 50)"/>`;
  const centreline = `<path d="M50 8V22M50 78V92M50 33V67M42 50H58" stroke="${lineColor}" stroke-width="5" stroke-linecap="round"/>`;
  return tire(21, 10) + tire(79, -10) + centreline;
}
