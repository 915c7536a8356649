import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import type {Receipt} from '@domain/receipts/receipt';
import {formatShortDay} from './formatDate';

const text = strings.receipts;

export const getReceiptTitle = ({
  shopName,
  sellerTaxId,
  source,
}: Pick<Receipt, 'shopName' | 'sellerTaxId' | 'source'>): string => {
  const fileTitle = source === 'pdf' ? text.unnamedPdf : text.unnamedPhoto;
  return shopName ?? (sellerTaxId ? text.sellerTaxId(sellerTaxId) : fileTitle);
};

/** "22 Dec, 18:04", or the day alone for a receipt without a time. */
export const formatReceiptTime = (
  {date, time}: Pick<Receipt, 'date' | 'time'>,
  today: Day,
): string => [formatShortDay(date, today), time].filter(Boolean).join(', ');
