import {toDayIndex, type Day, type Month} from '@domain/calendar/day';
import {sumBy} from '@domain/collections';
import {getPeriodFirstDay} from '@domain/habit/period';
import {
  calculateScanStreak,
  calculateStreak,
  type Streak,
} from '@domain/habit/streak';
import type {Cadence} from '@domain/settings/settings';
import type {Database} from '@interfaces/database';

export const queryStreak = async (
  database: Database,
  cadence: Cadence,
  today: Day,
): Promise<Streak> => {
  const rows = await database.query<{month: Month; dayMask: number}>(
    'SELECT month, dayMask FROM kept_days ORDER BY month',
  );
  const keptDayIndexes: number[] = [];
  for (const {month, dayMask} of rows) {
    let dayIndex = toDayIndex(`${month}-01`);
    for (let bits = dayMask; bits > 0; dayIndex++) {
      const lowestBit = bits % 2;
      if (lowestBit === 1) {
        keptDayIndexes.push(dayIndex);
      }
      bits = (bits - lowestBit) / 2;
    }
  }
  return calculateStreak(keptDayIndexes, cadence, today);
};

export interface ReceiptStats {
  receiptCount: number;
  thisWeekCount: number;
  streak: Streak;
}

export const queryReceiptStats = async (
  database: Database,
  today: Day,
): Promise<ReceiptStats> => {
  const weeks = await database.query<{monday: Day; count: number}>(
    `SELECT date(savedDay, '-6 days', 'weekday 1') AS monday, COUNT(*) AS count
    FROM receipts WHERE status <> 'draft' GROUP BY monday ORDER BY monday`,
  );
  const streak = calculateScanStreak(
    weeks.map(({monday}) => toDayIndex(monday)),
    today,
  );
  const thisMonday = getPeriodFirstDay(streak.runningIndex, 'week');
  return {
    receiptCount: sumBy(weeks, ({count}) => count),
    thisWeekCount: weeks.find(({monday}) => monday === thisMonday)?.count ?? 0,
    streak,
  };
};
