import type {Account, AccountDetails, LoanTerms} from '@domain/ledger/account';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildInserts, buildUpdate, type SqlRow} from '../sql';

type AccountRow = SqlRow<Omit<Account, 'loan'>> &
  Omit<LoanTerms, 'payingAccountId'> & {payingAccountId: string | null};

export const queryAccounts = async (database: Database): Promise<Account[]> => {
  const rows = await database.query<AccountRow>(
    `SELECT accounts.id AS id, name, currency, kind, isInRunway, archivedDay,
      balance, apr, monthlyPayment, payingAccountId,
      (SELECT transactionId FROM statements WHERE accountId = accounts.id
        ORDER BY date, position LIMIT 1) AS openingId,
      (SELECT date FROM statements WHERE accountId = accounts.id
        ORDER BY date LIMIT 1) AS openingDay,
      (SELECT date FROM statements WHERE accountId = accounts.id
        ORDER BY date DESC LIMIT 1) AS lastStatementDay
    FROM accounts
    JOIN account_balances ON account_balances.accountId = accounts.id
    LEFT JOIN loans ON loans.id = accounts.id
    ORDER BY sortIndex`,
  );
  return rows.map(({apr, monthlyPayment, payingAccountId, ...row}) => ({
    ...row,
    isInRunway: row.isInRunway === 1,
    loan: payingAccountId ? {apr, monthlyPayment, payingAccountId} : null,
  }));
};

export const buildAccountInserts = (
  id: string,
  {name, currency, kind, isInRunway, loan}: AccountDetails,
  sortIndex: number,
): SqlStatement[] => [
  ...buildInserts('accounts', [
    {id, name, currency, kind, isInRunway, sortIndex},
  ]),
  ...buildInserts('loans', loan ? [{id, ...loan}] : []),
];

export const buildAccountUpdates = (
  id: string,
  {name, kind, isInRunway, loan}: Omit<AccountDetails, 'currency'>,
): SqlStatement[] => [
  buildUpdate('accounts', id, {name, kind, isInRunway}),
  ...(loan ? [buildUpdate('loans', id, {...loan})] : []),
];
