import {getCurrency} from '@data/currencies';
import {roundAmount, type Money} from './money';
import type {DecimalMark} from './parseAmount';

// Other symbols are shared by several currencies, so their code is shown.
const CODES_WITH_SYMBOL = new Set(
  'BRL BTC EUR GBP ILS INR JPY KRW KZT NGN PHP RUB THB TRY UAH USD VND'.split(
    ' ',
  ),
);

/** Unicode allows a line break between a minus sign and a currency symbol. */
const WORD_JOINER = '\u2060';

const getGroupMark = (decimalMark: DecimalMark) =>
  decimalMark === '.' ? ',' : '.';

const formatScaledInteger = (
  value: number,
  decimals: number,
  decimalMark: DecimalMark,
  groupMark: string = getGroupMark(decimalMark),
) => {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const markIndex = digits.length - decimals;
  const integerText = digits
    .slice(0, markIndex)
    .replace(/\B(?=(\d{3})+$)/g, groupMark);
  return decimals === 0
    ? integerText
    : integerText + decimalMark + digits.slice(markIndex);
};

const getSign = (value: number, isSigned: boolean) => {
  if (value < 0) {
    return '−';
  }
  return isSigned && value > 0 ? '+' : '';
};

export const formatNumber = (
  value: number,
  decimals: number,
  decimalMark: DecimalMark,
  isSigned = false,
): string => {
  const scaledValue = roundAmount(value * 10 ** decimals);
  return (
    getSign(scaledValue, isSigned) +
    formatScaledInteger(scaledValue, decimals, decimalMark)
  );
};

export const getCurrencyPrefix = (currency: string): string =>
  CODES_WITH_SYMBOL.has(currency)
    ? getCurrency(currency).symbol
    : `${currency}\u00a0`;

export const formatMoney = (
  {amount, currency}: Money,
  decimalMark: DecimalMark,
  isSigned = false,
): string => {
  const {decimals} = getCurrency(currency);
  const roundedAmount = roundAmount(amount);
  return (
    getSign(roundedAmount, isSigned) +
    (roundedAmount < 0 ? WORD_JOINER : '') +
    getCurrencyPrefix(currency) +
    formatScaledInteger(roundedAmount, decimals, decimalMark)
  );
};

/** Returns text for an input field, which `parseAmount` reads back exactly. */
export const formatAmountInput = (
  {amount, currency}: Money,
  decimalMark: DecimalMark,
): string => {
  const roundedAmount = roundAmount(amount);
  const {decimals} = getCurrency(currency);
  return (
    (roundedAmount < 0 ? '-' : '') +
    formatScaledInteger(roundedAmount, decimals, decimalMark, '')
  );
};
