export const palette = {
  page: '#09090B',
  bar: '#18181B',
  card: '#27272A',
  border: '#3F3F46',
  text: '#FAFAFA',
  muted: '#A1A1AA',
  accent: '#F97316',
  good: '#22C55E',
  caution: '#F59E0B',
  bad: '#EF4444',
  /** Red for small text: `bad` is under 4.5:1 on a card. */
  badText: '#FCA5A5',
  scrim: '#000000B8',
} as const;

export const space = { page: 18, gap: 12, tight: 6 } as const;

export const corner = { small: 4, medium: 6, large: 8 } as const;

export const size = { button: 52, target: 48, widestPage: 640 } as const;

export const motion = { durationMs: 220, rise: 10 } as const;

export const font = {
  title: 'BebasNeue_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
} as const;

/** Text, border and fill for each state; the text keeps 4.5:1 on its fill, on the page or a card. */
export const tones = {
  neutral: { text: palette.text, border: palette.border, fill: palette.bar },
  accent: { text: palette.accent, border: '#7C3A0E', fill: '#21140C' },
  good: { text: palette.good, border: '#14602F', fill: '#0C1C13' },
  caution: { text: palette.caution, border: '#78500B', fill: '#21180B' },
  bad: { text: palette.badText, border: '#7F2727', fill: '#200F11' },
} as const;

export type Tone = keyof typeof tones;
