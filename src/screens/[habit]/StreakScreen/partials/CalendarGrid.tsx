import {StyleSheet, View} from 'react-native';
import {AppText, type AppTextProps} from '@components/atoms/AppText';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {CalendarPage, CalendarPeriod} from '@domain/habit/streakCalendar';
import type {Cadence} from '@domain/settings/settings';
import {formatDayPattern} from '@utils/formatDate';
import {PeriodCell} from './PeriodCell';

const text = strings.streak;

const formatCellLabel = (
  {firstDay, lastDay}: CalendarPeriod,
  cadence: Cadence,
) =>
  cadence === 'week'
    ? `${formatDayPattern(firstDay, 'd')}–${formatDayPattern(lastDay, 'd')}`
    : formatDayPattern(firstDay, cadence === 'day' ? 'd' : 'MMM');

const describePeriod = (
  {firstDay, status}: CalendarPeriod,
  cadence: Cadence,
) => {
  const date = formatDayPattern(
    firstDay,
    cadence === 'month' ? 'MMMM yyyy' : 'd MMMM',
  );
  const name = cadence === 'week' ? text.weekOf(date) : date;
  return status === 'outside' ? name : `${name}: ${text.statuses[status]}`;
};

const AxisLabel = (props: AppTextProps) => (
  <AppText
    aria-hidden
    variant="small"
    color="textMuted"
    maxFontSizeMultiplier={1.2}
    {...props}
  />
);

export const CalendarGrid = ({
  rows,
  cadence,
}: Pick<CalendarPage, 'rows'> & {cadence: Cadence}) => (
  <View style={styles.grid}>
    {cadence === 'day' && (
      <View style={styles.row}>
        {text.weekdays.map(weekday => (
          <AxisLabel key={weekday} isCentered style={styles.column}>
            {weekday}
          </AxisLabel>
        ))}
      </View>
    )}
    {rows.map((row, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {cadence === 'week' && (
          <AxisLabel style={styles.monthLabel}>
            {formatDayPattern(row[0]!.firstDay, 'MMM')}
          </AxisLabel>
        )}
        {row.map((period, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {period && (
              <PeriodCell
                accessible
                role="img"
                aria-label={describePeriod(period, cadence)}
                status={period.status}
                label={formatCellLabel(period, cadence)}
                style={styles.cell}
              />
            )}
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  column: {flex: 1},
  monthLabel: {width: 30},
  cell: {minHeight: 44},
});
