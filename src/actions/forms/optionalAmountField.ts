import {createAmountField, hiddenAmountField, type AmountRange} from './fields';
import type {FormContext} from './formSchema';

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
