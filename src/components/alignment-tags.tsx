import type { ReactElement } from 'react';

import { space } from '@/constants/tokens';
import type { Alignment } from '@/state/records';

import { ConfidenceChip } from './confidence-chip';
import { Row } from './row';
import { SimulatedTag } from './simulated-tag';

export function AlignmentTags({
  alignment: { confidence, simulated },
}: {
  alignment: Alignment;
}): ReactElement {
  return (
    <Row wrap style={{ columnGap: space.tight, marginTop: 4 }}>
      {confidence && <ConfidenceChip level={confidence} />}
      {simulated && <SimulatedTag />}
    </Row>
  );
}
