export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { badge: 8, tile: 14, button: 16, card: 24, pill: 999 };

export const size = {
  touchTarget: 44,
  control: 52,
  smallIcon: 16,
  icon: 20,
  largeIcon: 28,
  /** Screens narrower than this use the compact layout. */
  compactWidth: 360,
};
