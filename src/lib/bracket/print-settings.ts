/** What the screens advise, and what the slice and the stiffness figures are worked out with. */
export const PRINT = {
  nozzleMm: 0.4,
  layerMm: 0.3,
  lineMm: 0.5,
  walls: 2,
  solidLayers: 4,
  infillPercent: 8,
  nozzleC: 240,
  bedC: 80,
  wallSpeedMmPerS: 50,
  infillSpeedMmPerS: 80,
} as const;

export const PETG = { modulusMpa: 2100, densityGPerCm3: 1.27, flowMm3PerS: 8 } as const;

export const PRINT_SETTING_ROWS: readonly (readonly [label: string, value: string])[] = [
  ['Material', 'PETG'],
  ['Nozzle', `${PRINT.nozzleMm} mm`],
  ['Layer height', `${PRINT.layerMm} mm`],
  ['Walls', `${PRINT.walls}, each ${PRINT.lineMm} mm`],
  ['Top and bottom layers', `${PRINT.solidLayers}`],
  ['Infill', `${PRINT.infillPercent}% grid`],
  ['Nozzle and bed heat', `${PRINT.nozzleC} °C, ${PRINT.bedC} °C`],
  ['Supports, brim', 'None'],
  ['Scale', '100%'],
];
