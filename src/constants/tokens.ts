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
} as const;

export const space = { page: 18, gap: 12, tight: 6 } as const;

export const corner = { small: 4, medium: 6, large: 8 } as const;

export const size = { button: 52, target: 48 } as const;

export const font = {
  title: 'BebasNeue_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
} as const;
