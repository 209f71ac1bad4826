import { Pressable, StyleSheet, View } from 'react-native';

import { useFormatter } from '../i18n/LocaleProvider';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

type Props = { eventId: string; title: string; detail: string; stripeColor: string; onPress(): void };

/** An event in a vertical list. */
export function EventRow({ eventId, title, detail, stripeColor, onPress }: Props) {
  const { colors } = useTheme();
  const { formatEventTitle, formatList } = useFormatter();
  const displayTitle = formatEventTitle(title);
  return (
    <Pressable
      role="button"
      aria-label={formatList([displayTitle, detail])}
      testID={`event-${eventId}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.subtle }]}
    >
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {displayTitle}
        </AppText>
        <AppText variant="detail" color="mutedText" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 10, padding: spacing.xs, borderRadius: radius.chip },
  stripe: { width: 4, marginVertical: spacing.xs, borderRadius: radius.pill },
  texts: { flex: 1 },
});
