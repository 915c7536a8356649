import {z} from 'zod';
import {
  LEDGER_ACCOUNT_KINDS,
  negateIfDebt,
  type LedgerAccountKind,
} from '@domain/ledger/account';
import type {NewAccount} from '../accounts';
import {
  createAmountField,
  createDateField,
  currencyField,
  nameField,
} from './fields';
import type {FormContext, FormSchemaFactory} from './formSchema';

export interface AccountFormValues {
  name: string;
  /** `debt` makes a card, whose `balance` is what is owed. */
  kind: LedgerAccountKind;
  currency: string;
  balance: string;
  date: string;
  isInRunway: boolean;
}

export const createAccountFields = (
  currency: string,
  context: FormContext,
) => ({
  name: nameField,
  kind: z.enum(LEDGER_ACCOUNT_KINDS),
  currency: currencyField,
  balance: createAmountField(currency, context, 'any'),
});

export const createAccountSchema: FormSchemaFactory<
  AccountFormValues,
  NewAccount
> = (values, context) =>
  z
    .object({
      ...createAccountFields(values.currency, context),
      date: createDateField(context),
      isInRunway: z.boolean(),
    })
    .transform(fields => ({
      ...fields,
      balance: negateIfDebt(fields.kind, fields.balance),
      loan: null,
    }));

type AccountEditValues = Pick<
  AccountFormValues,
  'name' | 'kind' | 'isInRunway'
>;

export const createAccountEditSchema: FormSchemaFactory<
  AccountEditValues,
  AccountEditValues
> = () =>
  z.object({
    name: nameField,
    kind: z.enum(LEDGER_ACCOUNT_KINDS),
    isInRunway: z.boolean(),
  });
