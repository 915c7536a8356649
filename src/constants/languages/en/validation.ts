import type {AmountErrorCode} from '@domain/money/parseAmount';

interface AmountFormat {
  currency: string;
  decimals: number;
  decimalMark: string;
}

const amount: Record<AmountErrorCode, (format: AmountFormat) => string> = {
  empty: () => 'Enter an amount.',
  malformed: ({currency, decimals, decimalMark}) =>
    `That doesn’t read as an amount in ${currency}. Try something like 1250${decimals > 0 ? `${decimalMark}50` : ''}.`,
  ambiguous: ({decimalMark}) =>
    `That could mean thousands or decimals. Use “${decimalMark}” for decimals, or leave the mark out.`,
  tooManyDecimals: ({currency, decimals}) =>
    decimals === 0
      ? `${currency} has no decimals.`
      : `${currency} has at most ${decimals} decimals.`,
  tooLarge: () => 'That amount is too large to keep exactly.',
};

export const validation = {
  amount,
  notPositive: 'Enter an amount above zero.',
  negative: 'This can’t be below zero.',
  invalidDate: 'Choose a real date, from 1970 on.',
  futureDate: 'The date can be tomorrow at the latest.',
  tooLong: (maxLength: number) => `Keep this to ${maxLength} characters.`,
  missingName: 'Enter a name.',
  missingAccount: 'Choose an account.',
  missingCategory: 'Choose a category.',
  unknownCurrency: 'Choose a currency from the list.',
  sameAccount: 'Choose two different accounts.',
  invalidApr: (maxApr: number) =>
    `Enter a yearly rate between 0 and ${maxApr}%.`,
  interestExceedsPayment: 'The interest can’t be more than the payment.',
  duplicateAccount: (name: string, isActive: boolean) =>
    isActive
      ? `You already have an account called “${name}”.`
      : `An archived account is called “${name}”. Restore it, or choose another name.`,
  duplicateCategory: (name: string) =>
    `You already have a category called “${name}”.`,
  partTooLarge: (limit: string) => `Only ${limit} is left to name.`,
};
