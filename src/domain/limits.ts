export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
/** Exclusive bound on the size of an amount or balance, in minor units. */
export const AMOUNT_LIMIT = 1e15;
export const MAX_APR = 200;
export const MAX_FUTURE_DAYS = 1;
export const MIN_DAY = '1970-01-01';
export const MAX_DAY = '9999-12-31';
export const MAX_TIMESTAMP = Date.parse(MAX_DAY);
