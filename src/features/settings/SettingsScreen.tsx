import { useTranslation } from 'react-i18next';

import { useCalendars } from '@/shared/state/AppContext';

import { AppVersion } from './AppVersion';
import { CalendarsSection } from './CalendarsSection';
import { GeneralSection } from './GeneralSection';
import { GuideCard } from './GuideCard';
import { NewEventsSection } from './NewEventsSection';
import { PagesSection } from './PagesSection';
import { SettingsLayout } from './SettingsLayout';

/** A longer list goes last, so that it does not push the other settings several screens down. */
const MAX_LEADING_CALENDAR_COUNT = 15;

export function SettingsScreen() {
  const { t } = useTranslation();
  const isCalendarListLong = useCalendars((state) => state.calendars.length > MAX_LEADING_CALENDAR_COUNT);
  return (
    <SettingsLayout title={t('settings.title')}>
      <GuideCard />
      {!isCalendarListLong && <CalendarsSection />}
      <PagesSection />
      <NewEventsSection />
      <GeneralSection />
      {isCalendarListLong && <CalendarsSection />}
      <AppVersion />
    </SettingsLayout>
  );
}
