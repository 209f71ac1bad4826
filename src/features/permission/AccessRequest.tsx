import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { Illustration } from '@/shared/components/Illustration';
import { ART_DIM_OPACITY } from '@/shared/theme/artColors';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { GateItem } from './GateItem';
import { GateLayout } from './GateLayout';
import { useGateMetrics } from './gateMetrics';

const BENEFITS = [
  { id: 'existingEvents', icon: 'calendar' },
  { id: 'sharedEvents', icon: 'edit-3' },
  { id: 'privacy', icon: 'lock' },
] as const;

function Hero() {
  const { scheme, colors } = useTheme();
  const { width, artTop } = useGateMetrics();
  return (
    <View style={[styles.art, { top: artTop }]}>
      <Illustration name="permission-gate" width={width} />
      {scheme === 'dark' && <View style={[styles.dim, { backgroundColor: colors.canvas }]} />}
    </View>
  );
}

/** Explains why the app needs calendar access, before the system asks. */
export function AccessRequest({ onAllow, onSkip }: { onAllow(): void; onSkip(): void }) {
  const { t } = useTranslation();
  return (
    <GateLayout
      hero={<Hero />}
      title={t('permission.title')}
      reason={t('permission.reason')}
      buttons={
        <>
          <Button label={t('common.allow')} onPress={onAllow} testID="allow-button" />
          <Button variant="plain" shape="pill" label={t('permission.skip')} onPress={onSkip} testID="skip-button" />
        </>
      }
    >
      {BENEFITS.map(({ id, icon }) => (
        <GateItem key={id} marker={<IconTile icon={icon} shape="round" />} text={t(`permission.benefits.${id}`)} />
      ))}
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute' },
  dim: { position: 'absolute', inset: 0, opacity: ART_DIM_OPACITY.behindStatusBar },
});
