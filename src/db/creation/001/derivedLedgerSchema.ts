/** Views, and tables that a trigger derives from `lines`. */
export const DERIVED_LEDGER_SCHEMA = [
  `CREATE TABLE account_balances (
    accountId TEXT PRIMARY KEY NOT NULL,
    balance INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE daily_totals (
    accountId TEXT NOT NULL,
    date TEXT NOT NULL,
    netAmount INTEGER NOT NULL DEFAULT 0,
    expenseAmount INTEGER NOT NULL DEFAULT 0,
    refundAmount INTEGER NOT NULL DEFAULT 0,
    spendingCount INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (accountId, date)
  ) WITHOUT ROWID`,

  // The outer statement's conflict policy would override INSERT OR IGNORE here.
  `CREATE TRIGGER lines_update_totals AFTER INSERT ON lines
    WHEN NEW.accountId IS NOT NULL
    BEGIN
      INSERT INTO account_balances (accountId) SELECT NEW.accountId
        WHERE NOT EXISTS (SELECT 1 FROM account_balances WHERE accountId = NEW.accountId);
      UPDATE account_balances SET balance = balance + NEW.amount
        WHERE accountId = NEW.accountId;

      INSERT INTO daily_totals (accountId, date) SELECT NEW.accountId, NEW.date
        WHERE NOT EXISTS (SELECT 1 FROM daily_totals
          WHERE accountId = NEW.accountId AND date = NEW.date);
      UPDATE daily_totals SET
        netAmount = netAmount + NEW.amount,
        expenseAmount = expenseAmount
          - CASE WHEN NEW.amount * NEW.spendingSign < 0 THEN NEW.amount ELSE 0 END,
        refundAmount = refundAmount
          + CASE WHEN NEW.amount * NEW.spendingSign > 0 THEN NEW.amount ELSE 0 END,
        spendingCount = spendingCount + NEW.spendingSign
        WHERE accountId = NEW.accountId AND date = NEW.date;
    END`,

  `CREATE VIEW active_transactions AS
    SELECT * FROM transactions AS original
    WHERE reversesId IS NULL
      AND NOT EXISTS (SELECT 1 FROM transactions WHERE reversesId = original.id)`,

  `CREATE VIEW statements AS
    SELECT transactionId, accountId, date, position, statedBalance,
      (SELECT SUM(amount) FROM lines
        WHERE accountId = line.accountId AND date = line.date
          AND position = line.position) AS difference,
      (SELECT COALESCE(SUM(amount), 0) FROM named_parts
        WHERE transactionId = line.transactionId) AS namedAmount,
      (SELECT COALESCE(SUM(amount), 0) FROM named_parts
        WHERE transactionId = line.transactionId AND isOneOff) AS oneOffAmount,
      (SELECT effectiveAt FROM transactions
        WHERE id = line.transactionId) AS effectiveAt
    FROM lines AS line
    WHERE statedBalance IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM transactions WHERE reversesId = line.transactionId)`,
];
