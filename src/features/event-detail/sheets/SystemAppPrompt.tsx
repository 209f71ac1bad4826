import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/domain/events/calendarEvent';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ErrorBanner } from '@/shared/components/ErrorBanner';
import { useSingleTask } from '@/shared/writes/useSingleTask';
import { useSystemApp } from '@/shared/writes/useSystemApp';

/** The sheet stays until the hand-off has ended, because iOS cannot present the event while a modal is closing. */
export function SystemAppPrompt({ event, onDone }: { event: CalendarEvent; onDone(): void }) {
  const { t } = useTranslation();
  const openInSystemApp = useSystemApp();
  const { runTask } = useSingleTask();
  const [hasFailed, setFailed] = useState(false);

  async function handOffEvent() {
    if (await openInSystemApp(event)) onDone();
    else setFailed(true);
  }

  return (
    <>
      <AppText color="mutedText">{t('detail.systemApp.explanation')}</AppText>
      {hasFailed && <ErrorBanner message={t('detail.systemApp.unavailable')} />}
      <Button icon="external-link" label={t('detail.systemApp.open')} onPress={() => runTask(handOffEvent)} />
    </>
  );
}
