export const RECEIPT_SCHEMA = [
  // identityKey is the country with the tax id, or with the normalised name.
  `CREATE TABLE shops (
    id TEXT PRIMARY KEY NOT NULL,
    identityKey TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    taxId TEXT,
    city TEXT
  )`,
  // date and time are the seller's local ones; savedDay is the user's.
  `CREATE TABLE receipts (
    id TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'pending', 'unresolved', 'saved')),
    source TEXT NOT NULL CHECK (source IN ('qr', 'photo', 'pdf', 'link')),
    country TEXT NOT NULL,
    fiscalId TEXT,
    qrText TEXT,
    sellerTaxId TEXT,
    shopId TEXT REFERENCES shops (id),
    date TEXT NOT NULL,
    time TEXT,
    issuedAt INTEGER,
    total INTEGER,
    currency TEXT,
    officialUrl TEXT,
    imagePath TEXT,
    pdfPath TEXT,
    warrantyUntil TEXT,
    purgedAt INTEGER,
    retryCount INTEGER NOT NULL DEFAULT 0,
    nextRetryAt INTEGER,
    lookupFailure TEXT,
    createdAt INTEGER NOT NULL,
    savedDay TEXT,
    UNIQUE (country, fiscalId)
  )`,
  'CREATE INDEX receipts_by_date ON receipts (date, time)',
  'CREATE INDEX receipts_by_shop ON receipts (shopId, date)',
  'CREATE INDEX receipts_by_status ON receipts (status, savedDay)',
  `CREATE INDEX receipts_by_warranty ON receipts (warrantyUntil)
    WHERE warrantyUntil IS NOT NULL`,
];
