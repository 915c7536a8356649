import {strings} from '@constants/languages';
import {parseReceiptLink} from '@domain/receipts/link';
import {ValidationError} from '@domain/ValidationError';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';
import {lookUpReceipt} from './lookUpReceipt';
import type {DuplicateOptions} from './refusals';
import {
  buildStatusChange,
  prepareLinkColumns,
  writeReceipt,
} from './writeReceipt';

const messages = strings.scan.photoCode;

const fetchPhotoLink = async ({services}: Runtime, imagePath: string) => {
  const reply = await services.resolver.extractPhotoLink(imagePath);
  const result = reply.status === 'found' ? parseReceiptLink(reply.url) : reply;
  switch (result.status) {
    case 'supported':
      return result.link;
    case 'unavailable':
    case 'unsupported':
      throw new ValidationError(messages[result.status]);
    default:
      throw new ValidationError(messages.unreadable);
  }
};

/** Uploads the photo of a receipt that has no total yet, and looks up its QR code. */
export const readPhotoCode = async (
  runtime: Runtime,
  receiptId: string,
  imagePath: string,
  options: DuplicateOptions = {},
): Promise<void> => {
  const link = await fetchPhotoLink(runtime, imagePath);
  const previousReceipt = await writeReceipt(
    runtime,
    receiptId,
    async receipt => {
      // The user saved the short form during the upload.
      if (receipt.total !== null) {
        return [];
      }
      const {database} = runtime;
      const columns = await prepareLinkColumns(
        database,
        receiptId,
        link,
        options,
      );
      return [buildStatusChange(receipt, {...columns, status: 'pending'})];
    },
  );
  if (previousReceipt?.status === 'draft') {
    await recordActivity(runtime, 'receiptSaved');
  }
  // The receipt is saved as pending, so a failed lookup is retried later.
  await Promise.allSettled([lookUpReceipt(runtime, receiptId)]);
};
