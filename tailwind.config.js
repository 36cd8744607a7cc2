const path = require('node:path');
const { MOTION, PALETTES, RADII, SIZES } = require('./src/constants/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));
const inPixels = (object) => mapValues(object, (value) => `${value}px`);

// In pixels, since a rem is 14 on a phone and 16 in a browser.
const steps = Array.from({ length: 193 }, (_, half) => [half / 2, (half / 2) * SIZES.unit]);

module.exports = {
  content: ['src', 'dev/standIns'].map((folder) => path.join(__dirname, folder, '**/*.tsx')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.night, (_, name) => `var(--${name})`),
    },
    spacing: inPixels({ ...Object.fromEntries(steps), ...SIZES, px: 1 }),
    borderRadius: inPixels({ ...RADII, none: 0, full: 999 }),
    extend: { transitionDuration: { press: `${MOTION.press}ms` } },
  },
  plugins: [({ addUtilities }) => addUtilities({ '.dip': { transform: 'scale(0.98)' } })],
};
