/** Prong seating alone, and the share of each °/s of noise, fitted to the benchmark's noise suite. */
const SEATING_DEG = 0.018;
const PER_NOISE_S = 8;

/** The total toe error that 95% of laps stay within, for a phone with this Allan deviation at 1 s. */
export const expectedTotalToeErrorDeg = (gyroNoiseDegPerS: number): number =>
  Math.hypot(SEATING_DEG, PER_NOISE_S * gyroNoiseDegPerS);
