import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; action?: { label: string; onPress(): void } | null };

/** A failure that stays on screen, with the action that resolves it. */
export function ErrorBanner({ message, action }: Props) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View testID="error-banner" style={[styles.banner, { backgroundColor: colors.paper, borderColor: colors.danger }]}>
      <View style={styles.content}>
        <Icon name="alert-circle" color="danger" />
        <AppText role="alert" variant="detail" weight="semibold" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" shape="pill" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radius.group, borderWidth: 1 },
  content: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
