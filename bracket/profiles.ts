/** Printers to slice for, as PrusaSlicer's settings. */
import { readFileSync } from 'node:fs';

import { BEDS, type BedId } from '@/lib/bracket/beds';
import { PETG, PRINT } from '@/lib/bracket/print-settings';

export type Profile = Record<string, string | number>;

/** The settings that the stiffness rests on. Each 3MF carries them. */
export const PART_SETTINGS: Profile = {
  layer_height: PRINT.layerMm,
  perimeters: PRINT.walls,
  perimeter_extrusion_width: PRINT.lineMm,
  external_perimeter_extrusion_width: PRINT.lineMm,
  infill_extrusion_width: PRINT.lineMm,
  solid_infill_extrusion_width: PRINT.lineMm,
  top_solid_layers: PRINT.solidLayers,
  bottom_solid_layers: PRINT.solidLayers,
  fill_density: `${PRINT.infillPercent}%`,
  fill_pattern: 'grid',
};

/** A printer of middling speed, set as the Print screen says. */
export function typicalProfile(bed: BedId): Profile {
  const [width, depth] = BEDS[bed].sizeMm;
  return {
    ...PART_SETTINGS,
    bed_shape: `0x0,${width}x0,${width}x${depth},0x${depth}`,
    gcode_flavor: 'marlin2',
    nozzle_diameter: PRINT.nozzleMm,
    filament_type: 'PETG',
    filament_density: PETG.densityGPerCm3,
    filament_max_volumetric_speed: PETG.flowMm3PerS,
    first_layer_height: PRINT.layerMm,
    perimeter_speed: PRINT.wallSpeedMmPerS,
    infill_speed: PRINT.infillSpeedMmPerS,
    solid_infill_speed: PRINT.wallSpeedMmPerS,
    top_solid_infill_speed: PRINT.wallSpeedMmPerS,
    skirts: 0,
  };
}

const VENDOR_FOLDER = process.env.PRUSA_PROFILES ?? '/usr/share/PrusaSlicer/profiles';

/** Flattens presets from one of PrusaSlicer's vendor bundles, each with what it inherits. */
function vendorProfile(vendor: string, presets: Record<'printer' | 'print' | 'filament', string>): Profile {
  const sections = readFileSync(`${VENDOR_FOLDER}/${vendor}.ini`, 'utf8').split(/^\[/m);
  function preset(kind: string, name: string): Profile {
    const section = sections.find((text) => text.startsWith(`${kind}:${name}]`));
    if (!section) throw new Error(`${vendor}.ini has no ${kind} named ${name}`);
    const { inherits = '', ...own } = Object.fromEntries(
      [...section.matchAll(/^(\w+) *= *(.*)$/gm)].map(([, key, value]) => [key, value]),
    );
    const parents = inherits.split(/ *; */).filter(Boolean);
    return Object.assign({}, ...parents.map((parent) => preset(kind, parent)), own);
  }
  return Object.assign({}, ...Object.entries(presets).map(([kind, name]) => preset(kind, name)));
}

const ender = (model: string) => (): Profile =>
  vendorProfile('Creality', {
    printer: `Creality ${model} (0.4 mm nozzle)`,
    print: '0.20 mm NORMAL (0.4 mm nozzle) @CREALITY',
    filament: 'Generic PETG @CREALITY',
  });

const prusa = (model: string, print: string, filament: string) => (): Profile =>
  vendorProfile('PrusaResearch', { printer: `Original Prusa ${model}`, print, filament });

/** PrusaSlicer's own profiles, with nothing changed: not even the skirt. */
export const STOCK_PROFILES: Record<BedId, Record<string, () => Profile>> = {
  square: { 'Ender-3 V2': ender('Ender-3 V2'), 'Ender-3 S1': ender('Ender-3 S1') },
  wide: { 'Prusa MK3S': prusa('i3 MK3S & MK3S+', '0.20mm SPEED @MK3', 'Generic PETG') },
  small: { 'Prusa MINI': prusa('MINI & MINI+', '0.20mm SPEED @MINI', 'Generic PETG @MINI') },
};
