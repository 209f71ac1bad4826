import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { spacing } from '@/shared/theme/tokens';

import { LongText } from './LongText';

type Props = { icon: IconName; label: string; value: string; valueMark?: ReactNode; caption?: string };

export function FieldRow({ icon, label, value, valueMark, caption }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} />
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" color="mutedText">
          {label}
        </AppText>
        <View style={styles.value}>
          {valueMark}
          <View style={styles.texts}>
            <LongText text={value} />
          </View>
        </View>
        {caption !== undefined && (
          <AppText selectable variant="detail" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  icon: { width: 24, alignItems: 'center', paddingTop: 10 },
  texts: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
