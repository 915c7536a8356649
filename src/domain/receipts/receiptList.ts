import {toMonth} from '../calendar/day';
import {groupBy, sumBy} from '../collections';
import type {Money} from '../money/money';
import {getReceiptMoney, type Receipt} from './receipt';

export interface ListedReceipt extends Pick<
  Receipt,
  | 'id'
  | 'status'
  | 'source'
  | 'sellerTaxId'
  | 'shopId'
  | 'shopName'
  | 'date'
  | 'time'
  | 'total'
  | 'currency'
  | 'warrantyUntil'
> {
  /** A product on the receipt that matches the search. */
  matchedProduct: string | null;
}

/** Groups in order of first appearance. Each shop group has at least one receipt. */
export const groupByMonthAndShop = (receipts: readonly ListedReceipt[]) =>
  [...groupBy(receipts, ({date}) => toMonth(date))].map(
    ([month, monthReceipts]) => ({
      month,
      receipts: monthReceipts,
      shopGroups: [
        ...groupBy(
          monthReceipts,
          ({id, sellerTaxId, shopId}) => shopId ?? sellerTaxId ?? id,
        ).values(),
      ],
    }),
  );

/** Returns null unless the known totals share one currency. */
export const sumReceiptTotals = (
  receipts: readonly ListedReceipt[],
): Money | null => {
  const totals = receipts.map(getReceiptMoney).filter(money => money !== null);
  const currency = totals[0]?.currency;
  return currency && totals.every(money => money.currency === currency)
    ? {amount: sumBy(totals, money => money.amount), currency}
    : null;
};
