export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32} as const;
export const RADIUS = {
  input: 10,
  tile: 12,
  button: 15,
  card: 20,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const INPUT_HEIGHT = 50;
/** How far the tab bar's rounded corners reach over the screen above it. */
export const TAB_BAR_OVERLAP = 36;
export const PLUS_BUTTON_SIZE = 70;
