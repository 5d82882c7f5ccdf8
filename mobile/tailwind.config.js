const { fonts } = require('./src/theme/fonts')
const { palette, tones } = require('./src/theme/palette')

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...palette, ...tones, transparent: 'transparent' },
    fontFamily: fonts,
  },
}
