import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../i18n/LocaleProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** Below this window width, in units of the font scale, the value goes under the label. */
const MIN_INLINE_VALUE_WIDTH = 360;

type Props = Omit<RowProps, 'trailing'> & { onPress(): void; value?: string; valueMark?: ReactNode };

/** A row that opens a screen or a sheet, and shows the current value. */
export function LinkRow({ value, valueMark, ...rowProps }: Props) {
  const { formatList } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width / fontScale >= MIN_INLINE_VALUE_WIDTH;
  return (
    <Row
      {...rowProps}
      caption={isValueInline ? rowProps.caption : formatList([value, rowProps.caption]) || undefined}
      aria-label={formatList([rowProps.label, value, rowProps.caption])}
      trailing={
        <View style={styles.trailing}>
          {valueMark}
          {isValueInline && value !== undefined && (
            <AppText color="mutedText" style={styles.value}>
              {value}
            </AppText>
          )}
          {!rowProps.disabled && <Icon name="chevron-right" size={18} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1, textAlign: 'right' },
});
