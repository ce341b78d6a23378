import type { ReactElement } from 'react';

import { palette, type Tone } from '@/constants/tokens';
import { SPEC_STATE_WORDS, type SpecState } from '@/lib/alignment/spec';

import { TONE_ICONS } from './icon';
import { Tag } from './tag';

export const STATE_TONES: Record<SpecState, Tone> = { in: 'good', near: 'caution', out: 'bad' };

/** For drawings. Text takes its tone, which keeps the contrast. */
export const STATE_COLORS: Record<SpecState, string> = {
  in: palette.good,
  near: palette.caution,
  out: palette.bad,
};

export function SpecStateMark({ state }: { state: SpecState }): ReactElement {
  const tone = STATE_TONES[state];
  return <Tag label={SPEC_STATE_WORDS[state]} tone={tone} icon={TONE_ICONS[tone]} />;
}
