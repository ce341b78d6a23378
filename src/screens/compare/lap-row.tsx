import type { ReactElement } from 'react';

import { ConfidenceChip } from '@/components/confidence-chip';
import { LinkRow } from '@/components/link-row';
import { Row } from '@/components/row';
import { SimulatedTag } from '@/components/simulated-tag';
import { Tag } from '@/components/tag';
import { formatMoment } from '@/lib/dates';
import type { Alignment } from '@/state/records';

interface LapRowProps {
  lap: Alignment;
  /** The side of the comparison that it is on. */
  side?: string;
  onPress: () => void;
}

export function LapRow({ lap, side, onPress }: LapRowProps): ReactElement {
  const moment = formatMoment(lap.startedAt);
  return (
    <LinkRow title={side ? `${side}: ${moment}` : moment} onPress={onPress}>
      <Row wrap>
        {lap.label && lap.label !== side?.toLowerCase() && <Tag label={`Labeled ${lap.label}`} />}
        {lap.confidence && <ConfidenceChip level={lap.confidence} />}
        {lap.simulated && <SimulatedTag />}
      </Row>
    </LinkRow>
  );
}
