export type Tone = 'neutral' | 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'cyan';

const lightColors = {
  background: '#F5F6F8',
  card: '#FFFFFF',
  fill: '#EEF0F4',
  separator: '#E7EAEF',
  inputBorder: '#858E9E',
  text: '#111827',
  mutedText: '#596273',
  primary: '#1D61E7',
  /** Darkens the primary colour behind a label. */
  primaryInset: '#174DB9',
  danger: '#B91C1C',
  /** Text and icons on `primary` and `danger`. */
  onAccent: '#FFFFFF',
  favorite: '#C77700',
  scrim: 'rgba(9, 9, 11, 0.5)',
  cardShadow: '0 10px 18px -12px rgba(17, 24, 39, 0.16)',
  primaryShadow: '0 12px 20px -10px rgba(29, 97, 231, 0.55)',
  tones: {
    neutral: { text: '#596273', tint: '#EEF0F4' },
    blue: { text: '#1A57D6', tint: '#E6EEFD' },
    green: { text: '#146C36', tint: '#E3F5E9' },
    amber: { text: '#9A4A06', tint: '#FCF0DC' },
    red: { text: '#B91C1C', tint: '#FCE8E8' },
    violet: { text: '#6D28D9', tint: '#EFE9FD' },
    cyan: { text: '#0B6A83', tint: '#DFF4F9' },
  } satisfies Record<Tone, { text: string; tint: string }>,
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#09090B',
  card: '#18181B',
  fill: '#27272A',
  separator: '#27272A',
  inputBorder: '#71717A',
  text: '#FAFAFA',
  mutedText: '#A1A1AA',
  primary: '#2563EB',
  primaryInset: '#1C4BB5',
  danger: '#C62828',
  onAccent: '#FFFFFF',
  favorite: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.7)',
  cardShadow: '0 0 0 rgba(0, 0, 0, 0)',
  primaryShadow: '0 0 0 rgba(0, 0, 0, 0)',
  tones: {
    neutral: { text: '#A1A1AA', tint: '#27272A' },
    blue: { text: '#7FB0FF', tint: '#1B2A47' },
    green: { text: '#4ADE80', tint: '#15301F' },
    amber: { text: '#FBBF24', tint: '#362A10' },
    red: { text: '#FC8C8C', tint: '#3B1A1C' },
    violet: { text: '#C4B5FD', tint: '#2B2247' },
    cyan: { text: '#5FD8EE', tint: '#12303A' },
  },
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** Scanners need dark modules on a light background in both schemes. */
export const qrCodeColors = { module: lightColors.text, background: lightColors.card };
