import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';

import { useGateMetrics } from './gateMetrics';

/** Keeps the title larger than body text at 200%, without filling the sheet. */
const MAX_TITLE_FONT_SCALE = 1.5;

type Props = { hero: ReactNode; title: string; reason: string; buttons: ReactNode; children: ReactNode };

/** A picture above a sheet. The sheet's text scrolls, and its buttons stay on screen at any text size. */
export function GateLayout({ hero, title, reason, buttons, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, isCompact, heroHeight } = useGateMetrics();
  const padding = isCompact ? spacing.lg : spacing.xxl;

  return (
    <View testID="permission-gate" style={[styles.screen, { width, backgroundColor: colors.accentTint }]}>
      <StatusBar style="auto" />
      <View style={{ height: heroHeight }}>{hero}</View>
      <View style={[styles.sheet, { backgroundColor: colors.paper }]}>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={[styles.content, { padding }]}
        >
          <AppText
            variant={isCompact ? 'title' : 'headline'}
            role="heading"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={!isCompact && styles.largeTitle}
          >
            {title}
          </AppText>
          <AppText variant={isCompact ? 'detail' : 'body'} color="mutedText">
            {reason}
          </AppText>
          <View style={isCompact ? styles.compactItems : styles.items}>{children}</View>
        </ScrollView>
        <View style={[styles.buttons, { paddingHorizontal: padding, paddingBottom: insets.bottom + spacing.xs }]}>
          {buttons}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
  sheet: { flex: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, overflow: 'hidden' },
  content: { gap: spacing.sm, paddingBottom: spacing.xs },
  largeTitle: { fontSize: 28, lineHeight: 36 },
  items: { gap: spacing.md, paddingTop: spacing.md },
  compactItems: { gap: spacing.xs, paddingTop: spacing.xs },
  buttons: { gap: spacing.xs, paddingTop: spacing.sm },
});
