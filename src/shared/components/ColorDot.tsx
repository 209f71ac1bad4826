import Svg, { Circle } from 'react-native-svg';

import { getEventColors } from '../theme/eventColors';
import { useTheme } from '../theme/ThemeProvider';

/** A calendar's colour, as its events show it. */
export function ColorDot({ calendarColor, size = 12 }: { calendarColor: string; size?: number }) {
  const { scheme } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 2 2" aria-hidden>
      <Circle cx={1} cy={1} r={1} fill={getEventColors(calendarColor, scheme).stripe} />
    </Svg>
  );
}
