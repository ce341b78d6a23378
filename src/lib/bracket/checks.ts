interface BracketCheck {
  title: string;
  question: string;
  how: string;
  /** What to do when the answer is no. */
  remedy: string;
}

/** For a finished bracket, however it was come by. Each fault here would give wrong numbers or stop a calibration. */
export const BRACKET_CHECKS: readonly BracketCheck[] = [
  {
    title: 'Prongs',
    question: 'Are the prongs solid?',
    how: 'Push each one sideways. None may wobble, and each tip is flat and clean.',
    remedy:
      'Tighten or re-glue the loose prong. Rub all three tips together on fine sandpaper laid on a flat worktop.',
  },
  {
    title: 'Phone',
    question: 'Does the phone stay put?',
    how: 'Clamp it, without a soft case. Press each corner, then turn the bracket upside down over a cushion. Nothing may click or shift.',
    remedy:
      'Press the phone onto its three pads and against its stops while you tighten. Take off any case, ring or wallet that flexes.',
  },
  {
    title: 'On the floor',
    question: 'Does it stand on its three tips?',
    how: 'Set the bracket on a hard floor with the phone in. It may not rock or tip.',
    remedy: 'Slide the phone down to the bottom stop, and unplug any cable.',
  },
  {
    title: 'Face down',
    question: 'Is the screen clear of the floor?',
    how: 'Lay the bracket face down. It rests on three posts, and a sheet of paper slides under the screen.',
    remedy: 'The phone is off its pads or too thick. Take off its case and seat it again.',
  },
  {
    title: 'On a wheel',
    question: 'Does it touch only the lip?',
    how: 'Hold the bracket on top of a wheel, hubcap off. All three tips sit on metal, and paper passes between the bracket and the tire and spokes.',
    remedy:
      'Set the center prong for this rim, and feel each tip onto the lip with a forefinger. If the tire or a spoke still touches, this bracket cannot measure that wheel.',
  },
  {
    title: 'Wedge',
    question: 'Does the wedge stay on?',
    how: 'Push it fully onto the center prong and point the prong at the floor. Then take it off again.',
    remedy: 'Line the side of its socket with a strip of tape. Keep tape off the prong’s tip.',
  },
];
