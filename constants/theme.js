// Design tokens: colors, spacing, radii, shadows, type and sizes.

export const COLORS = {
  rail: '#0F1B2D',
  primary: '#2D3A4B',
  accent: '#2563EB',
  selected: '#EEF4FF',

  heading: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
  // Reaches a contrast of 4.5 only on `surface` and `background`.
  muted: '#64748B',
  onDark: '#FFFFFF',
  onDarkMuted: '#CBD5E1',
  onDarkAccent: '#93C5FD',

  surface: '#FFFFFF',
  background: '#F8FAFC',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',

  success: '#15803D',
  danger: '#B91C1C',
  warning: '#92400E',

  onDarkFill: 'rgba(255, 255, 255, 0.12)',
  overlay: 'rgba(15, 27, 45, 0.45)',
  blueprintGrid: 'rgba(37, 99, 235, 0.045)',
  blueprintLine: 'rgba(37, 99, 235, 0.1)',
  transparent: 'transparent',
};

/** Fill and text colors of status chips. */
export const TONES = {
  grey: { fill: '#F1F5F9', text: '#475569' },
  blue: { fill: '#DBEAFE', text: '#1D4ED8' },
  amber: { fill: '#FEF9C3', text: '#92400E' },
  green: { fill: '#DCFCE7', text: '#166534' },
  red: { fill: '#FEE2E2', text: '#B91C1C' },
};

export const BANNER_TONES = {
  info: { fill: '#EEF4FF', border: '#BFDBFE', text: '#1E40AF' },
  success: { fill: '#F0FDF4', border: '#BBF7D0', text: '#166534' },
  warning: { fill: '#FFFBEB', border: '#FCD34D', text: '#92400E' },
  danger: { fill: '#FEF2F2', border: '#FECACA', text: '#B91C1C' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 6, dialog: 8, card: 12 };

export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  dialog: '0 10px 30px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 20px rgba(15, 27, 45, 0.24)',
};

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semibold, fontSize: 26, lineHeight: 32, color: COLORS.heading },
  title: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, color: COLORS.heading },
  header: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, color: COLORS.heading },
  strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21, color: COLORS.heading },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21, color: COLORS.body },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, color: COLORS.secondary },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, color: COLORS.secondary },
  input: { fontFamily: FONTS.regular, fontSize: 16, color: COLORS.heading },
};

/** iOS scales text up to 3.6 times, at which a header and a footer alone fill a phone. */
export const MAX_FONT_SCALE = 2;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  header: 56,
  rail: 200,
  listPane: 380,
  dialog: 520,
  content: 720,
};

/** Minimum window sizes. `tabletWidth` is that of an iPad mini in portrait. */
export const BREAKPOINTS = { tabletWidth: 744, tabletHeight: 500, railWidth: 1024 };
