// The one source of the look: Tailwind's theme, the drawings and the widgets all read it.

const night = {
  canvas: '#080B16',
  wash1: '#162B4E',
  wash2: '#1C1738',
  wash3: '#0B2524',
  card: 'rgba(30, 36, 64, 0.72)',
  raised: '#12172B',
  well: 'rgba(255, 255, 255, 0.07)',
  tint: 'rgba(232, 196, 124, 0.14)',
  line: 'rgba(255, 255, 255, 0.14)',
  rule: 'rgba(232, 196, 124, 0.32)',
  edge: '#858DA6',
  text: '#F5EFE2',
  soft: '#CBCDD8',
  faint: '#A9AFC2',
  accent: '#E8C47C',
  jade: '#84D6B8',
  caution: '#FFB38A',
  danger: '#FF9C94',
  onAccent: '#221703',
  seal: '#B93A28',
  onSeal: '#FFF8EC',
  glyph: '#FFF3D6',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof night;
export type ColourName = keyof Palette;

const paper: Palette = {
  ...night,
  canvas: '#F4ECDA',
  wash1: '#FBF4E2',
  wash2: '#F3E6CF',
  wash3: '#EFE6D0',
  card: 'rgba(255, 252, 244, 0.86)',
  raised: '#FBF6EA',
  well: 'rgba(92, 62, 20, 0.07)',
  tint: 'rgba(163, 41, 27, 0.09)',
  line: 'rgba(92, 62, 20, 0.22)',
  rule: 'rgba(163, 41, 27, 0.38)',
  edge: '#84745E',
  text: '#231C16',
  soft: '#4E4337',
  faint: '#655848',
  accent: '#A3291B',
  jade: '#1C624C',
  caution: '#7F4500',
  danger: '#9C1C3A',
  onAccent: '#FFF8EC',
  seal: '#A3291B',
};

export const PALETTES = { night, paper };
export type ThemeName = keyof typeof PALETTES;

/** Top to bottom, under the `glyph` colour. */
export const GRADIENTS = {
  bronze: ['#8A6630', '#4F3819'],
  sutra: ['#9A5F22', '#633512'],
  player: ['#2B7A70', '#174B48'],
  deity: ['#B0412F', '#72231A'],
  reminder: ['#4764A6', '#293B6E'],
  board: ['#7B4F94', '#4B2E60'],
  dream: ['#6059A8', '#37326E'],
  zodiac: ['#A84D68', '#6B2C44'],
  settings: ['#5B6578', '#363D4D'],
} as const;
export type GradientName = keyof typeof GRADIENTS;

/** The dial is one object, so it is the same in both themes. */
export const DIAL = {
  lacquer: ['#18203A', '#0B0F1E'],
  mirror: ['#FBE9B8', '#B0822F'],
  engraving: night.accent,
  target: night.seal,
  onTarget: night.onSeal,
  avoid: '#4A5168',
  spoon: '#141827',
  spoonHollow: '#2C3350',
} as const;

/** The five elements' colours, the same in both themes. */
export const SWATCHES = {
  green: '#4C9A57',
  teal: '#2A9491',
  red: '#C8452F',
  purple: '#82499E',
  yellow: '#E0B341',
  brown: '#96622B',
  white: '#FAF7F0',
  gold: '#C9A050',
  black: '#16161A',
  blue: '#3568B8',
} as const;

export const TYPE = {
  numeral: { size: 80, line: 84, face: 'numeral' },
  hero: { size: 40, line: 54, face: 'serif' },
  display: { size: 32, line: 42, face: 'serif' },
  title: { size: 26, line: 34, face: 'serif' },
  header: { size: 22, line: 28, face: 'serif' },
  heading: { size: 20, line: 28, face: 'serif' },
  value: { size: 17, line: 26, face: 'serif' },
  body: { size: 17, line: 26, face: 'sans' },
  secondary: { size: 16, line: 24, face: 'sans' },
  label: { size: 14, line: 20, face: 'sans' },
  caption: { size: 13, line: 18, face: 'sans' },
} as const;
export type TypeName = keyof typeof TYPE;

export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 };

export const RADII = { tag: 6, cell: 12, card: 18, sheet: 24 };
export const SIZES = { unit: 4, edge: 16, touch: 44, control: 52, row: 56, dock: 64, content: 560 };

/** Milliseconds, and the dial's spring. */
export const MOTION = {
  press: 90,
  fade: 200,
  sheet: 300,
  pulse: 1400,
  spring: { damping: 22, stiffness: 140, mass: 1 },
};

export const SHEET_SLIDE_DISTANCE = 160;
