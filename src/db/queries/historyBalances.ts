import type {Day} from '@domain/calendar/day';
import {groupBy} from '@domain/collections';
import type {HistoryLine} from '@domain/history/historyLine';
import {MAX_DAY} from '@domain/limits';
import type {Database} from '@interfaces/database';

type PageLine = Pick<HistoryLine, 'id' | 'accountId' | 'date' | 'amount'>;

interface OffsetRow {
  id: number;
  accountId: string;
  currentBalance: number;
  /** The account's net amount after the line's date, up to `lastDay`. */
  laterDaysAmount: number;
  /** The account's net amount after the line, on its date. */
  sameDayAmount: number;
}

/**
 * Returns the balance after each of `lines`, by line id. Each line sums only
 * the days up to its account's previous one, so no day is read twice.
 */
const queryBalancesAfter = async (
  database: Database,
  lines: readonly PageLine[],
) => {
  const lastDays = new Map<string, Day>();
  const params = lines.flatMap(({id, accountId, date}) => {
    const lastDay = lastDays.get(accountId) ?? MAX_DAY;
    lastDays.set(accountId, date);
    return [id, lastDay];
  });
  const rows = await database.query<OffsetRow>(
    `SELECT line.id AS id, line.accountId AS accountId,
      (SELECT balance FROM account_balances
        WHERE accountId = line.accountId) AS currentBalance,
      (SELECT COALESCE(SUM(netAmount), 0) FROM daily_totals
        WHERE accountId = line.accountId
          AND date > line.date AND date <= lastDay) AS laterDaysAmount,
      (SELECT COALESCE(SUM(amount), 0) FROM lines
        WHERE accountId = line.accountId AND date = line.date
          AND position >= line.position
          AND (position > line.position OR id > line.id)) AS sameDayAmount
    FROM (${lines.map(() => 'SELECT ? AS lineId, ? AS lastDay').join(' UNION ALL ')})
    CROSS JOIN lines AS line ON line.id = CAST(lineId AS INTEGER)
    ORDER BY line.date DESC, line.position DESC, line.id DESC`,
    params,
  );

  const closingBalances = new Map<string, number>();
  return new Map(
    rows.map(row => {
      const closingBalance =
        (closingBalances.get(row.accountId) ?? row.currentBalance) -
        row.laterDaysAmount;
      closingBalances.set(row.accountId, closingBalance);
      return [row.id, closingBalance - row.sameDayAmount];
    }),
  );
};

const getNewestLinePerAccount = (lines: readonly PageLine[]) =>
  [...groupBy(lines, line => line.accountId).values()].map(group => group[0]!);

/**
 * Returns the running balance of each of `lines`, which are newest first.
 * With `isContiguous`, only each account's newest balance is read.
 */
export const queryRunningBalances = async (
  database: Database,
  lines: readonly PageLine[],
  isContiguous: boolean,
): Promise<number[]> => {
  if (lines.length === 0) {
    return [];
  }
  const storedBalances = await queryBalancesAfter(
    database,
    isContiguous ? getNewestLinePerAccount(lines) : lines,
  );
  const precedingBalances = new Map<string, number>();
  return lines.map(({id, accountId, amount}) => {
    const balance = storedBalances.get(id) ?? precedingBalances.get(accountId)!;
    precedingBalances.set(accountId, balance - amount);
    return balance;
  });
};
