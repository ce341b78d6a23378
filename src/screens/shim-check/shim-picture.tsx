import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { font, palette } from '@/constants/tokens';

const PRONGS = [
  [92, 89],
  [160, 62],
  [228, 89],
];

/** The top of the front left wheel as the user faces it, which puts the car's nose on the left. */
export function ShimPicture(): ReactElement {
  const words = { fontFamily: font.bold, fontSize: 14 };
  return (
    <View accessible role="img" aria-label="The shim lies on the rim’s lip, under the left prong.">
      <Svg width="100%" height={130} viewBox="0 0 320 130">
        <Circle cx={160} cy={162} r={126} fill="none" stroke={palette.card} strokeWidth={44} />
        <Circle cx={160} cy={162} r={100} fill={palette.bar} stroke={palette.muted} strokeWidth={7} />
        <Rect
          x={-20}
          y={-11}
          width={40}
          height={22}
          rx={3}
          fill={palette.accent}
          transform="translate(92 89) rotate(-43)"
        />
        <Path d={`M${PRONGS.join('L')}Z`} fill="none" stroke={palette.text} strokeWidth={2} />
        {PRONGS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={6} fill={palette.text} />
        ))}
        <Text x={100} y={122} fill={palette.accent} {...words}>
          Shim
        </Text>
        <Path d="M20 16H4m6-6-6 6 6 6" fill="none" stroke={palette.text} strokeWidth={2} />
        <Text x={26} y={21} fill={palette.text} {...words}>
          Nose
        </Text>
      </Svg>
    </View>
  );
}
