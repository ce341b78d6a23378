interface Part {
  name: string;
  count: number;
  purpose: string;
}

const BODY: Part = {
  name: 'Body',
  count: 1,
  purpose: 'One stiff piece, with the phone’s stops. Lies corner to corner.',
};

/** Each is a file, which holds the part as it lies in the printer. */
export const PARTS = {
  'body-220x220': BODY,
  'body-250x210': BODY,
  hub: { name: 'Hub', count: 1, purpose: 'The middle of the body, with the phone’s stops.' },
  'left-arm': { name: 'Left arm', count: 1, purpose: 'Bolts to the hub, and carries an outer prong.' },
  'right-arm': { name: 'Right arm', count: 1, purpose: 'The left arm’s mirror image.' },
  prong: { name: 'Prong', count: 3, purpose: 'Touches the rim’s lip. All three are the same.' },
  jaw: { name: 'Jaw', count: 1, purpose: 'Presses the phone against its stops.' },
  knob: { name: 'Knob', count: 1, purpose: 'Turns the bolt that drives the jaw.' },
  wedge: { name: 'Wedge', count: 1, purpose: 'Clips on the center prong for the last calibration hold.' },
  'test-piece': { name: 'Test piece', count: 1, purpose: 'A slice of the cradle, to try on the phone.' },
} as const satisfies Record<string, Part>;

export type PartId = keyof typeof PARTS;
export const PART_IDS = Object.keys(PARTS) as PartId[];

export const stlFileName = (part: PartId): string => `${part}-x${PARTS[part].count}.stl`;

const SMALL_PARTS = ['prong', 'jaw', 'knob', 'wedge'] as const;

/** The 3MF files, each a bed's worth of parts. */
export const PLATES = {
  'bracket-220x220.3mf': ['body-220x220', ...SMALL_PARTS],
  'bracket-250x210.3mf': ['body-250x210', ...SMALL_PARTS],
  'bracket-180-hub.3mf': ['hub'],
  'bracket-180-arms.3mf': ['left-arm', 'right-arm', ...SMALL_PARTS],
  'cradle-test.3mf': ['test-piece', 'jaw'],
} as const satisfies Record<string, readonly PartId[]>;

export type PlateFile = keyof typeof PLATES;
export const PLATE_FILES = Object.keys(PLATES) as PlateFile[];
export const TEST_PLATE = 'cradle-test.3mf' satisfies PlateFile;

export const partsOn = (plates: readonly PlateFile[]): PartId[] => [
  ...new Set(plates.flatMap((plate) => PLATES[plate])),
];

export const BOLT_LENGTH_MM = { prong: 16, joint: 40, clamp: 50 } as const;

/** The bolted body takes four more bolts and nuts. */
export function hardwareRows(bolted: boolean): [name: string, count: string][] {
  const jointBolts = bolted ? 4 : 0;
  const counts: [string, number][] = [
    [`M5 × ${BOLT_LENGTH_MM.prong} hex bolt`, 3],
    [`M5 × ${BOLT_LENGTH_MM.joint} hex bolt`, jointBolts],
    [`M5 × ${BOLT_LENGTH_MM.clamp} hex bolt, fully threaded`, 1],
    ['M5 nut', 5 + jointBolts],
    ['Small rubber band', 1],
  ];
  return counts.filter(([, count]) => count > 0).map(([name, count]) => [name, `× ${count}`]);
}
