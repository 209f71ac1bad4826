import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { getFontFamily, textVariants, type FontWeight, type TextVariant } from '../theme/typography';

type Props = Omit<TextProps, 'children'> & {
  /** One string, because its script selects the font. */
  children: string | number;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
};

export const MAX_FONT_SCALE = 2;

export function AppText({ children, variant = 'body', weight, color = 'text', style, ...textProps }: Props) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = textVariants[variant];
  const fontFamily = getFontFamily(String(children), weight ?? defaultWeight);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color], includeFontPadding: false }, style]}
    >
      {children}
    </Text>
  );
}
