import {strings} from '@constants/languages';
import type {KeyRange} from '@db/queries/export/keyRanges';
import {
  LEDGER_SOURCE,
  queryExportedEntries,
} from '@db/queries/export/ledgerRows';
import type {Overview} from '@db/queries/overview';
import {toMoneyCell} from '@domain/export/csv';
import type {ExportedEntry} from '@domain/export/exportedEntry';
import {getAccount} from '@domain/ledger/account';
import type {ProgressListener} from '@interfaces/progress';
import type {Runtime} from '../runtime';
import {createCsvFile, type CsvRow} from './createCsvFile';
import {getEntryTitle} from './getEntryTitle';

const {dataExport} = strings;

type LedgerCsvRow = CsvRow<typeof dataExport.ledgerColumns>;

const getCategoryName = ({categories}: Overview, categoryId: string | null) =>
  categories.find(({id}) => id === categoryId)?.name;

/** Adds the entry's amounts to `runningBalances`, which is keyed by account id. */
const toLineRows = (
  entry: ExportedEntry,
  overview: Overview,
  runningBalances: Map<string, number>,
): LedgerCsvRow[] =>
  entry.rows.map(row => {
    const {accountId, amount, currency} = row;
    const balance = (runningBalances.get(accountId) ?? 0) + amount;
    runningBalances.set(accountId, balance);
    return {
      ...row,
      type: getEntryTitle(entry),
      account: getAccount(overview.accounts, accountId).name,
      amount: {amount, currency},
      balance: {amount: balance, currency},
      category:
        entry.counterpart === 'unexplained'
          ? strings.naming.unexplained
          : getCategoryName(overview, row.categoryId),
      oneOff: row.isOneOff ? dataExport.yes : null,
      foreignAmount: toMoneyCell(row.foreignAmount, row.foreignCurrency),
    };
  });

/** A part is two rows that cancel out, so sums by account and by category both hold. */
const toPartRows = (
  {rows: [row], namedParts}: ExportedEntry,
  overview: Overview,
) =>
  namedParts.flatMap(part => {
    const createRow = (amount: number, category?: string): LedgerCsvRow => ({
      date: row.date,
      transactionId: part.transactionId,
      type: strings.naming.namedPart,
      account: getAccount(overview.accounts, row.accountId).name,
      amount: {amount, currency: row.currency},
      currency: row.currency,
      category,
      note: part.note,
      oneOff: part.isOneOff && amount < 0 ? dataExport.yes : null,
    });
    return [
      createRow(part.amount, strings.naming.unexplained),
      createRow(-part.amount, getCategoryName(overview, part.categoryId)),
    ];
  });

export const exportLedgerCsv = (
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> => {
  const runningBalances = new Map<string, number>();
  const readRows = async (dayRange: KeyRange) => {
    const overview = runtime.store.getState();
    const entries = await queryExportedEntries(
      runtime.database,
      overview.accounts,
      dayRange,
    );
    return entries.flatMap(entry => [
      ...toLineRows(entry, overview, runningBalances),
      ...toPartRows(entry, overview),
    ]);
  };
  return createCsvFile(
    runtime,
    {
      name: 'history',
      headings: dataExport.ledgerColumns,
      source: LEDGER_SOURCE,
      readRows,
    },
    onProgress,
  );
};
