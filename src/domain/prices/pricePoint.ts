import {toDayIndex, type Day} from '../calendar/day';
import {groupBy, sumBy} from '../collections';
import {LINE_TOTAL_SCALE, type Product, type TillItem} from './product';

/** A receipt line with its product. `lineTotal` is scaled by `LINE_TOTAL_SCALE`. */
export type ProductLine = Omit<TillItem, 'name'> &
  Pick<Product, 'rootId' | 'packSize'>;

export interface Purchase {
  receiptId: string;
  shopId: string | null;
  date: Day;
  /** The receipt's time of day, which orders the prices of one date. */
  time: string | null;
}

export type PurchaseLine = ProductLine & Purchase & {id: number};

export interface ManualPrice {
  id: number;
  productId: number;
  shopId: string | null;
  date: Day;
  pricePerUnit: number;
}

/** A row of `price_points`. Amounts are in major units. */
export type PricePoint = {
  productId: number;
  date: Day;
  time: string;
  /** The id of one of its receipt lines, or of its manual price. */
  sourceId: number;
  /** Null for a manual price. */
  receiptId: string | null;
  shopId: string | null;
  quantity: number;
  spent: number;
  pricePerUnit: number;
  /** The regression's x and y, stored because SQLite has no logarithm. */
  dayIndex: number;
  logPrice: number;
};

/** Sorts a manual price after the purchases of its date. */
const MANUAL_PRICE_TIME = '24:00';

/** Returns, discounts and free items have no price. */
export const hasPrice = (line: Omit<TillItem, 'name'>): boolean =>
  line.quantity > 0 && line.lineTotal > 0;

export const getMeasuredQuantity = (
  {quantity, unit}: Omit<TillItem, 'name'>,
  packSize: number | null,
): number => (unit === 'pcs' ? quantity * (packSize ?? 1) : quantity);

/** Returns one point for each product on each receipt. */
export const createPurchasePoints = (
  lines: readonly PurchaseLine[],
): PricePoint[] => {
  const lineGroups = groupBy(
    lines.filter(hasPrice),
    line => `${line.rootId} ${line.receiptId}`,
  );
  return [...lineGroups.values()].map(group => {
    const {id, rootId, receiptId, shopId, date, time} = group[0]!;
    const quantity = sumBy(group, line =>
      getMeasuredQuantity(line, line.packSize),
    );
    const spent = sumBy(group, line => line.lineTotal) / LINE_TOTAL_SCALE;
    return {
      productId: rootId,
      date,
      time: time ?? '',
      sourceId: id,
      receiptId,
      shopId,
      quantity,
      spent,
      pricePerUnit: spent / quantity,
      dayIndex: toDayIndex(date),
      logPrice: Math.log(spent / quantity),
    };
  });
};

export const createManualPoint = ({id, ...price}: ManualPrice): PricePoint => ({
  ...price,
  time: MANUAL_PRICE_TIME,
  sourceId: id,
  receiptId: null,
  quantity: 1,
  spent: 0,
  dayIndex: toDayIndex(price.date),
  logPrice: Math.log(price.pricePerUnit),
});
