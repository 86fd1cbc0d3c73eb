export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, max: 40 } as const;
export const radius = { xs: 8, sm: 12, field: 16, panel: 20, card: 24, drawer: 28, pill: 999 } as const;

/** The smallest thing a thumb is asked to hit. */
export const TOUCH_TARGET = 44;
/** In a wide window a plain screen is a centred column of this width. */
export const COLUMN_WIDTH = 600;
/** The tab bar stands at the side as a rail in a window this wide, and the list stands beside a client. */
export const RAIL = { from: 720, width: 80 } as const;
export const SIDE_LIST = { from: 1100, width: 310 } as const;
/** The choices of Text size. Each multiplies the system's, as far as the most. */
export const TEXT_SIZES = { usual: 1, large: 1.12, larger: 1.25, largest: 1.5 } as const;
export type TextSize = keyof typeof TEXT_SIZES;
export const MAX_TEXT_SCALE = 2;
export const TRANSITION_MS = 260;
export const HANJA_FONT = 'SajuHanja';
export const ICON_FONT = 'ionicons';

export const typeScale = {
  display: { size: 32, line: 40, weight: '800' },
  headline: { size: 24, line: 31, weight: '800' },
  title: { size: 20, line: 27, weight: '700' },
  heading: { size: 17, line: 23, weight: '700' },
  input: { size: 17, line: 23, weight: '600' },
  prose: { size: 17, line: 27, weight: '400' },
  strong: { size: 15, line: 21, weight: '700' },
  body: { size: 15, line: 21, weight: '400' },
  label: { size: 13, line: 18, weight: '700' },
  detail: { size: 13, line: 19, weight: '400' },
  caption: { size: 12, line: 16, weight: '600' },
  micro: { size: 11, line: 14, weight: '600' },
} as const;

export type TypeStyle = keyof typeof typeScale;

type Gradient = readonly [string, string, ...string[]];

const light = {
  page: '#ffffff',
  card: '#ffffff',
  field: '#f1f3f5',
  line: '#e4e4e7',
  text: '#18181b',
  secondary: '#52525b',
  muted: '#63636b',
  /** The brand blue as a surface, and as text. They part ways in the dark. */
  primary: '#0A2FB8',
  accent: '#0A2FB8',
  onPrimary: '#ffffff',
  tint: '#E6EBFF',
  danger: '#b91c1c',
  dangerTint: '#fef2f2',
  caution: '#854d0e',
  cautionTint: '#fef9c3',
  highlight: '#fde68a',
  track: '#8e8e97',
  scrim: 'rgba(9, 9, 11, 0.5)',
  shadow: '0 2px 10px rgba(15, 26, 74, 0.06)',
  soft: ['#EEF2FF', '#E0E7FF'] as Gradient,
  strong: ['#0A2FB8', '#1E40AF', '#3B82F6'] as Gradient,
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#09090b',
  card: '#18181b',
  field: '#1c1c20',
  line: '#2b2b30',
  text: '#fafafa',
  secondary: '#b4b4bc',
  muted: '#a1a1aa',
  primary: '#2446d0',
  accent: '#93C5FD',
  tint: '#151a38',
  danger: '#fca5a5',
  dangerTint: '#2d1414',
  caution: '#fde68a',
  cautionTint: '#2b2210',
  highlight: '#6b4e0a',
  track: '#71717a',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 2px 10px rgba(0, 0, 0, 0.3)',
  soft: ['#101225', '#0d1126'],
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
