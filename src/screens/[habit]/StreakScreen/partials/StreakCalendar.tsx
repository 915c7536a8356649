import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {Panel} from '@components/atoms/Panel';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Streak} from '@domain/habit/streak';
import {getCalendarPage, type CalendarPage} from '@domain/habit/streakCalendar';
import {formatDayPattern, formatMonth} from '@utils/formatDate';
import {CalendarGrid} from './CalendarGrid';
import {PeriodCell} from './PeriodCell';

const text = strings.streak;
const LEGEND_STATUSES = ['kept', 'frozen', 'missed'] as const;

const formatPageTitle = ({firstMonth, lastMonth}: CalendarPage) =>
  firstMonth === lastMonth
    ? formatMonth(lastMonth)
    : [firstMonth, lastMonth]
        .map(month => formatDayPattern(`${month}-01`, 'MMM yyyy'))
        .join(' – ');

export const StreakCalendar = ({streak}: {streak: Streak}) => {
  const [pageIndex, setPageIndex] = useState(0);
  const page = getCalendarPage(streak, pageIndex);
  return (
    <Panel style={styles.panel}>
      <View style={styles.pager}>
        <IconButton
          icon={faChevronLeft}
          size={14}
          label={text.earlier}
          disabled={!page.hasEarlierPage}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <AppText
          role="heading"
          variant="button"
          isCentered
          style={styles.title}>
          {formatPageTitle(page)}
        </AppText>
        <IconButton
          icon={faChevronRight}
          size={14}
          label={text.later}
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <CalendarGrid rows={page.rows} cadence={streak.cadence} />
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.map(status => (
          <View key={status} style={styles.legendItem}>
            <PeriodCell status={status} style={styles.swatch} />
            <AppText variant="caption" color="textMuted">
              {text.statuses[status]}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: SPACING.xs, paddingTop: SPACING.xs},
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
  },
  title: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.md,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 22, height: 22, borderRadius: 7},
});
