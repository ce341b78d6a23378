import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import { CAR_VIEW, type Spot } from '@/lib/alignment/car-drawing';
import type { Wheel } from '@/lib/alignment/wheels';
import { LAP_POSES } from '@/lib/poses/lap-poses';

import { CarDiagram } from '../car-diagram';
import { PosePicture } from './pose-picture';

export const SPOT_DESCRIPTIONS: Record<Spot, string> = {
  wheel: 'The bracket upright at the top of the wheel, its three prongs on the metal lip',
  sill: 'The bracket upright with both outer prongs on the sill’s vertical face or seam, not on a slant',
  floor: 'The bracket flat on its prongs beside the tire, its long side pointing away from the tire',
};

interface SpotPicturesProps {
  wheel: Wheel;
  spot: Spot;
  done?: readonly Wheel[];
}

/** Where on the car, and how the bracket sits there. It takes the height that the screen has left. */
export function SpotPictures({ wheel, spot, done }: SpotPicturesProps): ReactElement {
  const [carHeight, setCarHeight] = useState(0);
  return (
    <View style={styles.pictures}>
      <View
        style={styles.side}
        onLayout={({ nativeEvent: { layout } }) =>
          setCarHeight(Math.min(layout.height, (layout.width * CAR_VIEW.height) / CAR_VIEW.width))
        }
      >
        <View style={styles.car}>
          <CarDiagram lit={wheel} spot={spot} done={done} height={carHeight} />
        </View>
      </View>
      <PosePicture draw={LAP_POSES[spot]} label={SPOT_DESCRIPTIONS[spot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { flex: 1, minHeight: 140, flexDirection: 'row', gap: space.tight },
  side: { width: '36%' },
  car: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
