import {RowGroup} from '@components/molecules/RowGroup';
import {queryLinePrices} from '@db/queries/prices/linePrices';
import type {Day} from '@domain/calendar/day';
import type {ResolvedItem} from '@domain/receipts/resolvedReceipt';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {ReceiptItemRow} from './ReceiptItemRow';

interface ReceiptItemRowsProps {
  items: readonly ResolvedItem[];
  currency: string;
  date: Day;
  /** For a saved receipt: its lines then open their products. */
  receiptId?: string;
}

/** A card of receipt lines, each compared with the previous purchase of its product. */
export const ReceiptItemRows = ({
  items,
  currency,
  date,
  receiptId,
}: ReceiptItemRowsProps) => {
  const prices = useLiveQuery(
    queryLinePrices,
    items,
    currency,
    date,
    receiptId,
  );
  return (
    <RowGroup>
      {items.map((item, index) => (
        <ReceiptItemRow
          key={index}
          item={item}
          currency={currency}
          price={prices.data?.[index] ?? null}
          opensProduct={receiptId !== undefined}
        />
      ))}
    </RowGroup>
  );
};
