export const SET_PRONG_STEP = {
  title: 'Set the center prong',
  text: 'Loosen the center prong half a turn, slide it until its top edge meets the line for your rim, and tighten it. Rim size is the number after the R on the tire.',
  picture: {
    name: 'rimScale',
    alt: 'The back of the bracket, with the center prong’s top edge on the line marked 17-18',
  },
} as const;
