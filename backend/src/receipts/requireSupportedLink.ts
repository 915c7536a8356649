import type {ReceiptLink, ReceiptLinkResult} from '@domain/receipts/link';
import {ApiError} from '../errors';

export const requireSupportedLink = (
  result: ReceiptLinkResult,
  missingLinkCode: 'notReceipt' | 'pdfHasNoLink',
): ReceiptLink => {
  switch (result.status) {
    case 'supported':
      return result.link;
    case 'unsupported':
      throw new ApiError(
        'unsupportedCountry',
        `Receipts from country ${result.country} are not supported.`,
      );
    case 'notReceipt':
      throw new ApiError(
        missingLinkCode,
        'The request contains no valid fiscal receipt link.',
      );
  }
};
