import type {Receipt, ReceiptStatus} from '@domain/receipts/receipt';
import {normalizeText} from '@domain/text/normalizeText';
import type {Database} from '@interfaces/database';
import {queryFirstRow, queryValue} from '../sql';

export const RECEIPTS_WITH_SHOPS =
  'receipts LEFT JOIN shops ON shops.id = receipts.shopId';

const SELECT_RECEIPTS = `SELECT receipts.*, shops.name AS shopName,
  shops.city AS shopCity FROM ${RECEIPTS_WITH_SHOPS}`;

export const queryReceipt = (
  database: Database,
  receiptId: string,
): Promise<Receipt | null> =>
  queryFirstRow(database, `${SELECT_RECEIPTS} WHERE receipts.id = ?`, [
    receiptId,
  ]);

export const queryReceiptsByStatus = (
  database: Database,
  status: ReceiptStatus,
): Promise<Receipt[]> =>
  database.query(
    `${SELECT_RECEIPTS} WHERE status = ? ORDER BY createdAt DESC`,
    [status],
  );

export const queryReceiptIdByFiscalId = (
  database: Database,
  {country, fiscalId}: {country: string; fiscalId: string},
): Promise<string | null> =>
  queryValue(
    database,
    'SELECT id AS value FROM receipts WHERE country = ? AND fiscalId = ?',
    [country, fiscalId],
  );

export type Purchase = Pick<
  Receipt,
  'id' | 'sellerTaxId' | 'shopName' | 'date' | 'time' | 'total' | 'currency'
>;

const isSameShop = (left: Purchase, right: Purchase) =>
  left.sellerTaxId && right.sellerTaxId
    ? left.sellerTaxId === right.sellerTaxId
    : normalizeText(left.shopName ?? '') ===
      normalizeText(right.shopName ?? '');

/** Finds another receipt with the same shop, total and minute, or day if one has no time. */
export const querySimilarReceiptId = async (
  database: Database,
  purchase: Purchase,
): Promise<string | null> => {
  const {id, date, time, total, currency} = purchase;
  const candidates = await database.query<Receipt>(
    `${SELECT_RECEIPTS}
    WHERE date = ? AND total = ? AND currency = ? AND receipts.id <> ?`,
    [date, total, currency, id],
  );
  const similarReceipt = candidates.find(
    candidate =>
      isSameShop(candidate, purchase) &&
      (time === null || candidate.time === null || candidate.time === time),
  );
  return similarReceipt?.id ?? null;
};
