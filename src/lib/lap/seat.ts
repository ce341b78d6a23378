import type { SensorCalibration } from '../calibration/record';
import { RAD_PER_DEG } from '../inertial/vector';
import { SEATS } from '../tuning';

export interface Seat {
  /** 1σ of the phone's turn in its cradle since calibration, about each of the bracket's X and Y. */
  rad: number;
  chance: number;
}

/** How the phone may sit today, the widest last. Once it is known to have moved, it is not untouched. */
export function seatsOf({ seatMovedDeg }: SensorCalibration): Seat[] {
  const { untouched, putBack, askew } = SEATS;
  if (seatMovedDeg === undefined) return [untouched, putBack, askew];
  return [putBack, askew].map(({ rad, chance }) => ({
    rad: Math.hypot(rad, seatMovedDeg * RAD_PER_DEG),
    chance,
  }));
}
