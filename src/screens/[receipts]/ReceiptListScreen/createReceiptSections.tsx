import {Amount} from '@components/molecules/Amount';
import type {ListSection} from '@components/organisms/GroupedList';
import type {Money} from '@domain/money/money';
import {getReceiptMoney} from '@domain/receipts/receipt';
import {
  groupByMonthAndShop,
  sumReceiptTotals,
  type ListedReceipt,
} from '@domain/receipts/receiptList';
import {formatMonth} from '@utils/formatDate';

/** A shop with several receipts in a month gets a row of its own above them. */
export type ReceiptRow = {
  key: string;
  receipt: ListedReceipt;
  money: Money | null;
} & ({type: 'shop'; receiptCount: number} | {type: 'single' | 'nested'});

const createShopRows = (receipts: ListedReceipt[]): ReceiptRow[] => {
  const rows = receipts.map((receipt): ReceiptRow => ({
    type: receipts.length > 1 ? 'nested' : 'single',
    key: receipt.id,
    receipt,
    money: getReceiptMoney(receipt),
  }));
  if (receipts.length > 1) {
    rows.unshift({
      type: 'shop',
      key: `shop:${receipts[0]!.id}`,
      receipt: receipts[0]!,
      receiptCount: receipts.length,
      money: sumReceiptTotals(receipts),
    });
  }
  return rows;
};

export const createReceiptSections = (
  receipts: readonly ListedReceipt[],
): ListSection<ReceiptRow>[] =>
  groupByMonthAndShop(receipts).map(group => {
    const money = sumReceiptTotals(group.receipts);
    return {
      key: group.month,
      title: formatMonth(group.month),
      trailing: money && (
        <Amount
          money={money}
          layout="inline"
          variant="caption"
          color="textMuted"
        />
      ),
      data: group.shopGroups.flatMap(createShopRows),
    };
  });
