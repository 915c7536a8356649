export const STREAK_SCHEMA = [
  // Derived from `transactions`: bit 0 of dayMask is set if a statement or an
  // income was made on the 1st. Ten years of streak history are 120 rows.
  `CREATE TABLE kept_days (
    month TEXT PRIMARY KEY NOT NULL,
    dayMask INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  `CREATE TRIGGER transactions_update_kept_days AFTER INSERT ON transactions
    WHEN NEW.kind IN ('balance', 'income')
    BEGIN
      INSERT INTO kept_days (month) SELECT substr(NEW.createdDay, 1, 7)
        WHERE NOT EXISTS (SELECT 1 FROM kept_days
          WHERE month = substr(NEW.createdDay, 1, 7));
      UPDATE kept_days SET dayMask = dayMask | (1 << (substr(NEW.createdDay, 9) - 1))
        WHERE month = substr(NEW.createdDay, 1, 7);
    END`,
];
