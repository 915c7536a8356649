import {z} from 'zod';
import {strings} from '@constants/languages';
import {getCurrency, isCurrencyCode} from '@data/currencies';
import {addDays, isValidDay} from '@domain/calendar/day';
import {
  MAX_FUTURE_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DAY,
} from '@domain/limits';
import {parseMoney} from '@domain/money/parseAmount';
import type {FormContext} from './formSchema';

const messages = strings.validation;

export type AmountRange = 'positive' | 'nonNegative' | 'any';

/** Parses typed text into minor units of `currency`. */
export const createAmountField = (
  currency: string,
  {decimalMark}: Pick<FormContext, 'decimalMark'>,
  range: AmountRange = 'positive',
) =>
  z
    .string()
    .transform((text, refinement) => {
      const {decimals} = getCurrency(currency);
      const parsedAmount = parseMoney(text, currency, decimalMark);
      if (parsedAmount.isValid) {
        return parsedAmount.amount;
      }
      refinement.addIssue(
        messages.amount[parsedAmount.errorCode]({
          currency,
          decimals,
          decimalMark,
        }),
      );
      return z.NEVER;
    })
    .pipe(
      {
        positive: z.number().positive(messages.notPositive),
        nonNegative: z.number().nonnegative(messages.negative),
        any: z.number(),
      }[range],
    );

/** The schema of a hidden amount field: any text parses to null. */
export const hiddenAmountField = z.string().transform(() => null);

/** Parses `text` as `createAmountField` does, except that blank text gives null. */
export const createOptionalAmountField = (
  text: string,
  currency: string,
  context: FormContext,
  range: AmountRange = 'nonNegative',
) =>
  text.trim() === ''
    ? hiddenAmountField
    : createAmountField(currency, context, range);

export const createDateField = ({today}: Pick<FormContext, 'today'>) =>
  z
    .string()
    .refine(day => isValidDay(day) && day >= MIN_DAY, messages.invalidDate)
    .refine(day => day <= addDays(today, MAX_FUTURE_DAYS), messages.futureDate);

const createTextField = (maxLength: number) =>
  z.string().trim().max(maxLength, messages.tooLong(maxLength));

export const optionalNameField = createTextField(MAX_NAME_LENGTH).overwrite(
  text => text.replace(/\s+/g, ' '),
);
export const nameField = optionalNameField.min(1, messages.missingName);
export const noteField = createTextField(MAX_NOTE_LENGTH);
export const currencyField = z
  .string()
  .refine(isCurrencyCode, messages.unknownCurrency);
