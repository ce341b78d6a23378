import { strToU8, zipSync } from 'fflate';

import type { PointMm } from '@/lib/bracket/dimensions';

import type { Solid } from '../kernel';
import { indexedMesh } from './triangles';

export interface PlateItem {
  id: string;
  solid: Solid;
  placesMm: readonly PointMm[];
}

const XML = '<?xml version="1.0" encoding="UTF-8"?>\n';
const OPC = 'http://schemas.openxmlformats.org/package/2006';
const MODEL_PATH = '3D/3dmodel.model';

const CONTENT_TYPES = `${XML}<Types xmlns="${OPC}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="model" ContentType="application/vnd.ms-package.3dmanufacturing-3dmodel+xml"/>
<Default Extension="config" ContentType="application/xml"/>
</Types>`;

const RELATIONSHIPS = `${XML}<Relationships xmlns="${OPC}/relationships">
<Relationship Target="/${MODEL_PATH}" Id="rel0" Type="http://schemas.microsoft.com/3dmanufacturing/2013/01/3dmodel"/>
</Relationships>`;

function objectXml({ id, solid }: PlateItem, index: number): string {
  const { vertices, faces } = indexedMesh(solid);
  const points = vertices.map((vertex) => vertex.map((mm) => Number(mm.toFixed(4))));
  return `<object id="${index + 1}" name="${id}" type="model"><mesh><vertices>
${points.map(([x, y, z]) => `<vertex x="${x}" y="${y}" z="${z}"/>`).join('\n')}
</vertices><triangles>
${faces.map(([a, b, c]) => `<triangle v1="${a}" v2="${b}" v3="${c}"/>`).join('\n')}
</triangles></mesh></object>`;
}

/** PrusaSlicer applies these to each object, whatever profile is chosen. Other slicers pass over them. */
function settingsXml(plate: readonly PlateItem[], settings: Record<string, string | number>): string {
  const objects = plate.map(({ id, solid }, index) => {
    const entries = Object.entries({ name: id, ...settings }).map(
      ([key, value]) => `<metadata type="object" key="${key}" value="${value}"/>`,
    );
    const volume = `<volume firstid="0" lastid="${solid.numTri() - 1}"/>`;
    return `<object id="${index + 1}">${entries.join('')}${volume}</object>`;
  });
  return `${XML}<config>\n${objects.join('\n')}\n</config>`;
}

export function threeMf(plate: readonly PlateItem[], settings: Record<string, string | number>): Uint8Array {
  const items = plate.flatMap(({ placesMm }, index) =>
    placesMm.map(([x, y]) => `<item objectid="${index + 1}" transform="1 0 0 0 1 0 0 0 1 ${x} ${y} 0"/>`),
  );
  const model = `${XML}<model unit="millimeter" xml:lang="en-US" xmlns="http://schemas.microsoft.com/3dmanufacturing/core/2015/02">
<resources>${plate.map(objectXml).join('\n')}</resources>
<build>${items.join('\n')}</build>
</model>`;
  return zipSync(
    {
      '[Content_Types].xml': strToU8(CONTENT_TYPES),
      '_rels/.rels': strToU8(RELATIONSHIPS),
      [MODEL_PATH]: strToU8(model),
      'Metadata/Slic3r_PE_model.config': strToU8(settingsXml(plate, settings)),
    },
    // A fixed date, so that the same source gives the same bytes.
    { level: 9, mtime: new Date(2000, 0, 1) },
  );
}
