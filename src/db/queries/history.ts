import type {
  HistoryCursor,
  HistoryFilter,
  HistoryLine,
  HistoryPage,
} from '@domain/history/historyLine';
import type {Database} from '@interfaces/database';
import type {SqlRow} from '../sql';
import {queryRunningBalances} from './historyBalances';
import {buildMatchConditions, buildRangeConditions} from './historyConditions';
import {querySearchConditions} from './historySearch';

const PAGE_SIZE = 50;

type HistoryRow = SqlRow<
  Omit<HistoryLine, 'balance' | 'foreignMoney' | 'partCategoryIds'>
> & {
  /** Comma-separated. */
  partCategoryIds: string | null;
  foreignAmount: number;
  foreignCurrency: string | null;
};

// An update's reversal also cancels its adjustments, so they share its status.
const SUBJECT_ID_SQL = 'COALESCE(entry.adjustsId, entry.id)';

const STATUS_SQL = `CASE
  WHEN NOT EXISTS (SELECT 1 FROM transactions WHERE reversesId = ${SUBJECT_ID_SQL})
    THEN CASE WHEN entry.correctsId IS NULL THEN 'active' ELSE 'correction' END
  WHEN EXISTS (SELECT 1 FROM transactions WHERE correctsId = ${SUBJECT_ID_SQL}) THEN 'corrected'
  ELSE 'reversed' END`;

const WAS_OPENING_SQL = `CASE WHEN line.amount = line.statedBalance
  THEN NOT EXISTS (SELECT 1 FROM lines AS earlier
    WHERE accountId = line.accountId AND statedBalance IS NOT NULL
      AND date <= line.date AND (date < line.date OR position < line.position)
      AND +transactionId < entry.id
      AND NOT EXISTS (SELECT 1 FROM transactions
        WHERE reversesId = earlier.transactionId AND id < entry.id))
  ELSE 0 END`;

const selectStatementColumn = (column: string) =>
  `COALESCE(CASE entry.kind WHEN 'balance'
    THEN (SELECT ${column} FROM statements WHERE transactionId = entry.id) END, 0) AS ${column}`;

const LINES_SQL = `
  SELECT line.id AS id, line.transactionId AS transactionId,
    line.accountId AS accountId, line.currency AS currency, line.amount AS amount,
    line.date AS date, position, kind, categoryId, source, note, isOneOff,
    foreignAmount, foreignCurrency,
    (SELECT kind FROM transactions WHERE id = entry.reversesId) AS originalKind,
    (SELECT CASE WHEN correctsId IS NULL THEN kind ELSE 'correction' END
      FROM transactions WHERE id = entry.causeId) AS causeKind,
    CASE WHEN kind IN ('transfer', 'payment', 'reversal') THEN (SELECT MAX(+accountId)
      FROM lines WHERE transactionId = entry.id AND id != line.id) END AS otherAccountId,
    CASE kind WHEN 'balance' THEN (SELECT GROUP_CONCAT(categoryId)
      FROM named_parts WHERE transactionId = entry.id) END AS partCategoryIds,
    ${STATUS_SQL} AS status,
    ${WAS_OPENING_SQL} AS wasOpening,
    ${selectStatementColumn('difference')},
    ${selectStatementColumn('namedAmount')}
  FROM lines AS line CROSS JOIN transactions AS entry ON entry.id = line.transactionId`;

const toHistoryLine = (row: HistoryRow, balance: number): HistoryLine => ({
  ...row,
  balance,
  isOneOff: row.isOneOff === 1,
  wasOpening: row.wasOpening === 1,
  partCategoryIds: row.partCategoryIds?.split(',') ?? [],
  foreignMoney: row.foreignCurrency
    ? {amount: row.foreignAmount, currency: row.foreignCurrency}
    : null,
});

/** Returns the newest lines that match `filter` and are older than `cursor`. */
export const queryHistoryPage = async (
  database: Database,
  filter: HistoryFilter,
  cursor: HistoryCursor | null = null,
  pageSize: number = PAGE_SIZE,
): Promise<HistoryPage> => {
  const matchConditions = [
    ...buildMatchConditions(filter),
    ...(await querySearchConditions(database, filter.searchText ?? '')),
  ];
  const conditions = [
    ...buildRangeConditions(filter, cursor),
    ...matchConditions,
  ];
  const rows = await database.query<HistoryRow>(
    `${LINES_SQL}
    WHERE ${conditions.map(({sql}) => `(${sql})`).join(' AND ')}
    ORDER BY line.date DESC, line.position DESC, line.id DESC
    LIMIT ${pageSize + 1}`,
    conditions.flatMap(({params = []}) => params),
  );
  const pageRows = rows.slice(0, pageSize);
  const balances = await queryRunningBalances(
    database,
    pageRows,
    matchConditions.length === 0,
  );
  const lines = pageRows.map((row, index) =>
    toHistoryLine(row, balances[index]!),
  );
  return {lines, nextCursor: rows.length > pageSize ? lines.at(-1)! : null};
};
