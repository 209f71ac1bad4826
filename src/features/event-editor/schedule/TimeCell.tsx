import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

const COLUMN_COUNT = 6;

type Props = { text: string; label: string; isSelected: boolean; testID: string; onPress(): void };

export function TimeCell({ text, label, isSelected, ...pressableProps }: Props) {
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={({ pressed }) => [
        styles.cell,
        pressed && { backgroundColor: colors.accentTint },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <AppText
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    // A basis just below a sixth, so that pixel rounding cannot wrap the last column.
    flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
