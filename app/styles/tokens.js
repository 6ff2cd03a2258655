import { typeface } from './typeface';

export const colors = {
  brand: '#1E3A6E',
  brandDeep: '#152C4F',
  action: '#1A56DB',
  actionTint: '#EBF5FF',
  page: '#F8FAFF',
  surface: '#FFFFFF',
  sunken: '#F1F4F9',
  border: '#E4E8EE',
  inputEdge: '#8391A7',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5B6B82',
  success: '#0F766E',
  successTint: '#D1FAE5',
  pending: '#92400E',
  pendingTint: '#FEF3C7',
  danger: '#DC2626',
  dangerDeep: '#B91C1C',
  dangerTint: '#FEE2E2',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shade: 'rgba(15, 23, 42, 0.82)',
  night: '#0A0F1C',
  // These are for use on navy only.
  onBrand: '#FFFFFF',
  onBrandMuted: '#C9D5EA',
  glass: 'rgba(255, 255, 255, 0.1)',
  faintGlass: 'rgba(255, 255, 255, 0.06)',
  gold: '#D49B3F',
  seen: '#6EE7B7',
};

export const brandGradient = [colors.brand, colors.brandDeep];

/** A colour for text and icons, and the tint that it keeps a contrast of 4.5 on. */
export const tones = {
  info: { color: colors.action, tint: colors.actionTint },
  success: { color: colors.success, tint: colors.successTint },
  pending: { color: colors.pending, tint: colors.pendingTint },
  danger: { color: colors.dangerDeep, tint: colors.dangerTint },
  neutral: { color: colors.secondary, tint: colors.sunken },
};

export const fileTones = {
  image: tones.info,
  pdf: tones.danger,
  document: tones.info,
  sheet: tones.success,
  slides: tones.pending,
  text: { color: colors.secondary, tint: colors.border },
  zip: { color: '#6D28D9', tint: '#EDE9FE' },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 10, control: 14, card: 16, hero: 20, sheet: 24, round: 999 };

export const size = {
  touch: 44,
  control: 50,
  header: 48,
  tabBar: 58,
  tile: 36,
  column: 480,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHuge: 36,
};

export const fonts = {
  regular: typeface('Inter-Regular'),
  semibold: typeface('Inter-SemiBold'),
  bold: typeface('Inter-Bold'),
};

const style = (fontSize, lineHeight, font) => ({ fontSize, lineHeight, fontFamily: fonts[font] });

export const type = {
  emoji: style(36, 46, 'regular'),
  display: style(28, 34, 'bold'),
  hero: style(22, 28, 'bold'),
  header: style(20, 26, 'bold'),
  title: style(18, 24, 'bold'),
  heading: style(16, 22, 'semibold'),
  large: style(16, 22, 'regular'),
  body: style(14, 21, 'regular'),
  label: style(14, 20, 'semibold'),
  small: style(13, 18, 'regular'),
  caption: style(12, 16, 'regular'),
  tag: style(12, 16, 'semibold'),
  overline: { ...style(12, 16, 'semibold'), letterSpacing: 0.6, textTransform: 'uppercase' },
  tab: style(11, 14, 'semibold'),
};

/** How far large text may grow in a bar that stays on screen. */
export const BAR_TEXT_SCALE = 1.3;

export const shadows = {
  card: '0 2px 8px rgba(30, 58, 110, 0.05)',
  raised: '0 6px 18px rgba(21, 44, 79, 0.22)',
};

export const motion = { quick: 180, slow: 900, doubleTap: 400 };
