import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarAccount } from '@/domain/events/calendarAccounts';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import { AppText } from '@/shared/components/AppText';
import { ColorDot } from '@/shared/components/ColorDot';
import { ICON_TILE_SIZE } from '@/shared/components/IconTile';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendars, usePreferences } from '@/shared/state/AppContext';
import { spacing } from '@/shared/theme/tokens';

import { useSaveSetting } from './useSaveSetting';

function CalendarRow({ calendar }: { calendar: DeviceCalendar }) {
  const { t } = useTranslation();
  const { formatCalendarTitle } = useFormatter();
  const { saveVisibility } = useSaveSetting();
  const isVisible = useCalendars((state) => state.visibilityById[calendar.id] ?? false);
  const showsHolidays = usePreferences((state) => state.showHolidays);

  function getCaption() {
    if (calendar.isHiddenBySystem) return t('settings.calendars.hiddenBySystem');
    if (!calendar.isHolidayLike) return undefined;
    return t(isVisible && showsHolidays ? 'settings.calendars.duplicateHoliday' : 'settings.calendars.holiday');
  }

  return (
    <SwitchRow
      testID={`calendar-toggle-${calendar.id}`}
      label={formatCalendarTitle(calendar)}
      caption={getCaption()}
      leading={
        <View style={styles.dot}>
          <ColorDot calendarColor={calendar.color} size={16} />
        </View>
      }
      isOn={isVisible}
      onChange={(isOn) => saveVisibility(calendar.id, isOn)}
    />
  );
}

export function CalendarAccountRows({ account: { source, calendars } }: { account: CalendarAccount }) {
  const { t } = useTranslation();
  const visibleCount = useCalendars(({ visibilityById }) => calendars.filter(({ id }) => visibilityById[id]).length);
  return (
    <View testID="calendar-account" style={styles.account}>
      <View style={styles.heading}>
        <AppText variant="caption" weight="semibold" color="accent" role="heading" style={styles.source}>
          {source || t('settings.calendars.unnamedAccount')}
        </AppText>
        {calendars.length > 1 && (
          <AppText variant="caption" color="mutedText">
            {t('settings.calendars.visibleCount', { visibleCount, calendarCount: calendars.length })}
          </AppText>
        )}
      </View>
      {calendars.map((calendar) => (
        <CalendarRow key={calendar.id} calendar={calendar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  account: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  source: { flexShrink: 1 },
  dot: { width: ICON_TILE_SIZE, alignItems: 'center' },
});
