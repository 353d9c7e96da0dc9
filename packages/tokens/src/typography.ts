const display = 'Space Grotesk';
const sans = 'Geist';
const mono = 'Geist Mono';

export const typeScale = {
  title: {
    fontFamily: display,
    fontWeight: '600',
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: display,
    fontWeight: '600',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  subheading: { fontFamily: display, fontWeight: '600', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: sans, fontWeight: '400', fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: sans, fontWeight: '600', fontSize: 15, lineHeight: 20 },
  // Safari zooms the page when a focused input is under 16 px.
  input: { fontFamily: sans, fontWeight: '400', fontSize: 16 },
  small: { fontFamily: sans, fontWeight: '400', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: sans, fontWeight: '500', fontSize: 13, lineHeight: 16 },
  mono: { fontFamily: mono, fontWeight: '500', fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: mono,
    fontWeight: '500',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typeScale;
