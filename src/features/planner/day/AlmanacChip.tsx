import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Illustration } from '@/shared/components/Illustration';
import { Sheet } from '@/shared/components/Sheet';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { PageButton } from '../page/PageButton';

type Props = { name: string; description: string; isQuiet?: boolean };

/** A rokuyo, solar term or lucky day. A tap explains it. */
export function AlmanacChip({ name, description, isQuiet = false }: Props) {
  const { colors } = useTheme();
  const [isExplained, setExplained] = useState(false);
  return (
    <>
      <PageButton label={name} onPress={() => setExplained(true)} style={styles.target}>
        <View style={[styles.chip, { backgroundColor: isQuiet ? colors.subtle : colors.accentTint }]}>
          <AppText
            variant="caption"
            weight="semibold"
            color={isQuiet ? 'text' : 'accent'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {name}
          </AppText>
        </View>
      </PageButton>
      {isExplained && (
        <Sheet title={name} onClose={() => setExplained(false)}>
          <View style={styles.explanation}>
            <AppText style={styles.description}>{description}</AppText>
            <Illustration name="empty-list" width={96} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { alignItems: 'center', paddingHorizontal: 11, paddingVertical: 5, borderRadius: radius.pill },
  explanation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  description: { flex: 1 },
});
