import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/shared/components/ErrorBanner';
import { useToast } from '@/shared/state/AppContext';
import { useAccessAction } from '@/shared/state/useWriteAccess';
import { useSystemApp } from '@/shared/writes/useSystemApp';
import type { WriteFailure } from '@/shared/writes/writeFailure';

import type { EditorRequest } from './EditorRequest';

type Props = { request: EditorRequest; failure: WriteFailure | null; onSave(): void; onCheckCalendar(): void };

/** Says why the form cannot be saved or was not saved, and offers the next step. */
export function SaveBanner({ request, failure, onSave, onCheckCalendar }: Props) {
  const { t } = useTranslation();
  const accessAction = useAccessAction();
  const openInSystemApp = useSystemApp();
  const showToast = useToast((state) => state.showToast);

  if (accessAction) return <ErrorBanner message={t('common.accessDenied')} action={accessAction} />;
  if (!failure) return null;

  async function handOffEvent() {
    const isOpened = request.mode === 'edit' && (await openInSystemApp(request.details.event));
    if (!isOpened) showToast({ message: t('detail.systemApp.unavailable') });
  }

  const actions = {
    failed: { label: t('common.retry'), onPress: onSave },
    notFound: { label: t('editor.failures.saveAsNew'), onPress: onSave },
    systemApp: { label: t('detail.systemApp.open'), onPress: () => void handOffEvent() },
    incomplete: { label: t('detail.checkCalendar'), onPress: onCheckCalendar },
  };
  return <ErrorBanner message={t(`editor.failures.${failure}`)} action={actions[failure]} />;
}
