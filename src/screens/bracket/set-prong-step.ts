import type { ProngSetting } from '@/lib/bracket/grip';
import { formatSetting } from '@/lib/bracket/words';

import type { PicturedStep } from './step-list';

export const setProngStep = (setting: ProngSetting): Required<PicturedStep> => ({
  title: 'Set the center prong',
  text: `Loosen it half a turn, slide it until its top edge is ${formatSetting(setting)}, and tighten it. The lines are rim sizes, in inches.`,
  picture: {
    name: 'rimScale',
    alt: 'For example: the back of the bracket, with the center prong’s top edge on the line marked 17-18',
  },
});
