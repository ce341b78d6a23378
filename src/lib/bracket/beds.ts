/** The print beds that the parts are laid out for. */
export const BED_IDS = ['square', 'wide', 'small'] as const;
export type BedId = (typeof BED_IDS)[number];
