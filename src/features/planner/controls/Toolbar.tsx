import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';

import { usePlannerLayout } from '../plannerLayout';
import { TodayButton } from './TodayButton';
import { ViewSwitcher } from './ViewSwitcher';

/** Covers the top edge of the paper. */
export function Toolbar() {
  const { paper } = usePalette();
  const { paperTop, paperMargin, toolbarPadding } = usePlannerLayout();
  return (
    <View
      style={[
        styles.toolbar,
        { top: paperTop, left: paperMargin, right: paperMargin, padding: toolbarPadding, backgroundColor: paper },
      ]}
    >
      <ViewSwitcher />
      <TodayButton />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', flexDirection: 'row', gap: spacing.sm - 2, borderRadius: radius.card },
});
