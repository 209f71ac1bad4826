import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { fontFamilies, getFontFamily, textVariants, type TextVariant } from '@/shared/theme/typography';
import { useInputColors } from '@/shared/theme/useInputColors';

type Props = Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> & {
  /** Shown as the placeholder, and read by screen readers. */
  label: string;
  value: string;
  variant?: TextVariant;
};

/** A change of text, length or font from outside ends a Japanese composition, so none happens while it has focus. */
export function FormInput({ label, variant = 'body', style, ...inputProps }: Props) {
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const { language } = useFormatter();
  const [focusedFontFamily, setFocusedFontFamily] = useState<string | null>(null);
  const { fontSize, weight } = textVariants[variant];
  const fontFamily =
    focusedFontFamily ?? (language === 'ja' ? fontFamilies.japanese[weight] : getFontFamily(inputProps.value, weight));

  return (
    <TextInput
      {...inputProps}
      {...inputColors}
      aria-label={label}
      placeholder={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setFocusedFontFamily(fontFamily)}
      onBlur={() => setFocusedFontFamily(null)}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingVertical: 14, includeFontPadding: false, outlineWidth: 0, outlineStyle: 'solid' },
});
