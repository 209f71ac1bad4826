import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** A card of rows, with a hairline between its direct children. */
export function RowGroup({ title, footnote, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="detail" weight="semibold" color="mutedText" role="heading" style={styles.outerText}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.paper, borderColor: colors.line }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.divider, { backgroundColor: colors.line }]} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="mutedText" style={styles.outerText}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { borderRadius: radius.group, borderWidth: 1, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg },
  outerText: { paddingHorizontal: spacing.xs },
});
