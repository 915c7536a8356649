import {AMOUNT_LIMIT} from '../limits';

export type DecimalMark = '.' | ',';

export type AmountErrorCode =
  'empty' | 'malformed' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

export type ParsedAmount =
  | {isValid: true; amount: number}
  | {isValid: false; errorCode: AmountErrorCode};

type Digits = [integerDigits: string, fractionDigits: string];

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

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
  const compactText = text.replace(/[\s'’‘`]/g, '');
  if (compactText === '') {
    return {isValid: false, errorCode: 'empty'};
  }
  const isNegative = /^[-−–]/.test(compactText);
  const unsignedText = compactText.replace(/^[-−–+]/, '');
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
