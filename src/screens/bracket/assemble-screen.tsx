import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { BOLT_LENGTH_MM } from '@/lib/bracket/parts';

import { SET_PRONG_STEP } from './set-prong-step';
import { type PicturedStep, StepList } from './step-list';

const STEPS: PicturedStep[] = [
  {
    title: 'Put a nut in each prong',
    text: 'Slide it into the slot until it lines up with the hole. Trim any blob off the flat tip.',
    picture: { name: 'stepNuts', alt: 'Three prongs, each with a nut in front of its slot' },
  },
  {
    title: 'Screw on the prongs',
    text: `Drop the three ${BOLT_LENGTH_MM.prong} mm bolts in from the front, and turn a prong onto each from behind. Make the outer two as tight as fingers can: they stay on for good.`,
    picture: { name: 'stepProngs', alt: 'Three bolts above the body and three prongs below it' },
  },
  {
    title: 'Build the clamp',
    text: `Lock the ${BOLT_LENGTH_MM.clamp} mm bolt in the knob with a nut. Drop the last nut in the slotted block at the end of the rails, and screw the bolt through it. Slide the jaw into the rails, and loop the band through the notches on jaw and block.`,
    picture: {
      name: 'stepClamp',
      alt: 'The jaw left of its rails, a nut above the slotted block, and the bolt and knob at the right',
    },
  },
  SET_PRONG_STEP,
  {
    title: 'Clamp the phone',
    text: 'Take off a soft case. Slide the phone down to the bottom stop, press it onto its three pads, and turn the knob until it is snug.',
    picture: { name: 'stepPhone', alt: 'The phone between two stops at its left and the jaw at its right' },
  },
  {
    title: 'Try the wedge',
    text: 'Push it fully onto the center prong, thick end toward the 13 mark. It is for the last calibration hold only, so take it off again.',
    picture: { name: 'stepWedge', alt: 'The wedge clipped over the tip of the center prong' },
  },
  {
    title: 'Learn the grip',
    text: 'Thumbs in the two dishes, fingers behind. Run a forefinger down each outer prong until you feel its tip level with the edge of the lip. Then press lightly with your thumbs, and the center prong seats itself.',
    picture: {
      name: 'stepGrip',
      alt: 'An outer prong’s tip on the rim’s lip, with the thumb dish in front of it',
    },
  },
];

export function AssembleScreen(): ReactElement {
  return (
    <Page
      eyebrow="Get a Bracket"
      title="Assemble"
      intro="Seven printed pieces, four bolts, five nuts and a band."
    >
      <StepList steps={STEPS} />
      <Button
        label="Next: check the bracket"
        icon="arrow-right"
        onPress={() => router.push('/get-bracket/check')}
      />
    </Page>
  );
}
