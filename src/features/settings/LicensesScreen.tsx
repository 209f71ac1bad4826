import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { Illustration } from '@/shared/components/Illustration';
import { LinkRow } from '@/shared/components/LinkRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { spacing } from '@/shared/theme/tokens';

import { CREDITS, type Credit } from './credits';
import { SettingsLayout } from './SettingsLayout';

const CATEGORIES = [
  { id: 'fonts', icon: 'type', hue: 'pink' },
  { id: 'icons', icon: 'feather', hue: 'green' },
  { id: 'almanac', icon: 'moon', hue: 'purple' },
] as const;

function LicenseSheet({ credit, onClose }: { credit: Credit; onClose(): void }) {
  return (
    <Sheet title={credit.name} onClose={onClose}>
      <View style={styles.licenseText}>
        <AppText variant="detail" weight="semibold" accessibilityLanguage="en">
          {credit.copyright}
        </AppText>
        {credit.license.paragraphs.map((paragraph) => (
          <AppText key={paragraph} variant="detail" accessibilityLanguage="en">
            {paragraph}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
}

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <SettingsLayout title={t('settings.licenses.title')}>
      <View style={styles.introduction}>
        <Illustration name="no-calendar-selected" width={104} />
        <AppText variant="detail" color="mutedText" style={styles.introductionText}>
          {t('settings.licenses.introduction')}
        </AppText>
      </View>
      {CATEGORIES.map(({ id, icon, hue }) => (
        <RowGroup
          key={id}
          title={t(`settings.licenses.categories.${id}`)}
          footnote={id === 'almanac' ? t('settings.licenses.almanacNote') : undefined}
        >
          {CREDITS[id].map((credit) => (
            <LinkRow
              key={credit.name}
              label={credit.name}
              caption={credit.license.name}
              leading={<IconTile icon={icon} hue={hue} />}
              onPress={() => setOpenCredit(credit)}
            />
          ))}
        </RowGroup>
      ))}
      {openCredit && <LicenseSheet credit={openCredit} onClose={() => setOpenCredit(null)} />}
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
  licenseText: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
