import {z} from 'zod';
import {
  ACCOUNT_KINDS,
  negateIfDebt,
  type AccountKind,
} from '@domain/ledger/account';
import type {NewAccount} from '../accounts';
import {
  createAmountField,
  createDateField,
  currencyField,
  nameField,
} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface AccountFormValues {
  name: string;
  /** `debt` makes a card, whose `balance` is what is owed. */
  kind: AccountKind;
  currency: string;
  balance: string;
  date: string;
  isInRunway: boolean;
}

export const createAccountSchema: FormSchemaFactory<
  AccountFormValues,
  NewAccount
> = (values, context) =>
  z
    .object({
      name: nameField,
      kind: z.enum(ACCOUNT_KINDS),
      currency: currencyField,
      balance: createAmountField(values.currency, context, 'any'),
      date: createDateField(context),
      isInRunway: z.boolean(),
    })
    .transform(fields => ({
      ...fields,
      balance: negateIfDebt(fields.kind, fields.balance),
      loan: null,
    }));
