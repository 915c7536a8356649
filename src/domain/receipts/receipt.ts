import {format} from 'date-fns/format';
import type {Day} from '../calendar/day';
import {toMinorUnits, type Money} from '../money/money';
import type {ReceiptLink, SupportedCountry} from './link';
import type {ResolvedReceipt} from './resolvedReceipt';

/** `unresolved` has no items, and no automatic retry either. */
export type ReceiptStatus = 'draft' | 'pending' | 'unresolved' | 'saved';

/** Why a lookup gave no items. */
export type LookupFailure =
  | 'unavailable'
  | 'notReported'
  | 'unsupported'
  | 'noLink'
  | 'tooLarge'
  | 'encrypted'
  | 'malformed'
  | 'tooComplex';

export interface Receipt {
  id: string;
  status: ReceiptStatus;
  source: 'qr' | 'photo' | 'pdf' | 'link';
  country: SupportedCountry | 'other';
  fiscalId: string | null;
  qrText: string | null;
  sellerTaxId: string | null;
  shopId: string | null;
  shopName: string | null;
  shopCity: string | null;
  date: Day;
  /** `HH:mm`, in the seller's time zone. */
  time: string | null;
  issuedAt: number | null;
  /** Negative on a return. Null, with `currency`, for a file not yet read. */
  total: number | null;
  currency: string | null;
  officialUrl: string | null;
  imagePath: string | null;
  pdfPath: string | null;
  warrantyUntil: Day | null;
  purgedAt: number | null;
  retryCount: number;
  nextRetryAt: number | null;
  lookupFailure: LookupFailure | null;
  createdAt: number;
  savedDay: Day | null;
}

/** What the user types for a receipt that has no readable code. */
export interface ReceiptDetails {
  shopName: string;
  date: Day;
  total: number;
  currency: string;
}

export const getReceiptMoney = ({
  total,
  currency,
}: Pick<Receipt, 'total' | 'currency'>): Money | null =>
  total === null || currency === null ? null : {amount: total, currency};

export const getPurchaseFields = ({
  dateTime,
  total,
  currency,
}: ReceiptLink | ResolvedReceipt) => {
  const issuedAt = Date.parse(dateTime);
  // A UTC time hides the seller's zone, for which the phone's is the best guess.
  const localTime = dateTime.endsWith('Z')
    ? format(issuedAt, "yyyy-MM-dd'T'HH:mm")
    : dateTime;
  return {
    date: localTime.slice(0, 10),
    time: localTime.slice(11, 16),
    issuedAt,
    total: toMinorUnits(total, currency),
    currency,
  };
};

/** Returns the receipt fields that `link` states without a lookup. */
export const getLinkFields = (link: ReceiptLink) => ({
  ...getPurchaseFields(link),
  country: link.country,
  fiscalId: link.fiscalId,
  sellerTaxId: link.taxId,
  // The rebuilt link, so that no text around a pasted one is stored or sent.
  qrText: link.officialUrl,
  officialUrl: link.officialUrl,
});
