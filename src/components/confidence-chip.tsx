import type { ReactElement } from 'react';

import type { Tone } from '@/constants/tokens';
import type { ConfidenceLevel } from '@/lib/alignment/confidence';

import type { IconName } from './icon';
import { Tag } from './tag';

/** High is not green, so that a sure reading of a bad angle does not look like good news. */
const LOOKS: Record<ConfidenceLevel, { tone: Tone; icon: IconName }> = {
  High: { tone: 'neutral', icon: 'shield' },
  Medium: { tone: 'caution', icon: 'shield' },
  Low: { tone: 'bad', icon: 'shield-off' },
};

export function ConfidenceChip({ level }: { level: ConfidenceLevel }): ReactElement {
  return <Tag label={`${level} confidence`} {...LOOKS[level]} />;
}
