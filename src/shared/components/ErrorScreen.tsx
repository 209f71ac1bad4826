import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../state/AppContext';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Screen } from './Screen';
import { useAnnouncement } from './useAnnouncement';

type Props = { isRepeatedError: boolean; onReset(): void };

/** The stores outlive the failed tree, so each action first changes the state that may have caused the error. */
export function ErrorScreen({ isRepeatedError, onReset }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { device, events, planner, toast } = useStores();
  const title = t('recovery.title');
  useAnnouncement(title);

  function returnToToday() {
    const { today } = device.getState();
    const { view, anchorDate, showView, showDate } = planner.getState();
    const hasTodaysMonthFailed = view === 'month' && anchorDate === today;
    showView(hasTodaysMonthFailed ? 'day' : 'month');
    showDate(today);
    onReset();
  }

  // Keeps Settings reachable when an event fails in every view. The next calendar refresh loads the events again.
  function openWithoutEvents() {
    void events.getState().reloadEvents([]);
    toast.getState().showToast({ message: t('recovery.eventsSuspended') });
    onReset();
  }

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Illustration name="read-error" width={240} />
        <AppText variant="title" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="mutedText" style={styles.text}>
          {t('recovery.message')}
        </AppText>
      </ScrollView>
      <View style={[styles.buttons, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Button testID="recover-button" label={t('recovery.returnToToday')} onPress={returnToToday} />
        {isRepeatedError && (
          <Button variant="secondary" label={t('recovery.openWithoutEvents')} onPress={openWithoutEvents} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  text: { textAlign: 'center' },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
});
