import { StyleSheet, View } from 'react-native';

import { getMonth, type Day } from '@/domain/dates/day';
import { getRefillId } from '@/domain/pages/refillId';
import type { PlannerView } from '@/domain/preferences';
import { getRefill } from '@/shared/art/refills';
import { usePreferences } from '@/shared/state/AppContext';
import { PageThemeProvider, usePalette } from '@/shared/theme/ThemeProvider';
import { radius, shadows } from '@/shared/theme/tokens';

import { DayView } from '../day/DayView';
import { ListView } from '../list/ListView';
import { MonthView } from '../month/MonthView';
import { usePlannerLayout } from '../plannerLayout';
import { WeekView } from '../week/WeekView';
import { PageArt } from './PageArt';
import { PageTitle } from './PageTitle';

type Props = { view: PlannerView; /** The page's first day. For the list, its first visible day. */ date: Day };

export function Page({ view, date }: Props) {
  const { paperTop, paperMargin, toolbarHeight, contentHeight } = usePlannerLayout();
  const { paper } = usePalette();
  const weekStart = usePreferences((state) => state.weekStart);
  const refillId = getRefillId(view, date, weekStart);
  const refill = getRefill(refillId);

  return (
    <PageThemeProvider accentColor={refill.accentColor}>
      <PageArt refillId={refillId} />
      <PageTitle view={view} date={date} textColor={refill.textColor} />
      <View
        style={[
          styles.paper,
          { top: paperTop, left: paperMargin, right: paperMargin, paddingTop: toolbarHeight, backgroundColor: paper },
        ]}
      >
        <View style={[styles.content, { height: contentHeight }]}>
          {view === 'day' && <DayView day={date} />}
          {view === 'week' && <WeekView firstDay={date} />}
          {view === 'month' && <MonthView month={getMonth(date)} />}
          {view === 'list' && <ListView />}
        </View>
      </View>
    </PageThemeProvider>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', borderRadius: radius.card, boxShadow: shadows.paper },
  content: { overflow: 'hidden', borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
