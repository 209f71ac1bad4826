import Feather from '@expo/vector-icons/Feather';

import type { ColorToken } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'mutedText' }: Props) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
