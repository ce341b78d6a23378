export const PRINTER_MM = { bed: 220, height: 250 } as const;

/** What the screens advise, and what the slice and the stiffness figures are worked out with. */
export const PRINT = {
  nozzleMm: 0.4,
  layerMm: 0.2,
  walls: 3,
  solidLayers: 6,
  infillPercent: 15,
  nozzleC: 240,
  bedC: 80,
  wallSpeedMmPerS: 50,
  infillSpeedMmPerS: 80,
} as const;

export const PETG = { modulusMpa: 2100, densityGPerCm3: 1.27 } as const;

export const PRINT_SETTING_ROWS: readonly (readonly [label: string, value: string])[] = [
  ['Material', 'PETG'],
  ['Nozzle', `${PRINT.nozzleMm} mm`],
  ['Layer height', `${PRINT.layerMm} mm`],
  ['Walls', `${PRINT.walls}`],
  ['Top and bottom layers', `${PRINT.solidLayers}`],
  ['Infill', `${PRINT.infillPercent}% grid`],
  ['Nozzle and bed heat', `${PRINT.nozzleC} °C, ${PRINT.bedC} °C`],
  ['Supports, brim, skirt', 'None'],
  ['Scale', '100%'],
];
