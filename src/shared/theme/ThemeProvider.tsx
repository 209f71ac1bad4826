import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getTheme, palettes, type ColorScheme, type Theme } from './theme';

const ThemeContext = createContext<Theme>(getTheme('light', palettes.light.text));

const useScheme = (): ColorScheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export function ThemeProvider({ accentColor, children }: { accentColor: string; children: ReactNode }) {
  const scheme = useScheme();
  return <ThemeContext value={getTheme(scheme, accentColor)}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Returns the colours that do not depend on the refill. Unlike `useTheme`, it does not re-render on a page turn. */
export const usePalette = () => palettes[useScheme()];
