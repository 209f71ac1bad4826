import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { spacing } from '@/shared/theme/tokens';

import { useGateMetrics } from './gateMetrics';

type Props = { marker: ReactNode; text: string; /** Default: `text`. */ spokenText?: string };

export function GateItem({ marker, text, spokenText = text }: Props) {
  const { isCompact } = useGateMetrics();
  return (
    <View accessible aria-label={spokenText} style={styles.item}>
      {marker}
      <AppText variant={isCompact ? 'detail' : 'body'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
