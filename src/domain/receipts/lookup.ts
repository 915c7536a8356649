import {MS_PER_DAY} from '../calendar/day';
import type {LookupFailure, Receipt} from './receipt';
import type {ResolvedReceipt} from './resolvedReceipt';

export const MAX_PENDING_DAYS = 60;

/** By the number of earlier failures. Later retries are a day apart. */
const RETRY_DELAYS_MS = [0, 1, 5, 30, 120, 360].map(
  minuteCount => minuteCount * 60_000,
);
/** In major units. Below it, a line with four decimals is an exact integer. */
const MAX_RESOLVED_NUMBER = 1e11;
/** Android cannot read back a row of 2 MB, and no till prints such a name. */
const MAX_RESOLVED_TEXT_LENGTH = 2000;

export const isTemporaryFailure = (
  failure: LookupFailure,
): failure is 'unavailable' | 'notReported' =>
  failure === 'unavailable' || failure === 'notReported';

/** Returns the fields of `receipt` after a lookup that failed at `now`. */
export const getFailureFields = (
  {createdAt, retryCount}: Pick<Receipt, 'createdAt' | 'retryCount'>,
  lookupFailure: LookupFailure,
  now: number,
) => {
  const isRetried =
    isTemporaryFailure(lookupFailure) &&
    now - createdAt < MAX_PENDING_DAYS * MS_PER_DAY;
  const delayMs = RETRY_DELAYS_MS[retryCount] ?? MS_PER_DAY;
  return {
    status: isRetried ? 'pending' : 'unresolved',
    lookupFailure,
    retryCount: retryCount + 1,
    nextRetryAt: isRetried ? now + delayMs : null,
  } as const;
};

/** A retry more than the longest delay ahead means that the clock was set back. */
export const isRetryDue = (
  {nextRetryAt}: Pick<Receipt, 'nextRetryAt'>,
  now: number,
): boolean =>
  nextRetryAt === null || nextRetryAt <= now || nextRetryAt > now + MS_PER_DAY;

export const canLookUp = ({status, qrText, pdfPath}: Receipt): boolean =>
  status !== 'saved' && (qrText !== null || pdfPath !== null);

/** Rejects a well-formed reply that cannot describe the scanned receipt. */
export const isPlausibleReply = (
  {shop, dateTime, currency, total, items}: ResolvedReceipt,
  receipt: Pick<Receipt, 'currency' | 'issuedAt'>,
): boolean => {
  const numbers = items.flatMap(({quantity, unitPrice, lineTotal}) => [
    quantity,
    unitPrice,
    lineTotal,
    lineTotal / (quantity || 1),
  ]);
  const texts = [shop.name, shop.city ?? '', ...items.map(({name}) => name)];
  return (
    currency === receipt.currency &&
    Math.abs(Date.parse(dateTime) - (receipt.issuedAt ?? 0)) <= MS_PER_DAY &&
    [total, ...numbers].every(value => Math.abs(value) < MAX_RESOLVED_NUMBER) &&
    texts.every(text => text.length <= MAX_RESOLVED_TEXT_LENGTH)
  );
};
