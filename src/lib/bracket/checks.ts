export interface BracketCheck {
  /** Answers are stored under it. */
  id: string;
  title: string;
  question: string;
  how: string;
  /** What an answer of no means. */
  fault: string;
  remedy: string;
  /** Whether the remedy can tilt the phone against the plane of the tips. */
  mendMovesSeat?: true;
}

/** For a finished bracket, however it was come by. Each fault here would give wrong numbers or stop a calibration. */
export const BRACKET_CHECKS: readonly BracketCheck[] = [
  {
    id: 'prongs',
    title: 'Prongs',
    question: 'Are the prongs solid?',
    how: 'Push each one sideways. Nothing may wobble, and each tip is flat and clean.',
    fault: 'A prong is loose or worn.',
    remedy:
      'Tighten or re-glue whatever moves. Rub all three tips together on fine sandpaper laid on a flat worktop.',
    mendMovesSeat: true,
  },
  {
    id: 'phone',
    title: 'Phone',
    question: 'Does the phone stay put?',
    how: 'With the phone clamped, press each corner. Turn the bracket upside down over a cushion. Nothing may click or shift.',
    fault: 'The phone moves in its cradle.',
    remedy:
      'Press the phone onto its three pads and against its stops while you tighten. Take off any case, ring or wallet that flexes.',
    mendMovesSeat: true,
  },
  {
    id: 'floor',
    title: 'On the floor',
    question: 'Does it stand on its three tips?',
    how: 'Set the bracket on a hard floor with the phone in. It may not rock or tip.',
    fault: 'It does not stand on its tips.',
    remedy: 'Slide the phone down to the bottom stop, and unplug any cable.',
    mendMovesSeat: true,
  },
  {
    id: 'face-down',
    title: 'Face down',
    question: 'Is the screen clear of the floor?',
    how: 'Lay the bracket face down. It rests on three posts, and a sheet of paper slides under the screen.',
    fault: 'Face down, the screen touches the floor.',
    remedy: 'The phone is off its pads or too thick. Take off its case and seat it again.',
    mendMovesSeat: true,
  },
  {
    id: 'wheel',
    title: 'On a wheel',
    question: 'Does it touch only the lip?',
    how: 'Hold it on top of a wheel, hubcap off. Look in from the side: the center tip is on metal too. Press harder: metal does not give, and rubber does.',
    fault: 'It touches the tire or a spoke.',
    remedy:
      'See that the bracket is set or drilled for this rim, and that no tip passes the lip’s edge. If the tire or a spoke still touches, it cannot measure that wheel.',
  },
  {
    id: 'wedge',
    title: 'Wedge',
    question: 'Does the wedge stay on?',
    how: 'Push it fully onto the center prong and point the prong at the floor. Then take it off again.',
    fault: 'The wedge falls off.',
    remedy: 'Line the side of its socket with a strip of tape. Keep tape off the prong’s tip.',
  },
];
