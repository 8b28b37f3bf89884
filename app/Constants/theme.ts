const FIXED = {
  accent: '#405DF0',
  white: '#FFFFFF',
  /** Text on a solid task colour. */
  ink: '#151616',
  tabBar: '#3B3B3B',
  tabIdle: '#B4B6B6',
  alertFill: '#C5221F',
  glow: 'rgba(64, 93, 240, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

const dark = {
  ...FIXED,
  name: 'dark' as 'dark' | 'light',
  background: '#303334',
  card: '#3F4145',
  line: '#5A5D61',
  text: '#FFFFFF',
  muted: '#B4B6B6',
  accentText: '#9FB0FF',
  danger: '#FF8E80',
  success: '#44CA3D',
  warning: '#FFB454',
  warningCard: '#53412B',
  /** The streak's icon. Not for text. */
  flame: '#FF9A47',
  toast: '#151616',
  /** How much of a task's colour its card takes. */
  tintShare: 0.2,
};

export type Theme = typeof dark;
export type ThemeColour = Exclude<keyof Theme, 'name' | 'tintShare'>;

const light: Theme = {
  ...FIXED,
  name: 'light',
  background: '#FFFFFF',
  card: '#F1F1F0',
  line: '#D5D6D5',
  text: '#303334',
  muted: '#5F6364',
  accentText: '#405DF0',
  danger: '#CF1518',
  success: '#037B00',
  warning: '#8F4B00',
  warningCard: '#FCEBD2',
  flame: '#F2540B',
  toast: '#303334',
  tintShare: 0.15,
};

export const THEMES = { dark, light };

export const FONTS = {
  icons: 'Icons',
  regular: 'SpaceGrotesk-Medium',
  strong: 'SpaceGrotesk-SemiBold',
};

export const TYPE_SIZES = {
  caption: 12,
  small: 14,
  body: 17,
  heading: 19,
  title: 21,
  display: 24,
  figure: 34,
  clock: 72,
};

export const RADIUS = 15;
export const PILL = 999;
export const GUTTER = 12;
export const GAP = 8;
export const TOUCH = 48;
/** The room that the tab bar and its "+" take above the home bar. */
export const TAB_BAR_ROOM = 108;
/** The width of the page in a wide browser window, as in public/index.html. */
export const FRAME_WIDTH = 430;
