import { StyleSheet, View } from 'react-native';

import { addDays, DAYS_PER_WEEK, type Day } from '@/domain/dates/day';

import { TimeGrid } from '../time-grid/TimeGrid';
import { useDayColumns } from '../time-grid/useDayColumns';
import { ColumnHeading } from './ColumnHeading';
import { WeekStrip } from './WeekStrip';

export function WeekView({ firstDay }: { firstDay: Day }) {
  const gridProps = useDayColumns('week', { firstDay, lastDay: addDays(firstDay, DAYS_PER_WEEK - 1) });
  const { columns, today, metrics } = gridProps;
  return (
    <>
      <View style={[styles.headings, { paddingLeft: metrics.gutterWidth }]}>
        {columns.map((column, index) => (
          <ColumnHeading key={index} column={column} isToday={column.day === today} width={metrics.dayWidth} />
        ))}
      </View>
      <WeekStrip columns={columns} metrics={metrics} />
      <TimeGrid {...gridProps} />
    </>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', paddingBottom: 3 },
});
