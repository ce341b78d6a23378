import { strToU8, zipSync } from 'fflate';

import type { PointMm } from '@/lib/bracket/dimensions';

import type { Solid } from '../kernel';
import { indexedMesh } from './triangles';

interface PlateItem {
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

export function threeMf(plate: readonly PlateItem[]): Uint8Array {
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
    },
    // A fixed date, so that the same source gives the same bytes.
    { level: 9, mtime: new Date(2000, 0, 1) },
  );
}
