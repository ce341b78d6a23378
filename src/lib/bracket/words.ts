import { inchesToMm } from '@/lib/alignment/angle';

import type { ProngMark } from './dimensions';

export interface Step {
  title: string;
  text: string;
}

// A no-break space keeps each unit on its number's line.
export const formatMm = (mm: number): string => `${Number(mm.toFixed(2))}\u00a0mm`;

export function formatInches(mm: number): string {
  const inches = mm / inchesToMm(1);
  return `${inches.toFixed(inches < 0.02 ? 3 : 2)}\u00a0in`;
}

export const formatBothUnits = (mm: number): string => `${formatMm(mm)} (${formatInches(mm)})`;

export const formatMark = (mark: ProngMark): string => `${mark.replace('-', '–')} in`;

export const formatDuration = (minutes: number): string =>
  `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
