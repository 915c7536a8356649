import {strings} from '@constants/languages';
import {
  buildAccountInserts,
  buildAccountUpdates,
  queryAccounts,
} from '@db/queries/accounts';
import {queryLedgerPlan} from '@db/queries/ledgerPlan';
import {buildTransactionInserts} from '@db/queries/transactions';
import {buildUpdate} from '@db/sql';
import type {Day} from '@domain/calendar/day';
import {
  assertActive,
  getAccount,
  type Account,
  type AccountDetails,
} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {LedgerError} from '@domain/ledger/LedgerError';
import {getAccountLines, sumAmounts} from '@domain/ledger/transaction';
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
      strings.validation.duplicateAccount(duplicate.name),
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

/** The currency is fixed, because the account's lines carry it. */
export const editAccount = (
  runtime: Runtime,
  id: string,
  details: Omit<AccountDetails, 'currency'>,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const accounts = await queryAccounts(runtime.database);
    assertActive(getAccount(accounts, id));
    assertUniqueName(
      details.name,
      accounts.filter(account => account.id !== id),
    );
    return buildAccountUpdates(id, details);
  });

/** Archives an account that is at zero once `closingEntry`, if given, is added. */
export const archiveAccount = (
  runtime: Runtime,
  id: string,
  closingEntry?: Entry,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const {database, services, store} = runtime;
    const accounts = await queryAccounts(database);
    const account = getAccount(accounts, id);
    assertActive(account);
    const {transactions} = await queryLedgerPlan(
      database,
      accounts,
      closingEntry ? [{entry: closingEntry}] : [],
      services.getNow(),
    );
    if (account.balance + sumAmounts(getAccountLines(transactions, id)) !== 0) {
      throw new LedgerError({
        code: 'nonZeroBalance',
        accountName: account.name,
      });
    }
    return [
      ...buildTransactionInserts(transactions),
      buildUpdate('accounts', id, {archivedDay: store.getState().today}),
    ];
  });

export const restoreAccount = (runtime: Runtime, id: string): Promise<void> =>
  commitWrite(runtime, async () => [
    buildUpdate('accounts', id, {archivedDay: null}),
  ]);
