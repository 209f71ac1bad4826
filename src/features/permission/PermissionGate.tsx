import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendars, useToast } from '@/shared/state/AppContext';

import { AccessRequest } from './AccessRequest';
import { AccessSteps } from './AccessSteps';

export function PermissionGate({ onSkip }: { onSkip(): void }) {
  const { t } = useTranslation();
  const isDenied = useCalendars((state) => state.permission === 'denied');
  const requestPermission = useCalendars((state) => state.requestPermission);
  const showToast = useToast((state) => state.showToast);
  const isRequestPending = useRef(false);

  async function requestAccess() {
    if (isRequestPending.current) return;
    isRequestPending.current = true;
    const permission = await requestPermission();
    isRequestPending.current = false;
    // After repeated denials Android refuses without a prompt, so the tap would otherwise have no visible result.
    if (isDenied && permission === 'denied') showToast({ message: t('common.accessDenied') });
  }

  return isDenied ? (
    <AccessSteps onAllowAgain={() => void requestAccess()} onSkip={onSkip} />
  ) : (
    <AccessRequest onAllow={() => void requestAccess()} onSkip={onSkip} />
  );
}
