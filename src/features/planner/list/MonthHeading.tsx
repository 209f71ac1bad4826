import { StyleSheet } from 'react-native';

import type { Month } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { spacing } from '@/shared/theme/tokens';

export function MonthHeading({ month }: { month: Month }) {
  const { subtle } = usePalette();
  const { formatYearMonth } = useFormatter();
  return (
    <AppText
      variant="detail"
      weight="bold"
      color="accent"
      role="heading"
      style={[styles.heading, { backgroundColor: subtle }]}
    >
      {formatYearMonth(month)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
