import {strings} from '@constants/languages';
import {CURRENCIES, getCurrency, type Currency} from '@data/currencies';
import {groupBy} from '@domain/collections';
import {getAmountRanges, splitSearchTerms} from '@domain/history/searchTerms';
import {normalizeText} from '@domain/text/normalizeText';
import type {Database, SqlStatement} from '@interfaces/database';

/** Text that is stored without a normalised copy, so it is matched in memory. */
interface NameRow {
  type: 'account' | 'category' | 'part';
  name: string;
  /** Comma-separated integers. */
  rowIds: string;
  currency: string;
}

const NAMES_SQL = `
  SELECT 'account' AS type, name, CAST(rowid AS TEXT) AS rowIds, currency FROM accounts
  UNION ALL SELECT 'category', name, CAST(rowid AS TEXT), '' FROM categories
  UNION ALL SELECT 'part', note, GROUP_CONCAT(rowid), '' FROM named_parts GROUP BY note`;

/** The titles that lines get from their kind, each with its condition. */
const TITLE_CONDITIONS = [
  ...Object.entries(strings.history.kinds).map(([kind, title]) => ({
    title,
    sql: `entry.kind = '${kind}'`,
  })),
  {
    title: strings.history.fall,
    sql: `line.amount < 0 AND line.amount != line.statedBalance
      AND line.accountId NOT IN (SELECT id FROM loans)`,
  },
];

// A word must start with `term`, so that "fun" does not find every refund.
const buildTitleMatches = (term: string) =>
  TITLE_CONDITIONS.filter(({title}) =>
    splitSearchTerms(title).some(word => word.startsWith(term)),
  ).map(({sql}) => sql);

const buildAmountMatches = (
  term: string,
  amountColumn: string,
  currencyColumn: string,
  currencies: readonly Currency[],
) =>
  [...groupBy(currencies, ({decimals}) => decimals)].flatMap(
    ([decimals, group]) =>
      getAmountRanges(term, decimals).map(
        ([min, max]) => `${amountColumn} IS NOT NULL
          AND ABS(${amountColumn}) BETWEEN ${min} AND ${max}
          AND ${currencyColumn} IN (${group.map(({code}) => `'${code}'`).join()})`,
      ),
  );

/** Only integers, kinds and shipped currency codes are inlined; `term` is bound. */
const buildTermCondition = (term: string, names: NameRow[]): SqlStatement => {
  const findRowIds = (type: NameRow['type']) =>
    names
      .filter(row => row.type === type && row.name.includes(term))
      .map(row => row.rowIds)
      .join();
  const accountRowIds = findRowIds('account');
  const categoryRowIds = findRowIds('category');
  const partRowIds = findRowIds('part');
  const accountIds = `(SELECT id FROM accounts WHERE rowid IN (${accountRowIds}))`;
  const categoryIds = `(SELECT id FROM categories WHERE rowid IN (${categoryRowIds}))`;
  const accountCurrencies = names
    .filter(({type}) => type === 'account')
    .map(({currency}) => getCurrency(currency));

  const matches = [
    'INSTR(entry.normalizedNote, ?)',
    'INSTR(entry.normalizedSource, ?)',
    ...buildTitleMatches(term),
    accountRowIds && `line.accountId IN ${accountIds}`,
    accountRowIds &&
      `entry.kind IN ('transfer', 'payment', 'reversal') AND EXISTS (SELECT 1 FROM lines
        WHERE transactionId = entry.id AND +accountId IN ${accountIds})`,
    categoryRowIds && `entry.categoryId IN ${categoryIds}`,
    (categoryRowIds || partRowIds) &&
      `entry.id IN (SELECT transactionId FROM named_parts
        WHERE rowid IN (${partRowIds}) OR categoryId IN ${categoryIds})`,
    ...buildAmountMatches(
      term,
      'line.amount',
      'line.currency',
      accountCurrencies,
    ),
    ...buildAmountMatches(
      term,
      'entry.foreignAmount',
      'entry.foreignCurrency',
      CURRENCIES,
    ),
  ];
  return {sql: matches.filter(Boolean).join(' OR '), params: [term, term]};
};

/** Returns a condition on `line` and `entry` for each word of `searchText`. */
export const querySearchConditions = async (
  database: Database,
  searchText: string,
): Promise<SqlStatement[]> => {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) {
    return [];
  }
  const rows = await database.query<NameRow>(NAMES_SQL);
  const names = rows.map(row => ({...row, name: normalizeText(row.name)}));
  return terms.map(term => buildTermCondition(term, names));
};
