const path = require('node:path');
const { MOTION, PALETTES, RADII, SHEET_SLIDE_DISTANCE, SIZES } = require('./src/constants/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));
const inPixels = (object) => mapValues(object, (value) => `${value}px`);

// In pixels, since a rem is 14 on a phone and 16 in a browser.
const steps = Array.from({ length: 193 }, (_, half) => [half / 2, (half / 2) * SIZES.unit]);

// Each of these sets CSS variables on every element, used or not, which slows style recalculation.
const DISABLED_CORE_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

module.exports = {
  content: ['src', 'dev/standIns'].map((folder) => path.join(__dirname, folder, '**/*.tsx')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_CORE_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.night, (_, name) => `var(--${name})`),
    },
    spacing: inPixels({ ...Object.fromEntries(steps), ...SIZES, px: 1 }),
    borderRadius: inPixels({ ...RADII, none: 0, full: 999 }),
    extend: {
      transitionDuration: { press: `${MOTION.press}ms` },
      keyframes: { 'slide-up': { from: { transform: `translateY(${SHEET_SLIDE_DISTANCE}px)` } } },
      animation: {
        'slide-up': `slide-up ${MOTION.sheet}ms ease-out`,
        pulse: `pulse ${MOTION.pulse}ms infinite`,
      },
    },
  },
  plugins: [({ addUtilities }) => addUtilities({ '.dip': { transform: 'scale(0.98)' } })],
};
