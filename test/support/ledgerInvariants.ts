import {RECEIPT_DIRECTORY} from '@actions/receipts/files';
import {queryOverview} from '@db/queries/overview';
import {queryReceiptFilePaths} from '@db/queries/receiptFiles';
import {RECEIPT_INVARIANT_QUERIES} from './receiptInvariants';

/** Each query returns the rows that violate one invariant. */
const LEDGER_INVARIANT_QUERIES = {
  'transactions sum to zero': `
    SELECT transactionId FROM lines GROUP BY transactionId, currency HAVING SUM(amount) != 0`,
  'transactions have two sides': `
    SELECT id FROM transactions
    WHERE (SELECT COUNT(*) FROM lines WHERE transactionId = transactions.id) < 2`,
  'stated balances hold': `
    SELECT transactionId FROM statements WHERE statedBalance != (
      SELECT SUM(amount) FROM lines WHERE accountId = statements.accountId
        AND (date < statements.date OR (date = statements.date AND position <= statements.position)))`,
  'named parts stay within their fall': `
    SELECT transactionId FROM statements WHERE namedAmount > MAX(0, -difference)`,
  'named parts belong to an active statement': `
    SELECT id FROM named_parts WHERE transactionId NOT IN (SELECT transactionId FROM statements)`,
  'no active line precedes its opening': `
    SELECT id FROM lines WHERE accountId IS NOT NULL
      AND transactionId IN (SELECT id FROM active_transactions WHERE kind != 'adjustment')
      AND date < (SELECT MIN(date) FROM statements WHERE accountId = lines.accountId)`,
  'cached balances match the lines': `
    SELECT accountId FROM account_balances
    WHERE balance != (SELECT SUM(amount) FROM lines WHERE accountId = account_balances.accountId)`,
  'daily totals match the active transactions': `
    SELECT date FROM daily_totals WHERE refundAmount - expenseAmount != (
      SELECT COALESCE(SUM(amount), 0) FROM active_transactions
      WHERE accountId = daily_totals.accountId AND date = daily_totals.date
        AND kind IN ('expense', 'refund', 'payment') AND NOT isOneOff)`,
  'daily totals match the lines': `
    SELECT accountId, date, SUM(amount), SUM(spendingSign) FROM lines
    WHERE accountId IS NOT NULL GROUP BY accountId, date
    EXCEPT SELECT accountId, date, netAmount, spendingCount FROM daily_totals`,
  'kept days match the statements and incomes': `
    SELECT substr(createdDay, 1, 7) AS month, SUM(DISTINCT 1 << (substr(createdDay, 9) - 1))
    FROM transactions WHERE kind IN ('balance', 'income') GROUP BY month
    EXCEPT SELECT month, dayMask FROM kept_days`,
  'a transaction repeats its first line': `
    SELECT id, accountId, currency, amount, date FROM transactions
    EXCEPT SELECT transactionId, accountId, currency, amount, date FROM lines
    WHERE id IN (SELECT MIN(id) FROM lines GROUP BY transactionId)`,
  'lines have the currency of their account': `
    SELECT accountId, currency FROM lines WHERE accountId IS NOT NULL
    EXCEPT SELECT id, currency FROM accounts`,
  'every account has an opening': `
    SELECT id FROM accounts EXCEPT SELECT accountId FROM statements`,
  'a reversal has the date of a reversible original': `
    SELECT reversesId, date FROM transactions WHERE kind = 'reversal'
    EXCEPT SELECT id, date FROM transactions WHERE kind NOT IN ('reversal', 'adjustment')`,
  'archived accounts are at zero': `
    SELECT id FROM accounts JOIN account_balances ON accountId = id
    WHERE archivedDay IS NOT NULL AND balance != 0`,
  'no loan is overpaid': `
    SELECT id FROM loans JOIN account_balances ON accountId = id WHERE balance > 0`,
  'an active loan has an active paying account': `
    SELECT id FROM loans
    WHERE id IN (SELECT id FROM accounts WHERE archivedDay IS NULL)
      AND payingAccountId IN (SELECT id FROM accounts WHERE archivedDay IS NOT NULL)`,
};

const INVARIANT_QUERIES = {
  ...LEDGER_INVARIANT_QUERIES,
  ...RECEIPT_INVARIANT_QUERIES,
};

export const findViolatedInvariants = async database => {
  const violations = [];
  for (const [invariant, sql] of Object.entries(INVARIANT_QUERIES)) {
    const rows = await database.query(sql);
    if (rows.length > 0) {
      violations.push({invariant, rows});
    }
  }
  return violations;
};

/** Adds the rules that span the database, the files and the store. */
export const expectConsistentApp = async ({database, services, store}) => {
  const {settings, today, accounts, latestRates, runway} = store.getState();
  expect(await findViolatedInvariants(database)).toEqual([]);
  expect(await services.files.listFiles(RECEIPT_DIRECTORY)).toEqual(
    expect.arrayContaining(await queryReceiptFilePaths(database)),
  );
  expect(
    await queryOverview(database, settings.homeCurrency, today),
  ).toMatchObject({accounts, latestRates, runway});
};
