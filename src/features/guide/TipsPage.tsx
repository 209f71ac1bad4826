import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { Illustration } from '@/shared/components/Illustration';
import { RowGroup } from '@/shared/components/RowGroup';
import { spacing } from '@/shared/theme/tokens';

const TIPS = [
  { id: 'stamps', icon: 'smile', hue: 'pink' },
  { id: 'jump', icon: 'grid', hue: 'blue' },
  { id: 'longPress', icon: 'plus-square', hue: 'green' },
  { id: 'quickEntry', icon: 'zap', hue: 'orange' },
  { id: 'copy', icon: 'copy', hue: 'purple' },
  { id: 'alerts', icon: 'bell', hue: 'red' },
  { id: 'search', icon: 'search', hue: 'blue' },
  { id: 'rokuyo', icon: 'sun', hue: 'orange' },
] as const;

export function TipsPage() {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {t('guide.tipsTitle')}
        </AppText>
        <Illustration name="editor" width={96} />
      </View>
      <RowGroup>
        {TIPS.map(({ id, icon, hue }) => (
          <View key={id} accessible style={styles.tip}>
            <IconTile icon={icon} hue={hue} />
            <View style={styles.texts}>
              <AppText variant="label">{t(`guide.tips.${id}.title`)}</AppText>
              <AppText variant="detail" color="mutedText">
                {t(`guide.tips.${id}.body`)}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  title: { flex: 1, paddingBottom: spacing.sm },
  tip: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
