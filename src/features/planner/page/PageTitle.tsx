import Feather from '@expo/vector-icons/Feather';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { getMonth, getMonthNumber, type Day } from '@/domain/dates/day';
import { getTitleDay } from '@/domain/pages/refillId';
import type { PlannerView } from '@/domain/preferences';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePreferences } from '@/shared/state/AppContext';
import { DIMMED_TITLE_COLOR } from '@/shared/theme/artColors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { fontFamilies, getFontFamily } from '@/shared/theme/typography';

import { MonthJumpSheet } from '../jump/MonthJumpSheet';
import { usePlannerLayout } from '../plannerLayout';
import { PageButton } from './PageButton';
import { usePageSubtitle } from './usePageSubtitle';

const SIZES = {
  regular: { left: 18, top: 8, number: 56, numberLine: 62, name: 18, subtitle: 13.5, chevron: 16 },
  compact: { left: 14, top: 0, number: 32, numberLine: 36, name: 15, subtitle: 12, chevron: 14 },
};

type Props = { view: PlannerView; date: Day; textColor: string };

/** The title sits on the art in an area of fixed size, so it does not follow the font scale. */
export function PageTitle({ view, date, textColor }: Props) {
  const { t } = useTranslation();
  const { formatMonthName, formatYearMonth } = useFormatter();
  const { isCompact, titleTop } = usePlannerLayout();
  const { scheme } = useTheme();
  const weekStart = usePreferences((state) => state.weekStart);
  const [isJumpSheetOpen, setJumpSheetOpen] = useState(false);

  const month = getMonth(getTitleDay(view, date, weekStart));
  const subtitle = usePageSubtitle(view, date, weekStart);
  const monthNumber = String(getMonthNumber(month));
  // The large number is the first part of a Japanese month's name.
  const monthName = formatMonthName(month).replace(monthNumber, '');
  const color = scheme === 'dark' ? DIMMED_TITLE_COLOR : textColor;
  const sizes = SIZES[isCompact ? 'compact' : 'regular'];

  return (
    <>
      <PageButton
        testID="page-title"
        label={formatYearMonth(month)}
        accessibilityHint={t('planner.jump.title')}
        onPress={() => setJumpSheetOpen(true)}
        style={[styles.title, { left: sizes.left, top: titleTop + sizes.top }]}
      >
        <View style={styles.monthLine}>
          <Text
            allowFontScaling={false}
            style={[styles.number, { color, fontSize: sizes.number, lineHeight: sizes.numberLine }]}
          >
            {monthNumber}
          </Text>
          <Text
            allowFontScaling={false}
            style={[styles.text, { color, fontSize: sizes.name, fontFamily: getFontFamily(monthName, 'bold') }]}
          >
            {monthName}
          </Text>
          <Feather name="chevron-down" size={sizes.chevron} color={color} aria-hidden />
        </View>
        <Text
          allowFontScaling={false}
          style={[styles.text, { color, fontSize: sizes.subtitle, fontFamily: getFontFamily(subtitle, 'semibold') }]}
        >
          {subtitle}
        </Text>
      </PageButton>
      {isJumpSheetOpen && <MonthJumpSheet currentMonth={month} onClose={() => setJumpSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { position: 'absolute' },
  monthLine: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  number: { fontFamily: fontFamilies.latin.bold, includeFontPadding: false },
  text: { includeFontPadding: false },
});
