import { PRONG, riseAtMarkMm, USUAL_MARK } from '../bracket/dimensions';
import { X } from './bracket-attitude';

/** The variance, rad², of how far the bracket's X or Y leaves a surface when each prong seats off by `prongMm`. */
export function seatVariance(axis: number, prongMm: number): number {
  return axis === X
    ? (2 * prongMm ** 2) / PRONG.spanMm ** 2
    : (1.5 * prongMm ** 2) / riseAtMarkMm(USUAL_MARK) ** 2;
}

/** 1σ of a prong's seat in mm: the usual value, then those that a run's own scatter can raise it to. */
export const RIM_SEAT_MM = [0.02, 0.04, 0.08, 0.16, 0.32];
export const FLOOR_SEAT_MM = [0.085, 0.16, 0.3, 0.6];
