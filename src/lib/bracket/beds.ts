import type { PlateFile } from './parts';

/** The print beds that the parts are laid out for. */
export const BED_IDS = ['square', 'wide', 'small'] as const;
export type BedId = (typeof BED_IDS)[number];

interface Bed {
  label: string;
  sizeMm: readonly [width: number, depth: number];
  plates: readonly PlateFile[];
  /** Whether the body comes in three pieces. */
  bolted: boolean;
}

/**
 * A 280 mm span lies on the first two only corner to corner, each at its own angle: what they share is 210 mm square.
 */
export const BEDS: Record<BedId, Bed> = {
  square: { label: '220 × 220 or more', sizeMm: [220, 220], plates: ['bracket-220x220.3mf'], bolted: false },
  wide: { label: '250 × 210', sizeMm: [250, 210], plates: ['bracket-250x210.3mf'], bolted: false },
  small: {
    label: '180 × 180 or more',
    sizeMm: [180, 180],
    plates: ['bracket-180-hub.3mf', 'bracket-180-arms.3mf'],
    bolted: true,
  },
};
