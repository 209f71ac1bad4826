import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { BackButton } from '@/shared/components/ScreenHeader';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';
import { getFontFamily, textVariants } from '@/shared/theme/typography';
import { useInputColors } from '@/shared/theme/useInputColors';

type Props = { hasText: boolean; shouldAutoFocus: boolean; onChangeText(text: string): void };

/** The input is uncontrolled and keeps one font, because a change to either would end an IME's composition. */
export function SearchField({ hasText, shouldAutoFocus, onChangeText }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const label = t('search.inputLabel');

  function clearText() {
    inputRef.current?.clear();
    inputRef.current?.focus();
    onChangeText('');
  }

  return (
    <View style={styles.header}>
      <BackButton />
      <View
        style={[
          styles.field,
          { backgroundColor: colors.paper, borderColor: isFocused ? colors.accent : colors.inactive },
        ]}
      >
        <View style={styles.icon}>
          <Icon name="search" size={18} color={isFocused ? 'accent' : 'mutedText'} />
        </View>
        <TextInput
          {...inputColors}
          ref={inputRef}
          testID="search-input"
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoFocus={shouldAutoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text, fontFamily: getFontFamily(label, 'regular') }]}
        />
        {hasText && (
          <IconButton
            icon="x-circle"
            iconSize={19}
            color="mutedText"
            label={t('search.clear')}
            testID="clear-search-button"
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: radius.pill },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 40,
    paddingVertical: 0,
    fontSize: textVariants.body.fontSize,
    includeFontPadding: false,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
