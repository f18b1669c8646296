import type { TextStyle } from 'react-native';

const SANS = 'Plus Jakarta Sans';
const MONO = 'JetBrains Mono';

export const typography = {
  display: {
    fontFamily: SANS,
    fontSize: 32,
    // At 38, a single line clips its descenders.
    lineHeight: 40,
    fontWeight: '800',
    letterSpacing: -0.8,
  },
  title: { fontFamily: SANS, fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  compactTitle: {
    fontFamily: SANS,
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '800',
    letterSpacing: -0.6,
  },
  heading: { fontFamily: SANS, fontSize: 17, lineHeight: 23, fontWeight: '800' },
  lead: { fontFamily: SANS, fontSize: 17, lineHeight: 25, fontWeight: '400' },
  paragraph: { fontFamily: SANS, fontSize: 15, lineHeight: 24, fontWeight: '400' },
  body: { fontFamily: SANS, fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontFamily: SANS, fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontFamily: SANS, fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionStrong: { fontFamily: SANS, fontSize: 13, lineHeight: 18, fontWeight: '700' },
  badge: { fontFamily: SANS, fontSize: 11, lineHeight: 16, fontWeight: '700' },
  tab: { fontFamily: SANS, fontSize: 11, lineHeight: 16, fontWeight: '500' },
  compactTab: { fontFamily: SANS, fontSize: 10, lineHeight: 16, fontWeight: '500' },
  label: {
    fontFamily: SANS,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: MONO, fontSize: 13, lineHeight: 18, fontWeight: '700' },
  monoLarge: { fontFamily: MONO, fontSize: 17, lineHeight: 23, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
