import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, palette } from '@/constants/tokens';

import { PICTURES } from './pictures';

export interface PictureProps {
  name: keyof typeof PICTURES;
  alt: string;
  /** A small square beside text, in place of the full width. */
  thumbnail?: boolean;
}

export function Picture({ name, alt, thumbnail }: PictureProps): ReactElement {
  return (
    <Image
      source={PICTURES[name]}
      accessible
      accessibilityLabel={alt}
      style={[styles.frame, thumbnail ? styles.thumbnail : styles.wide]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: palette.bar, borderRadius: corner.large },
  wide: { width: '100%', aspectRatio: 1.6 },
  thumbnail: { width: 76, height: 76 },
});
