import {findEarliestDay, type Day} from '@domain/calendar/day';
import {groupBy} from '@domain/collections';
import {getAccount} from '@domain/ledger/account';
import {getAffectedAccountDays, type Entry} from '@domain/ledger/entry';
import {
  planChanges,
  type LedgerPlan,
} from '@domain/ledger/planning/planChanges';
import type {AccountState} from '@domain/ledger/planning/planningState';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';
import {queryStatementsFrom} from './statements';
import {queryTransaction} from './transactions';

/** An addition has only `entry`, a reversal only `originalId`, a correction both. */
export interface ChangeRequest {
  entry?: Entry;
  originalId?: number;
}

type PlannedAccount = AccountState['account'];

/** Returns the balance at the end of `day`, reading only the later days. */
export const queryClosingBalance = async (
  database: Database,
  account: Pick<PlannedAccount, 'id' | 'balance'>,
  day: Day,
): Promise<number> => {
  const laterAmount = await queryValue<number>(
    database,
    'SELECT SUM(netAmount) AS value FROM daily_totals WHERE accountId = ? AND date > ?',
    [account.id, day],
  );
  return account.balance - (laterAmount ?? 0);
};

const queryFirstEntryDay = (database: Database, account: PlannedAccount) =>
  queryValue<Day>(
    database,
    `SELECT date AS value FROM lines
    WHERE accountId = ? AND transactionId != ?
      AND EXISTS (SELECT 1 FROM active_transactions
        WHERE active_transactions.id = lines.transactionId AND kind != 'adjustment')
    ORDER BY date LIMIT 1`,
    [account.id, account.openingId ?? 0],
  );

const queryAccountState = async (
  database: Database,
  account: PlannedAccount,
  days: Day[],
): Promise<AccountState> => {
  const fromDay = findEarliestDay(days)!;
  const closingBalances = new Map<Day, number>();
  for (const day of new Set(days)) {
    closingBalances.set(day, await queryClosingBalance(database, account, day));
  }
  const [statements, firstEntryDay] = await Promise.all([
    queryStatementsFrom(database, account.id, fromDay),
    queryFirstEntryDay(database, account),
  ]);
  return {account, fromDay, statements, closingBalances, firstEntryDay};
};

/** Plans `requests` against the stored ledger, without writing. */
export const queryLedgerPlan = async (
  database: Database,
  accounts: readonly PlannedAccount[],
  requests: readonly ChangeRequest[],
  now: number,
): Promise<LedgerPlan> => {
  const changes = await Promise.all(
    requests.map(async ({entry, originalId}) => ({
      entry,
      original:
        originalId === undefined
          ? undefined
          : await queryTransaction(database, originalId),
    })),
  );

  const accountStates = new Map<string, AccountState>();
  const daysByAccountId = groupBy(
    changes.flatMap(getAffectedAccountDays),
    ({accountId}) => accountId,
  );
  for (const [accountId, accountDays] of daysByAccountId) {
    const account = getAccount(accounts, accountId);
    const days = accountDays.map(({date}) => date);
    accountStates.set(
      accountId,
      await queryAccountState(database, account, days),
    );
  }

  const lastId = await queryValue<number>(
    database,
    'SELECT MAX(id) AS value FROM transactions',
  );
  return planChanges(changes, {
    accountStates,
    nextTransactionId: (lastId ?? 0) + 1,
    now,
  });
};
