import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '../art/illustrations';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

type Props = { illustration: IllustrationName; message: string; action?: { label: string; onPress(): void } };

export function EmptyState({ illustration, message, action }: Props) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={180} />
      <AppText color="mutedText" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" shape="pill" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl },
  message: { textAlign: 'center' },
});
