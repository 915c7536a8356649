import {strings} from '@constants/languages';
import {queryAccounts} from '@db/queries/accounts';
import {queryLedgerPlan, type ChangeRequest} from '@db/queries/ledgerPlan';
import {queryReceiptExpense} from '@db/queries/receiptExpenses';
import {queryCurrentRunway} from '@db/queries/runway';
import {buildTransactionInserts} from '@db/queries/transactions';
import {hasReceipt, type Entry} from '@domain/ledger/entry';
import type {LedgerPlan} from '@domain/ledger/planning/planChanges';
import type {CurrentRunway} from '@domain/runway/countdown';
import type {UsageEventName} from '@domain/usage/usageEvents';
import {ValidationError} from '@domain/ValidationError';
import type {Database} from '@interfaces/database';
import {commitWriteWithResult, type PreparedWrite} from './commitWrite';
import {recordActivity} from './recordActivity';
import type {Runtime} from './runtime';

const ACTIVITY_BY_KIND: Record<Entry['kind'], UsageEventName> = {
  balance: 'balanceUpdated',
  expense: 'expenseAdded',
  income: 'incomeAdded',
  payment: 'paymentRecorded',
  refund: 'expenseAdded',
  transfer: 'transferAdded',
};

const assertReceiptUnlogged = async (
  database: Database,
  {entry, originalId}: ChangeRequest,
) => {
  if (!entry || !hasReceipt(entry)) {
    return;
  }
  const expense = await queryReceiptExpense(database, entry.receiptId);
  if (expense && expense.transactionId !== originalId) {
    throw new ValidationError(strings.receipts.expense.alreadyLogged);
  }
};

/** Prepares `requests` for a batch. The result is the ids of the new entries. */
export const prepareLedgerWrite = async (
  {database, services}: Runtime,
  requests: readonly ChangeRequest[],
): Promise<PreparedWrite<number[]>> => {
  for (const request of requests) {
    await assertReceiptUnlogged(database, request);
  }
  const {transactions} = await queryLedgerPlan(
    database,
    await queryAccounts(database),
    requests,
    services.getNow(),
  );
  return {
    statements: buildTransactionInserts(transactions),
    result: transactions
      .filter(({kind}) => kind !== 'adjustment' && kind !== 'reversal')
      .map(({id}) => id),
  };
};

const commitChanges = (runtime: Runtime, requests: readonly ChangeRequest[]) =>
  commitWriteWithResult(runtime, () => prepareLedgerWrite(runtime, requests));

/** Adds `entries` atomically, in order, and returns their transaction ids. */
export const addEntries = async (
  runtime: Runtime,
  entries: readonly Entry[],
): Promise<number[]> => {
  const transactionIds = await commitChanges(
    runtime,
    entries.map(entry => ({entry})),
  );
  for (const entry of entries) {
    await recordActivity(runtime, ACTIVITY_BY_KIND[entry.kind]);
    if (hasReceipt(entry)) {
      await recordActivity(runtime, 'receiptLogged');
    }
  }
  return transactionIds;
};

/** Writes a reversal and the replacement `entry`, and returns the replacement's id. */
export const correctEntry = async (
  runtime: Runtime,
  originalId: number,
  entry: Entry,
): Promise<number> => {
  const [transactionId] = await commitChanges(runtime, [{originalId, entry}]);
  await recordActivity(runtime, 'entryCorrected');
  return transactionId!;
};

export const reverseEntries = async (
  runtime: Runtime,
  originalIds: readonly number[],
): Promise<void> => {
  await commitChanges(
    runtime,
    originalIds.map(originalId => ({originalId})),
  );
};

export interface ChangePreview {
  plan: LedgerPlan;
  runway: CurrentRunway;
}

/** Calculates the outcome of `requests` without writing. Rejects as a save would. */
export const previewChanges = (
  {database, services, store, writeMutex}: Runtime,
  requests: readonly ChangeRequest[],
): Promise<ChangePreview> =>
  writeMutex.runExclusive(async () => {
    const {accounts, converter, settings, today} = store.getState();
    const {homeCurrency} = settings;
    const now = services.getNow();
    const plan = await queryLedgerPlan(database, accounts, requests, now);
    const runway = await queryCurrentRunway(
      database,
      {accounts, homeCurrency, converter, plan},
      today,
    );
    return {plan, runway};
  });
