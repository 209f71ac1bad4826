import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { Illustration } from '@/shared/components/Illustration';
import { HERO_DIM } from '@/shared/theme/artColors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius } from '@/shared/theme/tokens';

import { GateItem } from './GateItem';
import { GateLayout } from './GateLayout';
import { useGateMetrics } from './gateMetrics';

const BENEFITS = [
  { id: 'existingEvents', icon: 'calendar' },
  { id: 'sharedEvents', icon: 'edit-3' },
  { id: 'privacy', icon: 'lock' },
] as const;

function Hero() {
  const { scheme } = useTheme();
  const { width, artTop } = useGateMetrics();
  return (
    <>
      <View style={[styles.art, { top: artTop }]}>
        <Illustration name="permission-gate" width={width} />
      </View>
      {scheme === 'dark' && <View style={[styles.dim, HERO_DIM]} />}
    </>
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
  // Extends behind the sheet's rounded corners.
  dim: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.sheet },
});
