import { useTranslation } from 'react-i18next';

import type { Preferences } from '@/domain/preferences';
import { useStores } from '@/shared/state/AppContext';

/** The stores revert a change that cannot be saved. These functions also tell the user. */
export function useSaveSetting() {
  const { t } = useTranslation();
  const { calendars, preferences, toast } = useStores();

  function reportFailure(isSaved: boolean) {
    if (!isSaved) toast.getState().showToast({ message: t('settings.saveFailed') });
  }

  return {
    savePreferences(changes: Partial<Preferences>) {
      void preferences.getState().updatePreferences(changes).then(reportFailure);
    },
    saveVisibility(calendarId: string, isVisible: boolean) {
      void calendars.getState().setCalendarVisibility(calendarId, isVisible).then(reportFailure);
    },
  };
}
