import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

export type RowProps = Omit<PressableProps, 'children' | 'style' | 'onPress'> & {
  label: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row one control. */
  onPress?(): void;
};

export function Row({ label, caption, leading, trailing, onPress, role = 'button', ...pressableProps }: RowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        <AppText color={pressableProps.disabled ? 'mutedText' : 'text'}>{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={pressableProps.testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.subtle }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  leading: { minWidth: 24, alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
