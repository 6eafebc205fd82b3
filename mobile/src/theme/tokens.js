// Every colour and size in the app. LOOK.md says how they are used.

export const colors = {
  page: '#000000',
  card: '#111111',
  raised: '#161616',
  sheet: '#1A1A1A',
  shimmer: '#2A2A2A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  clear: 'transparent',

  text: '#FFFFFF',
  secondary: '#A0AAB5',
  muted: '#8794A6',
  onAccent: '#000000',

  accent: '#FFCC00',
  accentTint: 'rgba(255, 204, 0, 0.1)',
  accentLine: 'rgba(255, 204, 0, 0.3)',
  success: '#2ED573',
  warning: '#FF8F00',
  error: '#F5584C',
  info: '#2196F3',
  captain: '#FFD700',
  viceCaptain: '#90CAF9',

  line: 'rgba(255, 255, 255, 0.07)',
  fieldLine: 'rgba(255, 255, 255, 0.15)',
};

/** A tone is a `colors` name for text and icons, and the tint that goes behind them. */
export const tones = {
  neutral: { ink: 'secondary', tint: 'rgba(255, 255, 255, 0.07)' },
  accent: { ink: 'accent', tint: colors.accentTint },
  success: { ink: 'success', tint: 'rgba(46, 213, 115, 0.15)' },
  warning: { ink: 'warning', tint: 'rgba(255, 143, 0, 0.15)' },
  error: { ink: 'error', tint: 'rgba(244, 67, 54, 0.15)' },
  info: { ink: 'info', tint: 'rgba(33, 150, 243, 0.15)' },
};

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: face(fonts.extraBold, 32, 38),
  headline: face(fonts.extraBold, 24, 30),
  title: face(fonts.bold, 20, 26),
  heading: face(fonts.bold, 18, 24),
  input: face(fonts.medium, 16, 22),
  code: { ...face(fonts.bold, 28, 34), letterSpacing: 10 },
  strong: face(fonts.bold, 15, 20),
  body: face(fonts.regular, 14, 20),
  label: face(fonts.semiBold, 13, 18),
  caption: face(fonts.medium, 12, 16),
  overline: { ...face(fonts.bold, 12, 16), letterSpacing: 1.2, textTransform: 'uppercase' },
};

/** How far the phone's text size may enlarge words that share a narrow line. */
export const TIGHT_TEXT_SCALE = 1.2;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };

export const radii = { badge: 6, field: 12, button: 14, card: 16, form: 20, sheet: 22, pill: 999 };

export const sizes = {
  gutter: 16,
  sheet: 560,
  hairline: 1,
  ring: 2,
  target: 44,
  chip: 36,
  field: 50,
  textArea: 96,
  dateField: 170,
  timeField: 136,
  button: 52,
  row: 56,
  capsule: 72,
  count: 18,
  tile: 38,
  emblem: 84,
  brand: 132,
  qrCode: 192,
  dialog: 340,
  skeleton: 88,
  day: 64,
  /** The narrowest column of the day sheet. */
  court: 96,
  /** One place in a bracket's first round. Three rounds fit a phone 390 wide. */
  bracket: { minWidth: 112, height: 96 },
  /** The columns of a league's table. */
  figure: { narrow: 20, wide: 32 },
  chart: 140,
  thumbnail: 90,
  cover: 180,
  /** A logo's corner radius, as a share of its side. */
  logoCorner: 0.28,
  narrowPhone: 360,
  answerBadge: { minWidth: 118, minHeight: 24 },
  handle: { width: 38, height: 4 },
  dash: { width: 18, height: 3 },
  icon: { xs: 14, sm: 18, md: 22, lg: 28, xl: 40 },
  avatar: { xs: 28, sm: 38, md: 48, lg: 54, xl: 80, xxl: 100 },
};

export const shadows = {
  float: { boxShadow: '0 8px 16px rgba(0, 0, 0, 0.5)' },
  glow: { boxShadow: '0 0 12px rgba(255, 204, 0, 0.4)' },
};

export const opacity = { pressed: 0.65, disabled: 0.45, motif: 0.55, stripe: 0.06 };
