/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset by its require call */
import { zipSync } from 'fflate';

import type { RimInches } from '@/lib/bracket/dimensions';
import { orderSheetPdf } from '@/lib/bracket/order-sheet';
import { PART_IDS, type PartId, PLATE_FILE, stlFileName } from '@/lib/bracket/parts';
import { templatePdf } from '@/lib/bracket/template';
import type { Paper } from '@/lib/paper';

import { readAsset, shareFile } from './files';

const PLATE_ASSET: number = require('../../assets/bracket/bracket.3mf');
const STL_ASSETS: Record<PartId, number> = {
  body: require('../../assets/bracket/body-x1.stl'),
  jaw: require('../../assets/bracket/jaw-x1.stl'),
  knob: require('../../assets/bracket/knob-x1.stl'),
  prong: require('../../assets/bracket/prong-x3.stl'),
  wedge: require('../../assets/bracket/wedge-x1.stl'),
};

async function stlFiles(): Promise<Record<string, Uint8Array>> {
  const entries = PART_IDS.map(async (id) => [stlFileName(id), await readAsset(STL_ASSETS[id])]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Stored, not compressed: the files are small, and deflating them would hold up a phone's screen. */
function shareZip(name: string, files: Record<string, Uint8Array>): Promise<void> {
  return shareFile({ name, mimeType: 'application/zip', content: zipSync(files, { level: 0 }) });
}

export async function sharePlate(): Promise<void> {
  await shareFile({ name: PLATE_FILE, mimeType: 'model/3mf', content: await readAsset(PLATE_ASSET) });
}

export async function shareStlFiles(): Promise<void> {
  await shareZip('bracket-stl.zip', await stlFiles());
}

export async function shareOrderPack(paper: Paper): Promise<void> {
  await shareZip('bracket-order-pack.zip', {
    'order-sheet.pdf': orderSheetPdf(paper),
    [PLATE_FILE]: await readAsset(PLATE_ASSET),
    ...(await stlFiles()),
  });
}

export function shareTemplate(rim: RimInches, paper: Paper): Promise<void> {
  const name = `bracket-template-${rim}in-${paper}.pdf`;
  return shareFile({ name, mimeType: 'application/pdf', content: templatePdf(rim, paper) });
}
