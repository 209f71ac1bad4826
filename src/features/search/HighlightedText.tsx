import { Text, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

import { splitAtMatches } from '@/domain/search/highlights';
import { MAX_FONT_SCALE } from '@/shared/components/AppText';
import type { ColorToken } from '@/shared/theme/theme';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { getFontFamily, textVariants, type TextVariant } from '@/shared/theme/typography';

/** Multiplied by the font scale, so that large text shows as many words. */
const BASE_LINE_COUNT = 2;

type Props = { text: string; words: string[]; variant: TextVariant; color: ColorToken; style?: StyleProp<TextStyle> };

/** The first lines of `text`, with the normalized `words` marked. */
export function HighlightedText({ text, words, variant, color, style }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { weight, ...sizeStyle } = textVariants[variant];
  const matchStyle = {
    fontFamily: getFontFamily(text, 'semibold'),
    color: colors.accent,
    backgroundColor: colors.accentTint,
  };
  return (
    <Text
      numberOfLines={Math.ceil(BASE_LINE_COUNT * Math.min(fontScale, MAX_FONT_SCALE))}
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
