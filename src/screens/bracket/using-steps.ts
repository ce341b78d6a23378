import type { Grip } from '@/lib/bracket/grip';
import { gripAdvice } from '@/lib/bracket/words';

import type { PicturedStep } from './step-list';

/** How any bracket is held. `thumbs` says where they go. */
export const usingSteps = (grip: Pick<Grip, 'overhangMm'>, thumbs: string): PicturedStep[] => [
  {
    title: 'Learn the grip',
    text: `Thumbs ${thumbs}, fingers behind. Rest the tips on the lip. ${gripAdvice(grip)} It may be the center one.`,
    picture: { name: 'stepGrip', alt: 'An outer prong’s tip on the rim’s lip, level with its outer edge' },
  },
  {
    title: 'See the center tip',
    text: 'Lean to one side and look in behind the phone. Then press a little harder: on metal nothing gives. If it feels soft, a tip is on the tire, so slide down.',
    picture: { name: 'stepSight', alt: 'From the side, the center prong’s tip on the lip, under the tire' },
  },
  {
    title: 'Guard the paint',
    text: 'On a sill, all three tips rest on its face. Wipe it, and lay masking tape where they land, alike on both sides. Brush grit off the tips, and lift the bracket rather than drag it.',
  },
];
