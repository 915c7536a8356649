const NAVY = '#010062';
const LIME = '#C7FF70';

export const LIGHT_COLORS = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  cardOutline: '#EEEEF4',
  chip: '#EFEFF5',
  divider: '#ECECF2',
  inputBorder: '#8A8AA3',
  shadow: 'rgba(1, 0, 98, 0.07)',
  scrim: '#000014',
  toast: '#2E2E52',
  errorToast: '#8F1616',

  text: '#373737',
  textMuted: '#65657E',
  link: NAVY,
  positive: '#2E7A0A',
  negative: '#BC2424',
  warning: '#A84700',
  selection: '#0BB7E3',
  menuIcon: '#5CA41B',

  brand: NAVY,
  brandHighlight: '#1F2865',
  onBrand: '#FFFFFF',
  onBrandMuted: '#C9C9EA',
  /** Lime and green text belong on `brand` only. */
  accent: LIME,
  accentMuted: '#8CC63F',
  onAccent: NAVY,

  // Tints, for icon tiles and chart series.
  blue: '#177AD5',
  orange: '#DC5F00',
  violet: '#6665DD',
  green: '#3F8F12',
  teal: '#12919F',
  pink: '#C93C8A',
  gold: '#A87C00',
  red: '#BC2424',
  grey: '#85859B',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#07071F',
  surface: '#15153A',
  cardOutline: '#15153A',
  chip: '#262653',
  divider: '#262653',
  inputBorder: '#6F6F9E',
  shadow: 'transparent',
  toast: '#3E3E75',

  text: '#F2F2FA',
  textMuted: '#A9A9C9',
  link: LIME,
  positive: '#9ADB4F',
  negative: '#FF8F8F',
  warning: '#FFAB66',
  menuIcon: '#8CC63F',

  brand: '#1B1B8A',
  brandHighlight: '#343E87',

  blue: '#55A9F5',
  orange: '#F27B1F',
  violet: '#9493FF',
  green: '#8CC63F',
  teal: '#79D2DE',
  pink: '#F27DBC',
  gold: '#E8C14A',
  red: '#FF8F8F',
  grey: '#9C9CB8',
};

/** In the order that chart series take them. */
export const SERIES_TINTS = [
  'blue',
  'orange',
  'violet',
  'green',
  'teal',
  'pink',
  'gold',
] as const;

export type Tint = (typeof SERIES_TINTS)[number] | 'red' | 'grey';

/** Returns the translucent background for a `#RRGGBB` tint. */
export const toTintBackground = (color: string): string => `${color}2B`;
