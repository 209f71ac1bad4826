import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupCalendarsByAccount } from '@/domain/events/calendarAccounts';
import { getDefaultCalendar, getWritableCalendars } from '@/domain/events/defaultCalendar';
import { AppText } from '@/shared/components/AppText';
import { ColorDot } from '@/shared/components/ColorDot';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Row';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendars, usePreferences } from '@/shared/state/AppContext';
import { spacing } from '@/shared/theme/tokens';

import { ChoiceRow } from './ChoiceRow';
import { useSaveSetting } from './useSaveSetting';

/** Shows the calendar that the editor will use, which is not the stored choice once that calendar has gone. */
export function DefaultCalendarRow() {
  const { t } = useTranslation();
  const { formatCalendarTitle } = useFormatter();
  const { savePreferences } = useSaveSetting();
  const calendars = useCalendars((state) => state.calendars);
  const isListLoaded = useCalendars((state) => state.listStatus === 'loaded');
  const preferredId = usePreferences((state) => state.defaultCalendarId);
  const defaultCalendar = getDefaultCalendar(calendars, preferredId);
  const rowProps = {
    testID: 'default-calendar-row',
    label: t('settings.newEvents.calendar'),
    leading: <IconTile icon="calendar" hue="green" />,
  };

  if (!defaultCalendar) {
    const caption = t(isListLoaded ? 'settings.newEvents.noWritableCalendar' : 'settings.newEvents.calendarsUnread');
    return <Row {...rowProps} caption={caption} disabled />;
  }

  const choices = groupCalendarsByAccount(getWritableCalendars(calendars))
    .flatMap((account) => account.calendars)
    .map((calendar) => ({
      value: calendar.id,
      label: formatCalendarTitle(calendar),
      caption: calendar.source || t('settings.calendars.unnamedAccount'),
      leading: <ColorDot calendarColor={calendar.color} />,
    }));
  return (
    <>
      <ChoiceRow
        {...rowProps}
        choices={choices}
        selectedValue={defaultCalendar.id}
        onSelect={(calendarId) => savePreferences({ defaultCalendarId: calendarId })}
      />
      {preferredId !== null && preferredId !== defaultCalendar.id && (
        <AppText variant="caption" color="mutedText" style={styles.note}>
          {t('settings.newEvents.calendarReplaced', { title: formatCalendarTitle(defaultCalendar) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
