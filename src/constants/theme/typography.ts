export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const createTextStyle = (
  weight: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({fontFamily: FONTS[weight], fontSize, lineHeight, letterSpacing});

export const TEXT_STYLES = {
  hero: createTextStyle('extraBold', 72, 80, -3),
  display: createTextStyle('extraBold', 32, 38, -1),
  title: createTextStyle('extraBold', 26, 32, -0.6),
  figure: createTextStyle('bold', 21, 26, -0.3),
  heading: createTextStyle('bold', 18, 24, -0.1),
  lead: createTextStyle('regular', 17, 22),
  button: createTextStyle('bold', 16, 22),
  strong: createTextStyle('semiBold', 15, 20),
  body: createTextStyle('regular', 15, 21),
  label: createTextStyle('semiBold', 13, 18),
  caption: createTextStyle('regular', 13, 18),
  small: createTextStyle('semiBold', 11, 15),
};

/** Headlines are large already; scaling them as far as body text would clip them. */
export const MAX_HEADLINE_SCALE = 1.2;

export type TextVariant = keyof typeof TEXT_STYLES;
