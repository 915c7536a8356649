import {queryReceiptsByStatus} from '@db/queries/receipts';
import {isRetryDue} from '@domain/receipts/lookup';
import type {Receipt} from '@domain/receipts/receipt';
import type {Runtime} from '../runtime';
import {lookUpReceipt} from './lookUpReceipt';

const retryReceipts = async (
  runtime: Runtime,
  isSelected: (receipt: Receipt) => boolean,
) => {
  const {busyReceiptIds, database} = runtime;
  const receiptIds = (await queryReceiptsByStatus(database, 'pending'))
    .filter(receipt => isSelected(receipt) && !busyReceiptIds.has(receipt.id))
    .map(({id}) => id);
  // Marking every id as busy first keeps a concurrent run from repeating a request.
  receiptIds.forEach(id => busyReceiptIds.add(id));
  for (const receiptId of receiptIds) {
    // A receipt that cannot be written stays pending, and blocks no other.
    await Promise.allSettled([lookUpReceipt(runtime, receiptId)]);
  }
};

export const retryDueReceipts = (runtime: Runtime): Promise<void> =>
  retryReceipts(runtime, receipt =>
    isRetryDue(receipt, runtime.services.getNow()),
  );

/** Ignores the back-off, because the lost connection was the likely cause. */
export const retryReceiptsOnReconnect = (runtime: Runtime): Promise<void> =>
  retryReceipts(runtime, ({lookupFailure}) => lookupFailure === 'unavailable');
