import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../theme/theme';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function IconButton({ icon, label, color = 'accent', iconSize = 22, style, ...pressableProps }: Props) {
  return (
    <SpringPressable {...pressableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={pressableProps.disabled ? 'inactive' : color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
