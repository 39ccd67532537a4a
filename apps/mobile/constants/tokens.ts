import type { TextStyle } from 'react-native';

export const colors = {
  main: '#334155',
  mainPressed: '#1E293B',
  onMain: '#FFFFFF',
  link: '#2563EB',
  linkTint: '#DBEAFE',
  page: '#F8FAFC',
  card: '#FFFFFF',
  quiet: '#F1F5F9',
  line: '#E2E8F0',
  /** For the edges of boxes and switches, which need 3:1 against the page. */
  control: '#8491A5',
  text: '#0F172A',
  secondary: '#64748B',
  /** Secondary text on a quiet or tinted fill, where `secondary` falls short of 4.5:1. */
  secondaryOnFill: '#475569',
  scrim: 'rgba(15, 23, 42, 0.5)',
  stage: '#000000',
} as const;

export const tones = {
  plain: { text: colors.secondaryOnFill, fill: colors.quiet, line: colors.line },
  good: { text: '#15803D', fill: '#F0FDF4', line: '#BBF7D0' },
  attention: { text: '#B45309', fill: '#FFFBEB', line: '#FDE68A' },
  active: { text: '#1D4ED8', fill: '#EFF6FF', line: '#BFDBFE' },
  bad: { text: '#B91C1C', fill: '#FEF2F2', line: '#FECACA' },
} as const;
export type Tone = keyof typeof tones;

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const corners = { control: 10, card: 12, sheet: 16, round: 999 } as const;

export const sizes = { touch: 44, bar: 56, addButton: 52, column: 640 } as const;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  reading: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
export type TypeStep = keyof typeof typeScale;
