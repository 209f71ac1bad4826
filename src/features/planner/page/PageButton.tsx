import { Touchable, type TouchableProps } from 'react-native-gesture-handler';

import { PRESSED_SCALE } from '@/shared/theme/tokens';

type Props = Omit<TouchableProps, 'onPress'> & { label: string; onPress(): void };

/**
 * A control inside the pager. It is a native gesture, so a swipe that starts on it cancels the press, and its
 * feedback needs no JavaScript.
 */
export function PageButton({ label, ...touchableProps }: Props) {
  return (
    <Touchable
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      activeScale={PRESSED_SCALE}
      activeOpacity={0.7}
      {...touchableProps}
    />
  );
}
