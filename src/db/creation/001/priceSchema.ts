export const PRICE_SCHEMA = [
  `CREATE TABLE products (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    unit TEXT NOT NULL CHECK (unit IN ('kg', 'l', 'pcs')),
    currency TEXT NOT NULL,
    packSize REAL,
    isTracked INTEGER NOT NULL DEFAULT 0,
    categoryId TEXT REFERENCES categories (id),
    mergedIntoId INTEGER,
    UNIQUE (normalizedName, unit, currency)
  )`,
  // lineTotal is in ten-thousandths of the major unit.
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
  'CREATE INDEX receipt_items_by_product ON receipt_items (productId)',
  // A manual price has no receiptId.
  `CREATE TABLE price_points (
    id INTEGER PRIMARY KEY,
    productId INTEGER NOT NULL REFERENCES products (id),
    shopId TEXT REFERENCES shops (id),
    receiptId TEXT REFERENCES receipts (id),
    date TEXT NOT NULL,
    pricePerUnit REAL NOT NULL CHECK (pricePerUnit > 0),
    quantity REAL NOT NULL CHECK (quantity > 0)
  )`,
  'CREATE INDEX price_points_by_product ON price_points (productId, date)',
  'CREATE INDEX price_points_by_receipt ON price_points (receiptId)',
  'CREATE INDEX price_points_by_date ON price_points (date)',
];
