import { useTranslation } from 'react-i18next';

import { useCalendars, useServices, useToast } from './AppContext';

/** Returns the action that gets calendar access, or null when it is granted. */
export function useAccessAction(): { label: string; onPress(): void } | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const permission = useCalendars((state) => state.permission);
  const requestPermission = useCalendars((state) => state.requestPermission);

  if (permission === 'granted') return null;
  // The system's settings list no calendar switch for an app that has never asked.
  if (permission === 'undetermined') return { label: t('common.allow'), onPress: () => void requestPermission() };
  return { label: t('common.openSettings'), onPress: () => void systemSettings.openAppSettings() };
}

/** Returns a function that reports whether calendar access is granted, and tells the user when it is not. */
export function useWriteAccess(): () => boolean {
  const { t } = useTranslation();
  const accessAction = useAccessAction();
  const showToast = useToast((state) => state.showToast);

  return () => {
    if (accessAction) showToast({ message: t('common.accessDenied'), action: accessAction });
    return accessAction === null;
  };
}
