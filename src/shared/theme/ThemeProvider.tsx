import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getTheme, palettes, type ColorScheme, type Theme } from './theme';

// With one context, React would visit the consumers in all three pages whenever a turn changes the app's accent.
const AppThemeContext = createContext<Theme>(getTheme('light', palettes.light.text));
const PageThemeContext = createContext<Theme | null>(null);

const useScheme = (): ColorScheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

type Props = { accentColor: string; children: ReactNode };

export function ThemeProvider({ accentColor, children }: Props) {
  return <AppThemeContext value={getTheme(useScheme(), accentColor)}>{children}</AppThemeContext>;
}

/** Gives one planner page the accent of its own refill. */
export function PageThemeProvider({ accentColor, children }: Props) {
  return <PageThemeContext value={getTheme(useScheme(), accentColor)}>{children}</PageThemeContext>;
}

export function useTheme(): Theme {
  return use(PageThemeContext) ?? use(AppThemeContext);
}

/** Returns the colours that do not depend on the refill. Unlike `useTheme`, it does not re-render on a page turn. */
export const usePalette = () => palettes[useScheme()];
