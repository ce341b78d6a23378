import type { Wheel } from '../alignment/wheels';
import type { CaptureView, LevelView } from '../capture/view';

export interface LiveToe {
  toeDeg: number;
  /** 95% half-width, with the lap's uncertainty in the rear wheel. */
  intervalDeg: number;
  /** Toe less the target: positive means turn the front of the tire out. */
  amountDeg: number;
  /** Within the band, and known well enough to say so. */
  green: boolean;
}

export interface AdjustView extends CaptureView {
  /** `reference`: hold on the rear wheel of this side. `adjust`: hold on the front wheel and turn the tie rod. */
  stage: 'reference' | 'adjust';
  /** Where the bracket is wanted now. */
  wheel: Wheel;
  referencesTaken: number;
  /** Why the reference is wanted again. */
  referenceReason: string | null;
  level: LevelView;
  /** Set while the bracket is on the front wheel. It stays, never green, once it is merely too uncertain. */
  live: LiveToe | null;
  /** The run is over, for this reason. */
  failure: string | null;
}
