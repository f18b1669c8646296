export const duration = { fast: 120, normal: 240, pulse: 900 };

export const opacity = { pressed: 0.6, disabled: 0.6, pulse: 0.6 };
