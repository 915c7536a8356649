import {z} from 'zod';
import {getAccount, negateIfDebt} from '@domain/ledger/account';
import type {BalanceEntry} from '@domain/ledger/entry';
import {createAmountField, createDateField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface BalanceFormValues {
  accountId: string;
  /** For a debt, what is owed. */
  balance: string;
  date: string;
}

export const createBalanceSchema: FormSchemaFactory<
  BalanceFormValues,
  BalanceEntry
> = (values, context) => {
  const {currency, kind, loan} = getAccount(context.accounts, values.accountId);
  return z
    .object({
      accountId: z.string(),
      balance: createAmountField(
        currency,
        context,
        loan ? 'nonNegative' : 'any',
      ),
      date: createDateField(context),
    })
    .transform(fields => ({
      ...fields,
      kind: 'balance' as const,
      balance: negateIfDebt(kind, fields.balance),
    }));
};
