import type {Day} from '@domain/calendar/day';
import type {Receipt} from '@domain/receipts/receipt';
import type {Database} from '@interfaces/database';
import type {KeyRange, KeyRangeSource} from './keyRanges';

export interface ExportedReceipt extends Pick<
  Receipt,
  | 'id'
  | 'date'
  | 'time'
  | 'country'
  | 'total'
  | 'currency'
  | 'warrantyUntil'
  | 'officialUrl'
> {
  shopName: string | null;
  city: string | null;
  taxId: string | null;
  itemCount: number;
}

export interface ExportedPrice {
  date: Day;
  productName: string;
  shopName: string | null;
  /** In major units, as `spent` is. */
  pricePerUnit: number;
  unit: string;
  currency: string;
  quantity: number;
  spent: number;
  /** Null for a typed price. */
  receiptId: string | null;
}

export const RECEIPT_SOURCE: KeyRangeSource = {
  table: 'receipts',
  keyColumn: 'date',
};
export const PRICE_SOURCE: KeyRangeSource = {
  table: 'price_points',
  keyColumn: 'productId',
};

export const queryExportedReceipts = (
  database: Database,
  dayRange: KeyRange,
): Promise<ExportedReceipt[]> =>
  database.query(
    `SELECT receipt.id, date, time, country, total, currency, warrantyUntil,
      officialUrl, shop.name AS shopName, shop.city,
      COALESCE(shop.taxId, sellerTaxId) AS taxId,
      (SELECT COUNT(*) FROM receipt_items WHERE receiptId = receipt.id) AS itemCount
    FROM receipts AS receipt
    LEFT JOIN shops AS shop ON shop.id = receipt.shopId
    WHERE status <> 'draft' AND date > ? AND date <= ?
    ORDER BY date, time`,
    dayRange,
  );

export const queryExportedPrices = (
  database: Database,
  productIdRange: KeyRange,
): Promise<ExportedPrice[]> =>
  database.query(
    `SELECT point.date, point.pricePerUnit, point.quantity, point.spent,
      point.receiptId, product.name AS productName, product.unit,
      product.currency, shop.name AS shopName
    FROM price_points AS point
    JOIN products AS product ON product.id = point.productId
    LEFT JOIN shops AS shop ON shop.id = point.shopId
    WHERE point.productId > ? AND point.productId <= ?
    ORDER BY point.productId, point.date, point.time`,
    productIdRange,
  );
