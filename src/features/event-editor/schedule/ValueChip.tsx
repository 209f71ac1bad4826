import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';

// Below this width a date and a 12-hour time fit beside their label only in the smaller type.
const MIN_REGULAR_WIDTH = 375;

type Props = {
  label: string;
  value: string;
  isOpen: boolean;
  isInvalid: boolean;
  disabled: boolean;
  testID: string;
  onPress(): void;
};

/** Shows a date or a time, and opens or closes its picker. */
export function ValueChip({ label, value, isOpen, isInvalid, ...pressableProps }: Props) {
  const { colors } = useTheme();
  const { formatList } = useFormatter();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  function getTextColor() {
    if (pressableProps.disabled) return 'mutedText';
    if (isOpen) return 'accent';
    return isInvalid ? 'danger' : 'text';
  }

  return (
    <SpringPressable
      {...pressableProps}
      aria-label={formatList([label, value])}
      aria-expanded={isOpen}
      style={[
        styles.chip,
        isNarrow && styles.narrowChip,
        !pressableProps.disabled && { backgroundColor: isOpen ? colors.accentTint : colors.subtle },
      ]}
    >
      <AppText
        variant={isNarrow ? 'detail' : 'label'}
        weight="semibold"
        color={getTextColor()}
        style={isInvalid && styles.invalid}
      >
        {value}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 66,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  narrowChip: { paddingHorizontal: 10 },
  invalid: { textDecorationLine: 'line-through' },
});
