const createAppendOnlyTriggers = (table: string) =>
  ['UPDATE', 'DELETE'].map(
    operation => `CREATE TRIGGER ${table}_reject_${operation.toLowerCase()}
      BEFORE ${operation} ON ${table}
      BEGIN SELECT RAISE(ABORT, '${table} is append-only'); END`,
  );

export const LEDGER_SCHEMA = [
  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    currency TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('bank', 'cash', 'savings', 'crypto', 'debt')),
    isInRunway INTEGER NOT NULL,
    archivedDay TEXT,
    sortIndex INTEGER NOT NULL
  )`,
  `CREATE TABLE loans (
    id TEXT PRIMARY KEY NOT NULL REFERENCES accounts (id),
    apr REAL NOT NULL CHECK (apr BETWEEN 0 AND 200),
    monthlyPayment INTEGER NOT NULL CHECK (monthlyPayment >= 0),
    payingAccountId TEXT NOT NULL REFERENCES accounts (id)
  )`,

  // accountId, currency and amount repeat the first line, so that reports need
  // no join. receiptId has no foreign key, because a receipt can be deleted.
  `CREATE TABLE transactions (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('income', 'expense', 'refund', 'transfer',
      'payment', 'balance', 'adjustment', 'reversal')),
    date TEXT NOT NULL,
    accountId TEXT NOT NULL REFERENCES accounts (id),
    currency TEXT NOT NULL,
    amount INTEGER NOT NULL,
    categoryId TEXT REFERENCES categories (id),
    source TEXT NOT NULL,
    normalizedSource TEXT NOT NULL,
    note TEXT NOT NULL,
    normalizedNote TEXT NOT NULL,
    isOneOff INTEGER NOT NULL,
    receiptId TEXT,
    foreignAmount INTEGER,
    foreignCurrency TEXT,
    reversesId INTEGER,
    correctsId INTEGER,
    adjustsId INTEGER,
    causeId INTEGER,
    createdAt INTEGER NOT NULL,
    createdDay TEXT NOT NULL,
    effectiveAt INTEGER NOT NULL
  )`,
  'CREATE INDEX transactions_by_date ON transactions (date)',
  'CREATE INDEX transactions_by_kind ON transactions (kind, createdDay)',
  // Covers the sum of a month's spending.
  `CREATE INDEX transactions_by_kind_and_date ON transactions
    (kind, date, reversesId, categoryId, currency, amount)`,
  'CREATE INDEX transactions_by_source ON transactions (normalizedSource)',
  `CREATE UNIQUE INDEX transactions_by_reversed ON transactions (reversesId)
    WHERE reversesId IS NOT NULL`,
  `CREATE UNIQUE INDEX transactions_by_corrected ON transactions (correctsId)
    WHERE correctsId IS NOT NULL`,
  `CREATE INDEX transactions_by_receipt ON transactions (receiptId)
    WHERE receiptId IS NOT NULL`,
  ...createAppendOnlyTriggers('transactions'),

  // A null accountId is the world account.
  `CREATE TABLE lines (
    id INTEGER PRIMARY KEY,
    transactionId INTEGER NOT NULL REFERENCES transactions (id),
    accountId TEXT REFERENCES accounts (id),
    currency TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount = CAST(amount AS INTEGER)),
    date TEXT NOT NULL,
    position INTEGER NOT NULL,
    spendingSign INTEGER NOT NULL,
    statedBalance INTEGER
  )`,
  'CREATE INDEX lines_by_transaction ON lines (transactionId)',
  `CREATE INDEX lines_by_account ON lines (accountId, date, position)
    WHERE accountId IS NOT NULL`,
  `CREATE INDEX lines_by_date ON lines (date, position)
    WHERE accountId IS NOT NULL`,
  `CREATE INDEX lines_by_statement ON lines (accountId, date, position)
    WHERE statedBalance IS NOT NULL`,
  ...createAppendOnlyTriggers('lines'),

  `CREATE TABLE named_parts (
    id TEXT PRIMARY KEY NOT NULL,
    transactionId INTEGER NOT NULL REFERENCES transactions (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    note TEXT NOT NULL,
    isOneOff INTEGER NOT NULL
  )`,
  'CREATE INDEX named_parts_by_transaction ON named_parts (transactionId)',

  `CREATE TABLE rates (
    currency TEXT NOT NULL,
    date TEXT NOT NULL,
    base TEXT NOT NULL,
    rate REAL NOT NULL CHECK (rate > 0),
    fetchedAt INTEGER NOT NULL,
    isManual INTEGER NOT NULL,
    PRIMARY KEY (currency, date)
  ) WITHOUT ROWID`,
];
