import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { corner, font, palette } from '@/constants/tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: corner.medium,
  fonts: configureFonts({ config: { fontFamily: font.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.accent,
    onPrimary: palette.page,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    outline: palette.border,
    error: palette.badText,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.accent,
    background: palette.page,
    card: palette.bar,
    text: palette.text,
    border: palette.border,
    notification: palette.bad,
  },
};
