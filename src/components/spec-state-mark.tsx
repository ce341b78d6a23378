import type { ReactElement } from 'react';

import { palette, type Tone, tones } from '@/constants/tokens';
import { SPEC_STATE_WORDS, type SpecState } from '@/lib/alignment/spec';

import { Icon, TONE_ICONS } from './icon';
import { Tag } from './tag';

export const STATE_TONES: Record<SpecState, Tone> = { in: 'good', near: 'caution', out: 'bad' };

/** For drawings. Text takes its tone, which keeps the contrast. */
export const STATE_COLORS: Record<SpecState, string> = {
  in: palette.good,
  near: palette.caution,
  out: palette.bad,
};

/** The state's shape alone, for where its words are given to screen readers. */
export function SpecStateIcon({ state, size = 13 }: { state: SpecState; size?: number }): ReactElement {
  const tone = STATE_TONES[state];
  return <Icon name={TONE_ICONS[tone]} size={size} color={tones[tone].text} />;
}

export function SpecStateMark({ state }: { state: SpecState }): ReactElement {
  const tone = STATE_TONES[state];
  return <Tag label={SPEC_STATE_WORDS[state]} tone={tone} icon={TONE_ICONS[tone]} />;
}
