import {strings} from '@constants/languages';
import {
  buildAccountInserts,
  buildAccountUpdates,
  queryAccounts,
} from '@db/queries/accounts';
import {queryLedgerPlan} from '@db/queries/ledgerPlan';
import {queryCurrentRunway} from '@db/queries/runway';
import {buildTransactionInserts} from '@db/queries/transactions';
import {buildUpdate} from '@db/sql';
import type {Day} from '@domain/calendar/day';
import {
  assertActive,
  findLoanPaidFrom,
  getAccount,
  isActive,
  type Account,
  type AccountDetails,
} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {listOtherFlowAccounts} from '@domain/ledger/flowAccounts';
import {LedgerError} from '@domain/ledger/LedgerError';
import {getPlannedBalance} from '@domain/ledger/planning/getPlannedBalance';
import type {CurrentRunway} from '@domain/runway/countdown';
import {normalizeText} from '@domain/text/normalizeText';
import {ValidationError} from '@domain/ValidationError';
import {commitWrite} from './commitWrite';
import {recordActivity} from './recordActivity';
import type {Runtime} from './runtime';

export interface NewAccount extends AccountDetails {
  /** The ledger's sign: negative for money owed. */
  balance: number;
  date: Day;
}

const assertUniqueName = (name: string, otherAccounts: Account[]) => {
  const duplicate = otherAccounts.find(
    account => normalizeText(account.name) === normalizeText(name),
  );
  if (duplicate) {
    throw new ValidationError(
      strings.validation.duplicateAccount(duplicate.name, isActive(duplicate)),
      'name',
    );
  }
};

/** Creates the account, its opening and any `laterEntries` in one batch. */
export const createAccount = (
  runtime: Runtime,
  id: string,
  {balance, date, ...details}: NewAccount,
  laterEntries: readonly Entry[] = [],
): Promise<void> =>
  commitWrite(runtime, async () => {
    const accounts = await queryAccounts(runtime.database);
    assertUniqueName(details.name, accounts);
    const emptyAccount = {
      ...details,
      id,
      archivedDay: null,
      balance: 0,
      openingId: null,
      openingDay: date,
      lastStatementDay: date,
    };
    const opening: Entry = {kind: 'balance', accountId: id, balance, date};
    const plan = await queryLedgerPlan(
      runtime.database,
      [emptyAccount],
      [opening, ...laterEntries].map(entry => ({entry})),
      runtime.services.getNow(),
    );
    return [
      ...buildAccountInserts(id, details, accounts.length),
      ...buildTransactionInserts(plan.transactions),
    ];
  });

export const addAccount = async (
  runtime: Runtime,
  account: NewAccount,
): Promise<string> => {
  const id = runtime.services.createId();
  await createAccount(runtime, id, account);
  await recordActivity(
    runtime,
    account.kind === 'debt' ? 'debtAdded' : 'accountAdded',
  );
  return id;
};

// Stored lines would change meaning: a debt's sign and spending rules differ.
const assertSameDebtKind = (
  account: Account,
  {kind, loan}: Pick<AccountDetails, 'kind' | 'loan'>,
) => {
  if (
    (kind === 'debt') !== (account.kind === 'debt') ||
    (loan === null) !== (account.loan === null)
  ) {
    throw new ValidationError(strings.accounts.fixedKind);
  }
};

/** The currency is fixed, because the account's lines carry it. */
export const editAccount = (
  runtime: Runtime,
  id: string,
  details: Omit<AccountDetails, 'currency'>,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const accounts = await queryAccounts(runtime.database);
    const account = getAccount(accounts, id);
    assertActive(account);
    assertSameDebtKind(account, details);
    assertUniqueName(
      details.name,
      accounts.filter(other => other.id !== id),
    );
    return buildAccountUpdates(id, details);
  });

const assertArchivable = (account: Account, accounts: readonly Account[]) => {
  assertActive(account);
  const text = strings.accounts.archive;
  if (listOtherFlowAccounts(accounts, account.id).length === 0) {
    throw new ValidationError(text.lastAccount(account.name));
  }
  const loan = findLoanPaidFrom(accounts, account.id);
  if (loan) {
    throw new ValidationError(text.paysLoan(account.name, loan.name));
  }
};

const planArchive = async (
  {database, services}: Runtime,
  id: string,
  closingEntry: Entry | null,
) => {
  const accounts = await queryAccounts(database);
  const account = getAccount(accounts, id);
  assertArchivable(account, accounts);
  const plan = await queryLedgerPlan(
    database,
    accounts,
    closingEntry ? [{entry: closingEntry}] : [],
    services.getNow(),
  );
  if (getPlannedBalance(account, plan) !== 0) {
    throw new LedgerError({code: 'nonZeroBalance', accountName: account.name});
  }
  return plan;
};

/** Archives an account that is at zero once `closingEntry`, if given, is added. */
export const archiveEmptyAccount = (
  runtime: Runtime,
  id: string,
  closingEntry: Entry | null = null,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const {transactions} = await planArchive(runtime, id, closingEntry);
    return [
      ...buildTransactionInserts(transactions),
      buildUpdate('accounts', id, {
        archivedDay: runtime.store.getState().today,
      }),
    ];
  });

/** Returns the runway after `archiveEmptyAccount`, which also ends the account's pace. */
export const previewArchive = (
  runtime: Runtime,
  id: string,
  closingEntry: Entry | null,
): Promise<CurrentRunway> =>
  runtime.writeMutex.runExclusive(async () => {
    const {accounts, converter, settings, today} = runtime.store.getState();
    const input = {
      accounts: accounts.map(account =>
        account.id === id ? {...account, archivedDay: today} : account,
      ),
      homeCurrency: settings.homeCurrency,
      converter,
      plan: await planArchive(runtime, id, closingEntry),
    };
    return queryCurrentRunway(runtime.database, input, today);
  });

export const restoreAccount = (runtime: Runtime, id: string): Promise<void> =>
  commitWrite(runtime, async () => {
    const accounts = await queryAccounts(runtime.database);
    const {name, loan} = getAccount(accounts, id);
    const payingAccount = loan && getAccount(accounts, loan.payingAccountId);
    if (payingAccount && !isActive(payingAccount)) {
      throw new ValidationError(
        strings.accounts.archivedPayingAccount(name, payingAccount.name),
      );
    }
    return [buildUpdate('accounts', id, {archivedDay: null})];
  });
