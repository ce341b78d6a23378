import { axleOf, WHEELS } from '../alignment/wheels';
import type { Hold } from '../capture/hold-capture';
import type { Stance } from '../capture/level';
import type { HoldKind } from './measurement';
import type { LapStep } from './view';

export interface LapHold extends Hold, LapStep {}

const ROUND = WHEELS.flatMap((wheel) => {
  const kinds: HoldKind[] = axleOf(wheel) === 'rear' ? ['A', 'B', 'sill', 'floor'] : ['A', 'B', 'floor'];
  return kinds.map((kind) => ({ wheel, kind }));
});

export const HOLDS_PER_ROUND = ROUND.length;

/** The hold that follows `done` others. */
export function stepAfter(done: number): LapStep {
  return { round: 1 + Math.floor(done / HOLDS_PER_ROUND), ...ROUND[done % HOLDS_PER_ROUND] };
}

export const stanceOf = (kind: HoldKind): Stance => (kind === 'A' || kind === 'B' ? 'wheel' : kind);
