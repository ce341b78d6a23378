import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { palette } from '@/constants/tokens';

/** The steering wheel as the driver sees it, at its true angle; positive is to the right. */
export function SteeringWheelPicture({ deg }: { deg: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg viewBox="-36 -36 72 72" width={72} height={72}>
        <Path d="M0 -36 V36" stroke={palette.muted} strokeDasharray="3 3" />
        <G transform={`rotate(${deg.toFixed(1)})`} stroke={palette.muted} strokeWidth={6} fill="none">
          <Circle r={27} />
          <Path d="M-27 0 H27 M0 0 V27" />
          <Circle r={6} fill={palette.muted} />
          <Path d="M0 -31 V-23" stroke={palette.accent} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}
