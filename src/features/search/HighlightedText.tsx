import { Text, type StyleProp, type TextStyle } from 'react-native';

import { splitAtMatches } from '@/domain/search/highlights';
import type { ColorToken } from '@/shared/theme/theme';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { getFontFamily, textVariants, type TextVariant } from '@/shared/theme/typography';

const MAX_FONT_SCALE = 2;

type Props = { text: string; words: string[]; variant: TextVariant; color: ColorToken; style?: StyleProp<TextStyle> };

/** Up to two lines of `text`, with the normalized `words` marked. */
export function HighlightedText({ text, words, variant, color, style }: Props) {
  const { colors } = useTheme();
  const { weight, ...sizeStyle } = textVariants[variant];
  const matchStyle = {
    fontFamily: getFontFamily(text, 'semibold'),
    color: colors.accent,
    backgroundColor: colors.accentTint,
  };
  return (
    <Text
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        sizeStyle,
        { fontFamily: getFontFamily(text, weight), color: colors[color], includeFontPadding: false },
        style,
      ]}
    >
      {splitAtMatches(text, words).map((part, index) =>
        part.isMatch ? (
          <Text key={index} style={matchStyle}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
