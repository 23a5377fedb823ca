export const lightColors = {
  background: '#f4f7fa',
  surface: '#ffffff',
  border: '#e0e7ee',
  /** Outline of unchecked controls, with a contrast of 3:1 on `surface`. */
  controlBorder: '#7f92a5',
  text: '#10202e',
  secondaryText: '#53667a',
  primary: '#0a6ebd',
  onPrimary: '#ffffff',
  primaryTint: '#e5f2fc',
  primaryMuted: '#b7daf5',
  danger: '#b3261e',
  warning: '#8a4b00',
  success: '#0d6b43',
  header: '#0b3b57',
  onHeader: '#ffffff',
  onHeaderSecondary: '#bcd6e6',
  headerTile: '#ffffff1c',
  headerAccent: '#7fd3ff',
  accentAmber: '#ffb648',
  accentGreen: '#2fc58a',
  star: '#d08400',
  airflow: '#62b6f7',
  illustrationStroke: '#0b3b57',
  backdrop: '#06121c99',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0b141c',
  surface: '#15222e',
  border: '#263747',
  controlBorder: '#64798d',
  text: '#eaf1f7',
  secondaryText: '#9db0c2',
  primary: '#62b6f7',
  onPrimary: '#06243a',
  primaryTint: '#14324a',
  primaryMuted: '#25506f',
  danger: '#ffa39b',
  warning: '#ffc670',
  success: '#72dba8',
  header: '#0e2c40',
  star: '#ffb648',
  illustrationStroke: '#b9d5e8',
  backdrop: '#000000b3',
};

interface ToneColors {
  foreground: string;
  background: string;
}

export const lightTones = {
  neutral: {foreground: '#44566a', background: '#e9eef4'},
  info: {foreground: '#075c9e', background: '#dff0fd'},
  success: {foreground: lightColors.success, background: '#dcf6e8'},
  warning: {foreground: lightColors.warning, background: '#fff1d6'},
  danger: {foreground: lightColors.danger, background: '#fde9e7'},
  indigo: {foreground: '#3f43b5', background: '#e9eafd'},
  purple: {foreground: '#7232b0', background: '#f2e8fc'},
};

export type Tone = keyof typeof lightTones;
export type Tones = Record<Tone, ToneColors>;

export const darkTones: Tones = {
  neutral: {foreground: '#b9c8d8', background: '#243342'},
  info: {foreground: '#8ccbff', background: '#12344f'},
  success: {foreground: darkColors.success, background: '#10372a'},
  warning: {foreground: darkColors.warning, background: '#3a2a0c'},
  danger: {foreground: darkColors.danger, background: '#451d1b'},
  indigo: {foreground: '#b3b6ff', background: '#262a5a'},
  purple: {foreground: '#d6aeff', background: '#35214d'},
};

export const STATUS_TONES = {
  pending_payment: 'warning',
  pending: 'neutral',
  assigned: 'indigo',
  on_the_way: 'info',
  in_progress: 'purple',
  completed: 'success',
  cancelled: 'danger',
} as const satisfies Record<string, Tone>;
