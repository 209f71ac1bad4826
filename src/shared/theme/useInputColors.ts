import { Platform } from 'react-native';

import { useTheme } from './ThemeProvider';

/** Returns the colour props of a `TextInput`. */
export function useInputColors() {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.mutedText,
    cursorColor: colors.accent,
    // iOS takes its cursor from this. Android would paint it opaque behind the selected text.
    selectionColor: Platform.OS === 'ios' ? colors.accent : undefined,
    selectionHandleColor: colors.accent,
    keyboardAppearance: scheme,
  };
}
