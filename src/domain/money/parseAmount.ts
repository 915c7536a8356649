import {getCurrency} from '@data/currencies';
import {AMOUNT_LIMIT} from '../limits';

export type DecimalMark = '.' | ',';

export type AmountErrorCode =
  'empty' | 'malformed' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

export type ParsedAmount =
  | {isValid: true; amount: number}
  | {isValid: false; errorCode: AmountErrorCode};

type Digits = [integerDigits: string, fractionDigits: string];

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const LEADING_SIGN = /^[-−–+]/;
/** Spaces, apostrophes, and the invisible marks that copied text carries. */
const IGNORED_CHARACTERS = /[\s'’‘`\u200e\u200f\u2060]/g;

const removeMarks = (text: string) => text.replace(/[.,]/g, '');

const splitDigits = (
  text: string,
  decimals: number,
  decimalMark: DecimalMark,
): Digits | AmountErrorCode => {
  const marks = text.replace(/\d/g, '');
  if (marks.length === 0) {
    return [text, ''];
  }
  if (GROUPED_INTEGER.test(text) && marks !== decimalMark) {
    return marks.length === 1 && decimals >= 3
      ? 'ambiguous'
      : [removeMarks(text), ''];
  }
  const lastMark = marks.slice(-1);
  const markIndex = text.lastIndexOf(lastMark);
  const integerText = text.slice(0, markIndex);
  const hasValidGroups =
    marks.length === 1 ||
    (GROUPED_INTEGER.test(integerText) && !integerText.includes(lastMark));
  return hasValidGroups
    ? [removeMarks(integerText), text.slice(markIndex + 1)]
    : 'malformed';
};

/**
 * Parses typed text into signed integer minor units, without rounding.
 * `decimalMark` is the phone's; it only disambiguates text such as `1.250`.
 */
export const parseAmount = (
  text: string,
  decimals: number,
  decimalMark: DecimalMark,
): ParsedAmount => {
  const compactText = text.replace(IGNORED_CHARACTERS, '');
  if (compactText === '') {
    return {isValid: false, errorCode: 'empty'};
  }
  const isNegative = /^[-−–]/.test(compactText);
  const unsignedText = compactText.replace(LEADING_SIGN, '');
  if (!/^[\d.,]+$/.test(unsignedText) || !/\d/.test(unsignedText)) {
    return {isValid: false, errorCode: 'malformed'};
  }
  const digits = splitDigits(unsignedText, decimals, decimalMark);
  if (typeof digits === 'string') {
    return {isValid: false, errorCode: digits};
  }
  const [integerDigits, fractionDigits] = digits;
  if (fractionDigits.length > decimals) {
    return {isValid: false, errorCode: 'tooManyDecimals'};
  }
  const size = Number(integerDigits + fractionDigits.padEnd(decimals, '0'));
  if (size >= AMOUNT_LIMIT) {
    return {isValid: false, errorCode: 'tooLarge'};
  }
  return {isValid: true, amount: isNegative && size !== 0 ? -size : size};
};

const removeCurrencyLabel = (text: string, currency: string) => {
  const {symbol, nativeSymbol} = getCurrency(currency);
  const compactText = text.replace(IGNORED_CHARACTERS, '').toUpperCase();
  const sign = compactText.match(LEADING_SIGN)?.[0] ?? '';
  const unsignedText = compactText.slice(sign.length);
  // The longest goes first, because "kr" would leave the mark of "kr." behind.
  const labels = [currency, symbol, nativeSymbol]
    .map(label => label.toUpperCase())
    .sort((left, right) => right.length - left.length);
  for (const label of labels) {
    if (unsignedText.startsWith(label)) {
      return sign + unsignedText.slice(label.length);
    }
    if (unsignedText.endsWith(label)) {
      return sign + unsignedText.slice(0, -label.length);
    }
  }
  return text;
};

/** Parses an amount of `currency`, whose code or symbol may precede or follow it. */
export const parseMoney = (
  text: string,
  currency: string,
  decimalMark: DecimalMark,
): ParsedAmount =>
  parseAmount(
    removeCurrencyLabel(text, currency),
    getCurrency(currency).decimals,
    decimalMark,
  );
