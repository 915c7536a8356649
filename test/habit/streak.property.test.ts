import {format} from 'date-fns/format';
import fc from 'fast-check';
import {fromDayIndex, toDayIndex, toLocalDate} from '@domain/calendar/day';
import {calculateStreak} from '@domain/habit/streak';
import {getCalendarPage} from '@domain/habit/streakCalendar';

const KEY_PATTERNS = {day: 'yyyy-MM-dd', week: 'RRRR-II', month: 'yyyy-MM'};
const PERIOD_DAY_COUNTS = {day: 1, week: 7, month: 30};

const historyArbitrary = fc
  .constantFrom('day', 'week', 'month')
  .chain(cadence => {
    const dayCount = PERIOD_DAY_COUNTS[cadence];
    const gapArbitrary = fc.oneof(
      {weight: 6, arbitrary: fc.integer({min: 1, max: dayCount})},
      {weight: 1, arbitrary: fc.integer({min: 1, max: dayCount * 5})},
    );
    return fc
      .tuple(
        fc.nat(1500),
        fc.array(gapArbitrary, {maxLength: 50, size: 'max'}),
        fc.nat(dayCount * 4),
      )
      .map(([startOffset, gaps, idleDayCount]) => {
        const dayIndexes = [toDayIndex('2024-01-01') + startOffset];
        gaps.forEach(gap => dayIndexes.push(dayIndexes.at(-1) + gap));
        return {
          cadence,
          dayIndexes,
          today: fromDayIndex(dayIndexes.at(-1) + idleDayCount),
        };
      });
  });

/** Applies the rules one period at a time, with periods named by date-fns. */
const simulateStreak = ({cadence, dayIndexes, today}) => {
  const getKey = dayIndex =>
    format(toLocalDate(fromDayIndex(dayIndex), 12), KEY_PATTERNS[cadence]);
  const keptKeys = new Set(dayIndexes.map(getKey));
  const length = toDayIndex(today) - dayIndexes[0] + 1;
  const keys = [
    ...new Set(
      Array.from({length}, (_, offset) => getKey(dayIndexes[0] + offset)),
    ),
  ];
  const totals = {current: 0, best: 0, freezeCount: 0, freezeProgress: 0};
  const statuses = keys.map(key => {
    if (keptKeys.has(key)) {
      totals.current += 1;
      totals.best = Math.max(totals.best, totals.current);
      totals.freezeProgress = (totals.freezeProgress + 1) % 4;
      if (totals.freezeProgress === 0 && totals.freezeCount < 3) {
        totals.freezeCount += 1;
      }
      return 'kept';
    }
    if (key === keys.at(-1)) {
      return 'running';
    }
    totals.freezeProgress = 0;
    if (totals.freezeCount > 0) {
      totals.freezeCount -= 1;
      return 'frozen';
    }
    totals.current = 0;
    return 'missed';
  });
  return {totals, statuses};
};

const calculateHistory = ({dayIndexes, cadence, today}) =>
  calculateStreak(dayIndexes, cadence, today);

const listCalendarStatuses = (streak, pageIndex = 0) => {
  const {rows, hasEarlierPage} = getCalendarPage(streak, pageIndex);
  return [
    ...(hasEarlierPage ? listCalendarStatuses(streak, pageIndex + 1) : []),
    ...rows
      .flat()
      .filter(period => period && period.status !== 'outside')
      .map(({status}) => status),
  ];
};

test('the streak equals a period-by-period simulation', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      expect(calculateHistory(history)).toMatchObject(
        simulateStreak(history).totals,
      );
    }),
  );
});

test('the calendar pages show each simulated period once, in order', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      expect(listCalendarStatuses(calculateHistory(history))).toEqual(
        simulateStreak(history).statuses,
      );
    }),
  );
});
