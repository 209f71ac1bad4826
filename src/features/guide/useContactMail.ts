import { useTranslation } from 'react-i18next';

import { useServices, useToast } from '@/shared/state/AppContext';

const OS_NAMES = { ios: 'iOS', android: 'Android' };

/** Returns a function that opens a draft to support. The draft names the app and OS versions and nothing else. */
export function useContactMail(): () => Promise<void> {
  const { t } = useTranslation();
  const { mail, device } = useServices();
  const showToast = useToast((state) => state.showToast);

  return async () => {
    const { appVersion, osVersion, platform } = device;
    const isOpened = await mail.openDraft({
      subject: t('guide.contact.subject'),
      body: t('guide.contact.body', { appVersion, osName: OS_NAMES[platform], osVersion }),
    });
    if (!isOpened) showToast({ message: t('guide.contact.unavailable') });
  };
}
