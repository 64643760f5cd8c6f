import { PixelRatio, Platform } from 'react-native';

export const colors = {
  header: '#071A3D',
  headerRaised: '#102B5C',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B9C9E5',
  accent: '#FFC928',
  primary: '#1769E0',
  primaryTint: '#EEF5FF',
  onPrimary: '#FFFFFF',
  page: '#F6F8FC',
  card: '#FFFFFF',
  border: '#DDE4EF',
  controlBorder: '#7C8BA3',
  windowBackground: '#DDE4EF',
  scrim: 'rgba(7, 26, 61, 0.55)',
  textTitle: '#0E1C36',
  textBody: '#33415C',
  textMuted: '#586A86',
  danger: '#D92D20',
  mapWater: '#DBEAFE',
  mapOutline: '#C3CEE0',
  transparent: 'transparent',
};

/** Text, background and optional border colours of badges, banners and notes. */
export const tones = {
  neutral: { text: colors.textBody, background: colors.card, border: colors.border },
  primary: { text: colors.primary, background: colors.primaryTint },
  accent: { text: colors.header, background: colors.accent },
  positive: { text: '#166534', background: '#DCFCE7' },
  muted: { text: '#475569', background: '#F1F5F9' },
  danger: { text: '#B42318', background: '#FEE4E2' },
  banner: { text: '#78350F', background: '#FEF3C7', border: '#FCD34D' },
  caution: { text: '#6B4A14', background: '#FFF9E9', border: '#F7DF9A' },
};

/** `marker` colours calendar dots and map pins. */
export const statusTones = {
  UPCOMING: { text: '#1E40AF', background: '#DBEAFE', marker: colors.primary },
  OPEN: { ...tones.positive, marker: '#169B62' },
  CLOSED: { ...tones.muted, marker: colors.controlBorder },
  ANNOUNCED: { text: '#6B21A8', background: '#F3E8FF', marker: '#9333EA' },
};

export const radius = { small: 9, medium: 14, large: 20, pill: 999 };

export const spacing = { xs: 4, sm: 8, md: 14, lg: 22, xl: 28 };

export const sizes = {
  touchTarget: 44,
  button: 48,
  searchField: 52,
  tabBar: 56,
  column: 600,
  dialog: 360,
  iconSmall: 16,
  icon: 22,
  dot: 6,
  mapPin: 34,
  captionLine: 18,
};

/** The most that text grows in a header, footer or toolbar, so that the content between them keeps its room. */
export const BAR_TEXT_SCALE = 1.3;

export const opacities = { pressed: 0.65, disabled: 0.5 };

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(7, 26, 61, 0.06)' },
  floating: { boxShadow: '0 4px 18px rgba(7, 26, 61, 0.18)' },
};

export const surfaces = {
  card: {
    padding: spacing.md,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  /** A part of a card under a rule. */
  dividedRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
};

/** Makes a Text's background follow its corner radius on iOS. A browser needs no clip, which doubles its paint time. */
export const roundedTextClip = Platform.select({ web: {}, default: { overflow: 'hidden' } });

/**
 * For numerous views that overlap nothing. react-native-web positions every view, which gives each a paint layer that
 * the browser visits in every hit test and frame.
 */
export const staticPosition = Platform.select({ web: { position: 'static', zIndex: 'auto' }, default: {} });

const FONT_WEIGHTS = { Regular: '400', SemiBold: '600', Bold: '700' };
// Browsers find a Hangul fallback themselves, and each further family is looked up for every size and weight.
const WEB_FONT_STACK = 'Pretendard, sans-serif';

// Browsers apply the user's text size to rem only; phones scale point sizes themselves.
const createTextStyle = (fontSize, lineHeight, weight, color) =>
  Platform.select({
    web: {
      ...staticPosition,
      color,
      fontFamily: WEB_FONT_STACK,
      fontWeight: FONT_WEIGHTS[weight],
      fontSize: `${fontSize / 16}rem`,
      lineHeight: `${lineHeight / 16}rem`,
      wordBreak: 'keep-all',
      overflowWrap: 'anywhere',
    },
    default: { color, fontFamily: `Pretendard-${weight}`, fontSize, lineHeight },
  });

export const textVariants = {
  screenTitle: createTextStyle(26, 34, 'Bold', colors.textTitle),
  heading: createTextStyle(22, 30, 'Bold', colors.textTitle),
  subheading: createTextStyle(19, 26, 'Bold', colors.textTitle),
  title: createTextStyle(17, 24, 'SemiBold', colors.textTitle),
  amount: createTextStyle(17, 24, 'Bold', colors.header),
  button: createTextStyle(16, 22, 'SemiBold', colors.textTitle),
  input: createTextStyle(16, 22, 'Regular', colors.textTitle),
  body: createTextStyle(15, 22, 'Regular', colors.textBody),
  bodyStrong: createTextStyle(15, 22, 'SemiBold', colors.textTitle),
  detail: createTextStyle(14, 20, 'Regular', colors.textMuted),
  label: createTextStyle(14, 20, 'SemiBold', colors.textBody),
  caption: createTextStyle(13, 18, 'Regular', colors.textMuted),
  captionStrong: createTextStyle(13, 18, 'SemiBold', colors.textBody),
  /** For the "●" of a calendar dot, which is 6 points wide at this size. */
  dot: createTextStyle(8, 18, 'Regular', colors.textMuted),
};

/** Returns the browser's equivalent of `maxFontSizeMultiplier`, which only phones apply. */
export function getScaleLimitStyle(variant, maxScale) {
  if (Platform.OS !== 'web') return null;
  const limitSize = (remSize) => scaleWithText(parseFloat(remSize) * 16, maxScale);
  const { fontSize, lineHeight } = textVariants[variant];
  return { fontSize: limitSize(fontSize), lineHeight: limitSize(lineHeight) };
}

/** Returns a length that grows with the user's text size, up to `maxScale` times `size`. */
export const scaleWithText = (size, maxScale) =>
  Platform.OS === 'web'
    ? `min(${size / 16}rem, ${size * maxScale}px)`
    : size * Math.min(PixelRatio.getFontScale(), maxScale);
