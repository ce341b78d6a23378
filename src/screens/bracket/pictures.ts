/** Rendered from the meshes by `npm run bracket:pictures`. */
export const PICTURES = {
  body: require('../../../assets/bracket/pictures/body.webp'),
  jaw: require('../../../assets/bracket/pictures/jaw.webp'),
  knob: require('../../../assets/bracket/pictures/knob.webp'),
  onWheel: require('../../../assets/bracket/pictures/on-wheel.webp'),
  plate: require('../../../assets/bracket/pictures/plate.webp'),
  prong: require('../../../assets/bracket/pictures/prong.webp'),
  rimScale: require('../../../assets/bracket/pictures/rim-scale.webp'),
  stepClamp: require('../../../assets/bracket/pictures/step-clamp.webp'),
  stepGrip: require('../../../assets/bracket/pictures/step-grip.webp'),
  stepNuts: require('../../../assets/bracket/pictures/step-nuts.webp'),
  stepPhone: require('../../../assets/bracket/pictures/step-phone.webp'),
  stepProngs: require('../../../assets/bracket/pictures/step-prongs.webp'),
  stepWedge: require('../../../assets/bracket/pictures/step-wedge.webp'),
  wedge: require('../../../assets/bracket/pictures/wedge.webp'),
} satisfies Record<string, number>;
