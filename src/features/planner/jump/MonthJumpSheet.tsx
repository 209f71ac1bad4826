import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDay, getMonth, getYear, type Month } from '@/domain/dates/day';
import { getAnchorInMonth } from '@/domain/pages/paging';
import { MONTH_THUMBNAILS } from '@/shared/art/thumbnails';
import { Sheet } from '@/shared/components/Sheet';
import { useStores } from '@/shared/state/AppContext';
import { spacing } from '@/shared/theme/tokens';

import { MonthTile } from './MonthTile';
import { YearPicker } from './YearPicker';
import { YearStepper } from './YearStepper';

type Props = { currentMonth: Month; onClose(): void };

export function MonthJumpSheet({ currentMonth, onClose }: Props) {
  const { t } = useTranslation();
  const { planner, device } = useStores();
  const [year, setYear] = useState(getYear(currentMonth));
  const [isPickingYear, setPickingYear] = useState(false);

  function selectYear(selectedYear: number) {
    setYear(selectedYear);
    setPickingYear(false);
  }

  function jumpToMonth(month: Month) {
    const { view, showDate } = planner.getState();
    // The week of the 4th always has its Thursday in the month.
    showDate(getAnchorInMonth(month, view === 'week' ? 4 : 1, device.getState().today));
    onClose();
  }

  return (
    <Sheet title={t('planner.jump.title')} onClose={onClose}>
      <YearStepper year={year} onChange={selectYear} onPressYear={() => setPickingYear(!isPickingYear)} />
      {isPickingYear ? (
        <YearPicker selectedYear={year} onSelect={selectYear} />
      ) : (
        <View style={styles.tiles}>
          {MONTH_THUMBNAILS.map((thumbnail, index) => {
            const month = getMonth(createDay(year, index + 1, 1));
            return (
              <MonthTile
                key={index}
                month={month}
                thumbnail={thumbnail}
                isSelected={month === currentMonth}
                onPress={() => jumpToMonth(month)}
              />
            );
          })}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
