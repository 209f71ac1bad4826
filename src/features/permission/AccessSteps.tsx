import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ILLUSTRATIONS } from '@/shared/art/illustrations';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ICON_TILE_SIZE } from '@/shared/components/IconTile';
import { Illustration } from '@/shared/components/Illustration';
import { useServices } from '@/shared/state/AppContext';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { GateItem } from './GateItem';
import { GateLayout } from './GateLayout';
import { useGateMetrics } from './gateMetrics';

const MAX_ART_WIDTH = 270;

function Hero() {
  const insets = useSafeAreaInsets();
  const { heroHeight } = useGateMetrics();
  const maxHeight = heroHeight - insets.top - 2 * spacing.sm;
  const artWidth = Math.min(MAX_ART_WIDTH, maxHeight * ILLUSTRATIONS['access-denied'].aspectRatio);
  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <Illustration name="access-denied" width={artWidth} />
    </View>
  );
}

function StepNumber({ value }: { value: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.stepNumber, { backgroundColor: colors.accentTint }]}>
      <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

/** Explains how to turn calendar access on after a denial. iOS prompts only once; Android can prompt again. */
export function AccessSteps({ onAllowAgain, onSkip }: { onAllowAgain(): void; onSkip(): void }) {
  const { t } = useTranslation();
  const { device, systemSettings } = useServices();
  const steps = [
    t('permission.denied.openSettings'),
    t(`permission.denied.${device.platform}.openPermission`),
    t(`permission.denied.${device.platform}.grant`),
  ];

  return (
    <GateLayout
      hero={<Hero />}
      title={t('permission.denied.title')}
      reason={t('permission.denied.reason')}
      buttons={
        <>
          <Button
            label={t('common.openSettings')}
            onPress={() => void systemSettings.openAppSettings()}
            testID="open-settings-button"
          />
          <View style={styles.secondaryButtons}>
            {device.platform === 'android' && (
              <Button
                variant="plain"
                shape="pill"
                label={t('permission.denied.allowAgain')}
                onPress={onAllowAgain}
                style={styles.secondaryButton}
              />
            )}
            <Button
              variant="plain"
              shape="pill"
              label={t('permission.skip')}
              onPress={onSkip}
              style={styles.secondaryButton}
              testID="skip-button"
            />
          </View>
        </>
      }
    >
      {steps.map((text, index) => (
        <GateItem
          key={text}
          marker={<StepNumber value={index + 1} />}
          text={text}
          spokenText={t('permission.denied.step', { stepNumber: index + 1, text })}
        />
      ))}
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stepNumber: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap' },
  secondaryButton: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
