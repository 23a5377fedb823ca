export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  small: 8,
  control: 12,
  card: 14,
  sheet: 20,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  tile: 44,
  button: 52,
  tabBar: 55,
} as const;

export const opacity = {pressed: 0.65, disabled: 0.45} as const;
