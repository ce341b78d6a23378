import type { ReactElement } from 'react';

import { AlignmentTags } from '@/components/alignment-tags';
import { LinkRow } from '@/components/link-row';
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
      <AlignmentTags alignment={lap} detailed={!side} />
    </LinkRow>
  );
}
