/** Returns `#RRGGBBAA` for a `#RRGGBB` colour and an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return color + alphaHex.padStart(2, '0').toUpperCase();
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const PRIMARY = '#FF3D00';

export const colors = {
  white: WHITE,
  black: BLACK,
  transparent: applyOpacity(BLACK, 0),

  background: '#0E0E0E',
  panel: '#1A1A1A',
  panelRaised: '#242424',
  panelFrosted: applyOpacity('#FFCDAA', 0.05),
  /** The tint of the tab bar and sheets. */
  panelFloating: '#2E2221',

  textPrimary: WHITE,
  textSecondary: applyOpacity(WHITE, 0.68),
  textMuted: applyOpacity(WHITE, 0.56),

  primary: PRIMARY,
  /** The accent as text, where `primary` would miss a contrast of 4.5:1. */
  primaryLight: '#FF7A4D',
  primaryContainer: '#4D1200',
  /** The fill of a selected or accented control. */
  primaryTint: applyOpacity(PRIMARY, 0.22),

  success: '#00E676',
  warning: '#FFC400',
  error: '#FF1744',
  /** `error` as small text. */
  errorLight: '#FF6B81',
  neutral: '#9C948A',
  trend: '#8B5CF6',

  separator: applyOpacity(WHITE, 0.08),
  outline: applyOpacity(WHITE, 0.12),
  outlineStrong: applyOpacity(WHITE, 0.18),
  scrim: applyOpacity(BLACK, 0.6),
} as const;

export const gradients = {
  screen: { colors: ['#27141F', '#251420', '#211111', '#16100D'], locations: [0, 0.35, 0.5, 1] },
  panelHighlight: { colors: [applyOpacity(WHITE, 0.14), applyOpacity(WHITE, 0)] },
  shareCard: { colors: ['#D93400', '#B02A00'] },
} as const;
