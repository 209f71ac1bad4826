import { ensureContrast, mixColors, setLightness } from './contrast';

export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  canvas: '#FAF6EF',
  paper: '#FFFDF9',
  outsideMonth: '#FAF6EF',
  /** A chip or an input on paper. */
  subtle: '#F7F1E8',
  line: '#EFE7DD',
  /** The track of a switch that is off, and other inactive shapes. */
  inactive: '#D9CFC3',
  text: '#3A2F2C',
  mutedText: '#776A64',
  sunday: '#CB3242',
  saturday: '#2F6BC6',
  danger: '#CB3242',
  onAccent: '#FFFFFF',
  thumb: '#FFFFFF',
  inverse: '#3A2F2C',
  onInverse: '#FFFDF9',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

const darkPalette: typeof lightPalette = {
  canvas: '#17151A',
  paper: '#221F26',
  outsideMonth: '#1C1A20',
  subtle: '#2B2730',
  line: '#35313B',
  inactive: '#57515E',
  text: '#EEE8E4',
  mutedText: '#ABA1A0',
  sunday: '#FF8A93',
  saturday: '#8DB8FF',
  danger: '#FF8A93',
  onAccent: '#17151A',
  thumb: '#FFFFFF',
  inverse: '#EEE8E4',
  onInverse: '#221F26',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light: lightPalette, dark: darkPalette };

export type ThemeColors = typeof lightPalette & {
  /** Readable as text on canvas, paper and `accentTint`, and as a fill behind `onAccent`. */
  accent: string;
  accentTint: string;
  accentOnInverse: string;
};

export type ColorToken = keyof ThemeColors;

export type Theme = { scheme: ColorScheme; colors: ThemeColors };

const LIGHT_TINT_LIGHTNESS = 94;
const DARK_TINT_RATIO = 0.14;
const DARK_ACCENT_CONTRAST = 6.5;

function createTheme(scheme: ColorScheme, accentColor: string): Theme {
  const palette = palettes[scheme];
  const baseAccent = scheme === 'dark' ? ensureContrast(accentColor, palette.paper, DARK_ACCENT_CONTRAST) : accentColor;
  const accentTint =
    scheme === 'dark'
      ? mixColors(palette.paper, baseAccent, DARK_TINT_RATIO)
      : setLightness(baseAccent, LIGHT_TINT_LIGHTNESS);
  // These two surfaces are the closest to the text in lightness.
  const makeReadable = (color: string) => ensureContrast(ensureContrast(color, accentTint), palette.subtle);
  return {
    scheme,
    colors: {
      ...palette,
      accent: makeReadable(baseAccent),
      accentTint,
      accentOnInverse: ensureContrast(accentColor, palette.inverse, DARK_ACCENT_CONTRAST),
      mutedText: makeReadable(palette.mutedText),
      sunday: makeReadable(palette.sunday),
      saturday: makeReadable(palette.saturday),
    },
  };
}

const themes = new Map<string, Theme>();

/** Equal arguments give the same object, so a provider re-renders its consumers only when the theme changes. */
export function getTheme(scheme: ColorScheme, accentColor: string): Theme {
  const key = `${scheme}${accentColor}`;
  const theme = themes.get(key) ?? createTheme(scheme, accentColor);
  themes.set(key, theme);
  return theme;
}
