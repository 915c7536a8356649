export const PRICE_SCHEMA = [
  // Scans look a product up by its identity columns, which never change.
  // mergedIntoId is the direct target of a merge; rootId is the end of that
  // chain, or the product's own id. Screens show only root products.
  `CREATE TABLE products (
    id INTEGER PRIMARY KEY,
    identityName TEXT NOT NULL,
    identityUnit TEXT NOT NULL,
    currency TEXT NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    unit TEXT NOT NULL CHECK (unit IN ('kg', 'l', 'pcs')),
    packSize REAL CHECK (packSize > 0),
    categoryId TEXT REFERENCES categories (id),
    isTracked INTEGER NOT NULL DEFAULT 0,
    mergedIntoId INTEGER,
    rootId INTEGER NOT NULL,
    intervalDays INTEGER,
    nextPurchaseDay TEXT,
    UNIQUE (identityName, identityUnit, currency)
  )`,
  'CREATE INDEX products_by_root ON products (rootId)',
  'CREATE INDEX products_by_size ON products (currency, unit, packSize)',

  // Pairs that may be one product. productId is the newer of the two.
  `CREATE TABLE product_matches (
    id INTEGER PRIMARY KEY,
    productId INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    candidateId INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    isDismissed INTEGER NOT NULL DEFAULT 0,
    UNIQUE (productId, candidateId)
  )`,
  'CREATE INDEX product_matches_by_candidate ON product_matches (candidateId)',

  // lineTotal is in ten-thousandths of the major unit. A merge leaves productId as it is.
  `CREATE TABLE receipt_items (
    id INTEGER PRIMARY KEY,
    receiptId TEXT NOT NULL REFERENCES receipts (id),
    productId INTEGER NOT NULL REFERENCES products (id),
    name TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit TEXT NOT NULL,
    unitPrice REAL NOT NULL,
    lineTotal INTEGER NOT NULL
  )`,
  'CREATE INDEX receipt_items_by_receipt ON receipt_items (receiptId)',
  `CREATE INDEX receipt_items_by_product
    ON receipt_items (productId, receiptId, unit)`,

  `CREATE TABLE manual_prices (
    id INTEGER PRIMARY KEY,
    productId INTEGER NOT NULL REFERENCES products (id),
    shopId TEXT REFERENCES shops (id),
    date TEXT NOT NULL,
    pricePerUnit REAL NOT NULL CHECK (pricePerUnit > 0)
  )`,
  'CREATE INDEX manual_prices_by_product ON manual_prices (productId)',

  // Derived from receipt_items and manual_prices, for root products. The key
  // stores a product's prices together in date order, so a period is one range.
  // receiptId has no foreign key, because its index would slow every merge.
  `CREATE TABLE price_points (
    productId INTEGER NOT NULL REFERENCES products (id),
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    sourceId INTEGER NOT NULL,
    receiptId TEXT,
    shopId TEXT REFERENCES shops (id),
    quantity REAL NOT NULL CHECK (quantity > 0),
    spent REAL NOT NULL,
    pricePerUnit REAL NOT NULL CHECK (pricePerUnit > 0),
    dayIndex INTEGER NOT NULL,
    logPrice REAL NOT NULL,
    PRIMARY KEY (productId, date, time, sourceId)
  ) WITHOUT ROWID`,
];
