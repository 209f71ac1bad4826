import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useStores } from '@/shared/state/AppContext';

/** The planner shows a saved event, so a toast appears only when its calendar is hidden. */
export function useSavedNotice(): (calendarId: string) => void {
  const { t } = useTranslation();
  const { formatCalendarTitle } = useFormatter();
  const stores = useStores();

  return (calendarId) => {
    const { calendars, visibilityById, setCalendarVisibility } = stores.calendars.getState();
    const { showToast } = stores.toast.getState();
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (!calendar || visibilityById[calendarId]) return AccessibilityInfo.announceForAccessibility(t('editor.saved'));

    async function showCalendar() {
      if (!(await setCalendarVisibility(calendarId, true))) showToast({ message: t('editor.showFailed') });
    }
    showToast({
      message: t('editor.savedHidden', { calendar: formatCalendarTitle(calendar) }),
      action: { label: t('editor.showCalendar'), onPress: () => void showCalendar() },
    });
  };
}
