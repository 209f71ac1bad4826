import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'accentTint', text: 'accent' },
  destructive: { background: 'danger', text: 'onAccent' },
  quietDestructive: { background: 'subtle', text: 'danger' },
  plain: { background: null, text: 'mutedText' },
} as const satisfies Record<string, { background: ColorToken | null; text: ColorToken }>;

const DISABLED_VARIANT = { background: 'line', text: 'mutedText' } as const;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** A `block` is the full-width button at the foot of a screen or sheet. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  disabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  variant = 'primary',
  shape = 'block',
  icon,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...pressableProps
}: Props) {
  const { colors } = useTheme();
  const { background, text } = pressableProps.disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <SpringPressable
      {...pressableProps}
      aria-label={label}
      style={[styles.button, styles[shape], background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="label" color={text} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  block: { minHeight: 52, borderRadius: radius.group },
  pill: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});
