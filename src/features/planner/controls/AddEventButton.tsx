import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useStores } from '@/shared/state/AppContext';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, shadows, spacing } from '@/shared/theme/tokens';

import { usePlannerLayout } from '../plannerLayout';
import { useEventNavigation } from '../useEventNavigation';

export function AddEventButton() {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { startNewEvent } = useEventNavigation();
  const { addButtonSize, footerInset, paperMargin } = usePlannerLayout();
  return (
    <SpringPressable
      aria-label={t('planner.addEvent')}
      testID="add-event-button"
      style={[
        styles.button,
        { width: addButtonSize, height: addButtonSize, bottom: footerInset, right: paperMargin + spacing.sm },
      ]}
      onPress={() => startNewEvent(planner.getState().anchorDate)}
    >
      <ButtonFace />
    </SpringPressable>
  );
}

// Separate from the animated control, which then does not re-render when a page turn changes the accent.
function ButtonFace() {
  const { colors } = useTheme();
  return (
    <View style={[styles.face, { backgroundColor: colors.accent, borderColor: colors.paper }]}>
      <Icon name="plus" size={26} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    boxShadow: shadows.floating,
  },
});
