import type { TextStyle, ViewStyle } from 'react-native';

export const palette = {
  page: '#FAF7F2',
  card: '#FFFFFF',
  ink: '#1C1917',
  muted: '#6B635D',
  line: '#E7E0D5',
  outline: '#9A8F82',
  accent: '#92400E',
  wash: '#FDF4E7',
  bar: '#1A202C',
  barIdle: '#B4BCC9',
  barActive: '#F59E0B',
  badge: '#DC2626',
  scrim: 'rgba(28, 25, 23, 0.45)',
} as const;

/** Each tone is a dark colour for words and icons, on its own tint. */
export const tones = {
  neutral: { ink: '#57504A', tint: '#EFEAE2' },
  accent: { ink: palette.accent, tint: palette.wash },
  red: { ink: '#991B1B', tint: '#FEE2E2' },
  amber: { ink: '#854D0E', tint: '#FEF3C7' },
  green: { ink: '#166534', tint: '#DCFCE7' },
  blue: { ink: '#075985', tint: '#E0F2FE' },
  dark: { ink: palette.card, tint: palette.bar },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, gap: 12, md: 16, inset: 20, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { tag: 8, control: 14, card: 24, round: 999 } as const;

export const sizes = {
  /** The smallest thing a gloved finger can hit. */
  target: 48,
  node: 36,
  sheet: 600,
  column: 720,
  /** From this window width, a list and its detail stand side by side. */
  wide: 768,
} as const;

/** The largest font scale that fits the standard layouts. Above it, panes and rows rearrange. */
export const MAX_STANDARD_FONT_SCALE = 1.35;

const base: TextStyle = { color: palette.ink, fontVariant: ['tabular-nums'] };

export const textStyles = {
  figure: { ...base, fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  title: { ...base, fontSize: 28, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  heading: { ...base, fontSize: 20, lineHeight: 26, fontWeight: '700' },
  lead: { ...base, fontSize: 17, lineHeight: 25 },
  body: { ...base, fontSize: 15, lineHeight: 21 },
  strong: { ...base, fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { ...base, fontSize: 13, lineHeight: 18, color: palette.muted },
  label: { ...base, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { ...base, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caps: {
    ...base,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    color: palette.muted,
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/**
 * For a child of a wrapping row: it grows from `width`, and the row wraps when that does not fit.
 * It has no `flexShrink`, because Yoga then gives a row's only flexible child a basis of 0.
 */
export function createWrappingCellStyle(width: number): ViewStyle {
  return { flexGrow: 1, maxWidth: '100%', width };
}

export const surfaces = {
  card: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: '0 1px 3px rgba(28, 25, 23, 0.04)',
    overflow: 'hidden',
  },
  control: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radii.control,
    borderWidth: 1,
    minHeight: sizes.target,
  },
  well: { backgroundColor: palette.page, borderRadius: radii.control, padding: space.md },
  floating: { boxShadow: '0 8px 20px rgba(28, 25, 23, 0.18)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
} satisfies Record<string, ViewStyle>;
