/** Each query returns the rows that violate one invariant. */
const INVARIANT_QUERIES = {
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
