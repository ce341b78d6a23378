export const PART_IDS = ['body', 'prong', 'jaw', 'knob', 'wedge'] as const;
export type PartId = (typeof PART_IDS)[number];

export const PARTS: Record<PartId, { name: string; count: number; purpose: string }> = {
  body: {
    name: 'Body',
    count: 1,
    purpose: 'One stiff piece, with the phone’s stops. Lies corner to corner.',
  },
  prong: { name: 'Prong', count: 3, purpose: 'Touches the rim’s lip. All three are the same.' },
  jaw: { name: 'Jaw', count: 1, purpose: 'Presses the phone against its stops.' },
  knob: { name: 'Knob', count: 1, purpose: 'Turns the bolt that drives the jaw.' },
  wedge: { name: 'Wedge', count: 1, purpose: 'Clips on the center prong for the last calibration hold.' },
};

/** The file with every part laid out on one bed. */
export const PLATE_FILE = 'bracket.3mf';

export const stlFileName = (part: PartId): string => `${part}-x${PARTS[part].count}.stl`;

export const BOLT_LENGTH_MM = { prong: 30, clamp: 40 } as const;

export const HARDWARE = [
  { name: `M5 × ${BOLT_LENGTH_MM.prong} hex bolt`, count: 3 },
  { name: `M5 × ${BOLT_LENGTH_MM.clamp} hex bolt, fully threaded`, count: 1 },
  { name: 'M5 nut', count: 5 },
  { name: 'Small rubber band', count: 1 },
] as const;
