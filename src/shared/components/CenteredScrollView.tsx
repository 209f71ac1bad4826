import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** Centres a short state in the rest of the screen, and scrolls it when large text makes it too tall. */
export function CenteredScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxxl;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
