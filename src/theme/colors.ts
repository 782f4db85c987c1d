const lightColors = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceMuted: '#e3e9e6',
  border: '#e3e9e6',
  /** Separates an input from a sheet, and the tab bar from the cards under it. */
  controlBorder: '#d3dbd7',
  outline: '#7d8882',
  text: '#18211d',
  textSecondary: '#56615b',
  primary: '#087a54',
  onPrimary: '#ffffff',
  /** The accent on a background of `text`. */
  inversePrimary: '#5fdcab',
  primaryContainer: '#dcf0e5',
  onPrimaryContainer: '#0a6446',
  /** For large figures only: its contrast is below 4.5. */
  warningFigure: '#b86400',
  warningContainer: '#ffeccc',
  onWarningContainer: '#8a4b00',
  dangerContainer: '#fde6e3',
  onDangerContainer: '#a82520',
  success: '#087a54',
  onSuccess: '#ffffff',
  warning: '#ffb020',
  onWarning: '#241500',
  danger: '#c2302a',
  onDanger: '#ffffff',
  scrim: '#0a0d0b99',
  transparent: '#00000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#14171a',
  surface: '#1f2528',
  surfaceMuted: '#2b3337',
  border: '#2b3337',
  controlBorder: '#414b50',
  outline: '#737d78',
  text: '#eef1f0',
  textSecondary: '#a8b0ad',
  primary: '#3ecf95',
  onPrimary: '#06251a',
  inversePrimary: '#0a6446',
  primaryContainer: '#15352a',
  onPrimaryContainer: '#5fdcab',
  warningFigure: '#ffc65c',
  warningContainer: '#3a2a0c',
  onWarningContainer: '#ffc65c',
  dangerContainer: '#3d1b19',
  onDangerContainer: '#ff9c94',
};

const successColors: Colors = {
  ...lightColors,
  background: lightColors.success,
  surface: '#076646',
  surfaceMuted: '#06553b',
  border: '#06553b',
  outline: '#a7d7c2',
  text: '#ffffff',
  textSecondary: '#e6f5ed',
  primary: '#ffffff',
  onPrimary: '#0a6446',
  primaryContainer: '#06553b',
  onPrimaryContainer: '#ffffff',
  warningFigure: '#ffc65c',
  success: '#06553b',
};

export const PALETTES = {
  light: lightColors,
  dark: darkColors,
  /** The complete Counter and the running tour's card. */
  success: successColors,
  /** The touch lock and the camera screens. */
  black: { ...darkColors, background: '#000000', scrim: '#000000a6' },
} satisfies Record<string, Colors>;

export type ThemeName = keyof typeof PALETTES;

/** Each background with the colour of the text and icons on it. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  inverse: { background: 'text', foreground: 'background' },
  plain: { background: 'transparent', foreground: 'onPrimaryContainer' },
  success: { background: 'success', foreground: 'onSuccess' },
  warning: { background: 'warning', foreground: 'onWarning' },
  danger: { background: 'danger', foreground: 'onDanger' },
  primaryTint: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warningTint: { background: 'warningContainer', foreground: 'onWarningContainer' },
  dangerTint: { background: 'dangerContainer', foreground: 'onDangerContainer' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
