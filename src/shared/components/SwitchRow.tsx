import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useFormatter } from '../i18n/LocaleProvider';
import { useTheme } from '../theme/ThemeProvider';
import { radius, shadows, springs } from '../theme/tokens';
import { Row, type RowProps } from './Row';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

type Props = Omit<RowProps, 'trailing' | 'onPress'> & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch, which makes it an easy target for a fingernail. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  const { formatList } = useFormatter();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.slide) }],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      aria-label={formatList([rowProps.label, rowProps.caption])}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.inactive }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, boxShadow: shadows.control },
});
