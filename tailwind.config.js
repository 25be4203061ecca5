// Spacing is in pixels, not rem, so that larger text leaves the layout as it is on a phone.
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 9, 11, 12, 14];

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  darkMode: 'class',

  // Layout only. The rest add rules for `*`, which slow the styling of every day and bar.
  corePlugins: [
    'alignItems',
    'alignSelf',
    'borderRadius',
    'borderWidth',
    'flex',
    'flexDirection',
    'flexGrow',
    'flexShrink',
    'flexWrap',
    'gap',
    'height',
    'inset',
    'justifyContent',
    'margin',
    'maxWidth',
    'minHeight',
    'minWidth',
    'opacity',
    'overflow',
    'padding',
    'position',
    'textAlign',
    'visibility',
    'width'
  ],

  theme: {
    spacing: Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
    extend: { borderRadius: { group: '14px' }, maxWidth: { column: '560px' } }
  }
};
