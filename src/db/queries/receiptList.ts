import {toMonth, type Month} from '@domain/calendar/day';
import type {ListedReceipt} from '@domain/receipts/receiptList';
import {normalizeText} from '@domain/text/normalizeText';
import type {Database} from '@interfaces/database';
import {RECEIPTS_WITH_SHOPS} from './receipts';

export interface ReceiptFilter {
  searchText: string;
  scope: keyof typeof SCOPE_CONDITIONS;
}

export const RECEIPT_PAGE_SIZE = 40;
const MAX_SEARCH_WORD_COUNT = 6;

const SCOPE_CONDITIONS = {
  all: '1',
  warranties: 'warrantyUntil IS NOT NULL',
  unlogged: `total IS NOT NULL AND NOT EXISTS (SELECT 1 FROM active_transactions
    WHERE receiptId = receipts.id)`,
};

// The unary plus keeps the planner on the receipt's few lines.
const selectMatchingItem = (nameCondition: string) =>
  `SELECT name FROM receipt_items WHERE receiptId = receipts.id
    AND +productId IN (SELECT product.id FROM products AS product
      JOIN products AS root ON root.id = product.rootId WHERE ${nameCondition})`;

const PRODUCT_HAS_WORD = `instr(product.identityName || ' ' || root.normalizedName, ?)`;
const RECEIPT_HAS_WORD = `(instr(shops.normalizedName, ?)
  OR EXISTS (${selectMatchingItem(PRODUCT_HAS_WORD)}))`;

/** Returns the newest matches first. A `rowCount` of -1 means no limit. */
const queryListedReceipts = (
  database: Database,
  {searchText, scope}: ReceiptFilter,
  rowCount: number,
  month?: Month,
): Promise<ListedReceipt[]> => {
  const words = normalizeText(searchText)
    .split(' ', MAX_SEARCH_WORD_COUNT)
    .filter(word => word !== '');
  const wordCondition = words.map(() => PRODUCT_HAS_WORD).join(' OR ');
  const conditions = [
    "status <> 'draft'",
    SCOPE_CONDITIONS[scope],
    ...(month ? ['date BETWEEN ? AND ?'] : []),
    ...words.map(() => RECEIPT_HAS_WORD),
  ];
  return database.query(
    `SELECT receipts.id AS id, status, source, sellerTaxId, shopId,
      shops.name AS shopName, date, time, total, currency, warrantyUntil,
      (${wordCondition ? selectMatchingItem(wordCondition) : 'NULL'}) AS matchedProduct
    FROM ${RECEIPTS_WITH_SHOPS} WHERE ${conditions.join(' AND ')}
    ORDER BY date DESC, time DESC LIMIT CAST(? AS INTEGER)`,
    [
      ...words,
      ...(month ? [`${month}-01`, `${month}-31`] : []),
      ...words.flatMap(word => [word, word]),
      rowCount,
    ],
  );
};

/** Returns whole months, so that their totals are right, up to at least `rowCount` receipts. */
export const queryReceiptPage = async (
  database: Database,
  filter: ReceiptFilter,
  rowCount: number = RECEIPT_PAGE_SIZE,
): Promise<{receipts: ListedReceipt[]; hasMore: boolean}> => {
  const receipts = await queryListedReceipts(database, filter, rowCount);
  if (receipts.length < rowCount) {
    return {receipts, hasMore: false};
  }
  const lastMonth = toMonth(receipts.at(-1)!.date);
  return {
    receipts: [
      ...receipts.filter(({date}) => toMonth(date) !== lastMonth),
      ...(await queryListedReceipts(database, filter, -1, lastMonth)),
    ],
    hasMore: true,
  };
};

export const queryHasAnyReceipt = async (
  database: Database,
): Promise<boolean> => {
  const receipts = await queryListedReceipts(
    database,
    {searchText: '', scope: 'all'},
    1,
  );
  return receipts.length > 0;
};
