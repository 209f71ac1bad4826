import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { StampId } from '@/domain/stamps';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { StampImage } from '@/shared/components/StampImage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing, springs } from '@/shared/theme/tokens';

const STAMP_SIZE = 52;
const CHECKED_SCALE = 1.1;
const CHECKED_ROTATION = '-7deg';

type Props = { stampId: StampId; isChecked: boolean; onPress(): void };

export function StampTile({ stampId, isChecked, onPress }: Props) {
  const { colors } = useTheme();
  const name = useFormatter().formatStamp(stampId);
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withSpring(isChecked ? CHECKED_SCALE : 1, springs.press) },
      { rotate: withSpring(isChecked ? CHECKED_ROTATION : '0deg', springs.press) },
    ],
  }));

  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={name}
      testID={`stamp-${stampId}`}
      onPress={onPress}
      style={[
        styles.tile,
        isChecked
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.paper, borderColor: colors.line },
      ]}
    >
      <Animated.View style={imageStyle}>
        <StampImage stampId={stampId} size={STAMP_SIZE} />
      </Animated.View>
      <AppText
        variant="caption"
        weight={isChecked ? 'semibold' : 'regular'}
        color={isChecked ? 'accent' : 'text'}
        style={styles.name}
      >
        {name}
      </AppText>
      {isChecked && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Icon name="check" size={13} color="onAccent" />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderWidth: 1.5,
    borderRadius: radius.group,
  },
  name: { textAlign: 'center' },
  badge: { position: 'absolute', top: -5, right: -5, padding: 3.5, borderRadius: radius.pill },
});
