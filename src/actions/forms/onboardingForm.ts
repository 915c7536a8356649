import {z} from 'zod';
import {strings} from '@constants/languages';
import {negateIfDebt} from '@domain/ledger/account';
import {CADENCES, type Cadence} from '@domain/settings/settings';
import type {Onboarding} from '../onboarding';
import {createAccountFields, type AccountFormValues} from './accountForm';
import {
  createAmountField,
  createDateField,
  createOptionalAmountField,
  currencyField,
  hiddenAmountField,
} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface OnboardingFormValues extends Omit<
  AccountFormValues,
  'date' | 'isInRunway'
> {
  homeCurrency: string;
  cadence: Cadence;
  /** When false, `earlierDate`, `earlierBalance` and `income` are ignored. */
  hasEarlierBalance: boolean;
  earlierDate: string;
  earlierBalance: string;
  income: string;
}

export const createOnboardingSchema: FormSchemaFactory<
  OnboardingFormValues,
  Onboarding
> = (values, context) => {
  const {currency, hasEarlierBalance} = values;
  return z
    .object({
      ...createAccountFields(currency, context),
      homeCurrency: currencyField,
      cadence: z.enum(CADENCES),
      hasEarlierBalance: z.boolean(),
      earlierDate: hasEarlierBalance
        ? createDateField(context).refine(
            day => day < context.today,
            strings.onboarding.earlierDateTooLate,
          )
        : z.string(),
      earlierBalance: hasEarlierBalance
        ? createAmountField(currency, context, 'any')
        : hiddenAmountField,
      income: hasEarlierBalance
        ? createOptionalAmountField(values.income, currency, context)
        : hiddenAmountField,
    })
    .transform(({homeCurrency, cadence, name, kind, ...fields}) => ({
      settings: {homeCurrency, cadence},
      account: {
        name,
        kind,
        currency,
        balance: negateIfDebt(kind, fields.balance),
        date: context.today,
        isInRunway: true,
        loan: null,
      },
      history:
        fields.earlierBalance === null
          ? null
          : {
              date: fields.earlierDate,
              balance: negateIfDebt(kind, fields.earlierBalance),
              incomeAmount: fields.income ?? 0,
            },
    }));
};
