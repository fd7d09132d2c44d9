import type { TextStyle } from 'react-native';

export type ToneName =
  'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

interface Tone {
  /** For bars and solid fills. */
  accent: string;
  /** Readable on every background and on `tint`. */
  text: string;
  tint: string;
  border: string;
}

export interface AppTheme {
  isDark: boolean;
  colors: typeof LIGHT_COLORS;
  tones: Record<ToneName, Tone>;
}

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 48,
};
export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, full: 999 };
export const SIZE = {
  inlineButton: 32,
  chip: 36,
  touchTarget: 44,
  input: 48,
  button: 52,
  floatingButton: 56,
};
export const OPACITY = { pressed: 0.6, disabled: 0.45 };
export const SHADOW = {
  card: '0 2px 4px #0000000D',
  raised: '0 4px 12px #00000033',
};

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The size at which text stops growing with the system's font scale: body text at 200%. */
export const MAX_FONT_SIZE = 32;
/** The largest font scale for text in bars and badges, which cannot scroll or wrap. */
export const COMPACT_FONT_SCALE = 1.4;

function defineText(
  fontSize: number,
  lineHeight: number,
  fontFamily: string,
): TextStyle & { fontSize: number } {
  return { fontSize, lineHeight, fontFamily, letterSpacing: 0 };
}

export const TYPOGRAPHY = {
  display: { ...defineText(32, 38, FONTS.bold), letterSpacing: -0.6 },
  headline: { ...defineText(24, 30, FONTS.bold), letterSpacing: -0.3 },
  title: { ...defineText(22, 28, FONTS.bold), letterSpacing: -0.2 },
  subtitle: defineText(18, 24, FONTS.bold),
  header: defineText(17, 22, FONTS.semiBold),
  button: defineText(16, 22, FONTS.bold),
  bodyStrong: defineText(16, 22, FONTS.semiBold),
  bodyMedium: defineText(16, 22, FONTS.medium),
  body: defineText(16, 22, FONTS.regular),
  labelStrong: defineText(14, 20, FONTS.semiBold),
  labelMedium: defineText(14, 20, FONTS.medium),
  label: defineText(14, 20, FONTS.regular),
  detailStrong: defineText(13, 18, FONTS.semiBold),
  detailMedium: defineText(13, 18, FONTS.medium),
  detail: defineText(13, 18, FONTS.regular),
  caption: defineText(12, 16, FONTS.medium),
  overline: {
    ...defineText(12, 16, FONTS.bold),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: defineText(11, 14, FONTS.semiBold),
  badge: {
    ...defineText(10, 14, FONTS.semiBold),
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceVariant: '#F1F5F9',
  /** Dialogs and sheets. */
  surfaceRaised: '#FFFFFF',
  text: '#1D283A',
  textSecondary: '#344256',
  textMuted: '#58667A',
  onPrimary: '#FFFFFF',
  border: '#E1E7EF',
  inputBorder: '#7C8A9E',
  scrim: '#11141D99',
  switchThumb: '#FFFFFF',
  // The camera screen is dark in both themes.
  cameraBackground: '#000000',
  cameraControl: '#00000066',
  onCamera: '#FFFFFF',
};

function defineTone(accent: string, text: string): Tone {
  return { accent, text, tint: `${accent}20`, border: `${accent}50` };
}

export const LIGHT_THEME: AppTheme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    primary: defineTone('#2463EB', '#1D4FD7'),
    success: defineTone('#1B9D4A', '#166534'),
    warning: defineTone('#F59E0B', '#92400E'),
    error: defineTone('#DC2828', '#B91C1C'),
    info: defineTone('#0E7490', '#155E75'),
    neutral: defineTone('#7C8A9E', '#344256'),
  },
};

export const DARK_THEME: AppTheme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#11141D',
    surface: '#171C26',
    surfaceVariant: '#2A2F3C',
    surfaceRaised: '#1F2531',
    text: '#E7EBEF',
    textSecondary: '#CBD5E1',
    textMuted: '#95A1B2',
    onPrimary: '#11141D',
    border: '#2F3541',
    inputBorder: '#748196',
    scrim: '#000000B3',
  },
  tones: {
    primary: defineTone('#3C83F6', '#61A6FA'),
    success: defineTone('#2EB860', '#2EB860'),
    warning: defineTone('#F6A823', '#F6A823'),
    error: defineTone('#D02F2F', '#F87171'),
    info: defineTone('#42DBF0', '#42DBF0'),
    neutral: defineTone('#95A1B2', '#CBD5E1'),
  },
};

export type ContentColor =
  ToneName | 'text' | 'textSecondary' | 'textMuted' | 'onPrimary' | 'onCamera';

export function getContentColor(
  { colors, tones }: AppTheme,
  name: ContentColor,
): string {
  switch (name) {
    case 'text':
    case 'textSecondary':
    case 'textMuted':
    case 'onPrimary':
    case 'onCamera':
      return colors[name];
    default:
      return tones[name].text;
  }
}
