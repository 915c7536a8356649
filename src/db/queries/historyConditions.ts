import type {HistoryCursor, HistoryFilter} from '@domain/history/historyLine';
import type {SqlStatement} from '@interfaces/database';

// The conditions refer to a row of `lines` as `line`, and its transaction as `entry`.

const IS_CORRECTION_SQL = `entry.reversesId IS NOT NULL OR entry.correctsId IS NOT NULL
  OR COALESCE(entry.adjustsId, entry.id)
    IN (SELECT reversesId FROM transactions WHERE reversesId IS NOT NULL)`;

const HAS_KIND_SQL = `? = CASE entry.kind
  WHEN 'adjustment' THEN 'balance'
  WHEN 'reversal' THEN (SELECT kind FROM transactions WHERE id = entry.reversesId)
  ELSE entry.kind END`;

const HAS_CATEGORY_SQL = `entry.categoryId = ?
  OR entry.id IN (SELECT transactionId FROM named_parts WHERE categoryId = ?)`;

/** Returns the conditions that select a contiguous range of each account's lines. */
export const buildRangeConditions = (
  {accountId, month}: HistoryFilter,
  cursor: HistoryCursor | null,
): SqlStatement[] => {
  const conditions: SqlStatement[] = [
    accountId
      ? {sql: 'line.accountId = ?', params: [accountId]}
      : {sql: 'line.accountId IS NOT NULL'},
  ];
  if (month) {
    conditions.push({sql: 'line.date >= ?', params: [`${month}-01`]});
  }
  const lastDay = cursor?.date ?? (month && `${month}-31`);
  if (lastDay) {
    conditions.push({sql: 'line.date <= ?', params: [lastDay]});
  }
  if (cursor) {
    conditions.push({
      sql: '+line.date < ? OR line.position < ? OR line.position = ? AND line.id < ?',
      params: [cursor.date, cursor.position, cursor.position, cursor.id],
    });
  }
  return conditions;
};

/** Returns the conditions that skip lines within the range. */
export const buildMatchConditions = ({
  kind,
  categoryId,
  transactionIds,
}: HistoryFilter): SqlStatement[] => {
  const conditions: SqlStatement[] = [];
  if (kind === 'correction') {
    conditions.push({sql: IS_CORRECTION_SQL});
  } else if (kind) {
    conditions.push({sql: HAS_KIND_SQL, params: [kind]});
  }
  if (categoryId) {
    conditions.push({sql: HAS_CATEGORY_SQL, params: [categoryId, categoryId]});
  }
  if (transactionIds) {
    conditions.push({sql: `line.transactionId IN (${transactionIds.join()})`});
  }
  return conditions;
};
