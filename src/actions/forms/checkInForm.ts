import {z} from 'zod';
import type {Day} from '@domain/calendar/day';
import {getAccount, negateIfDebt, type Account} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {createOptionalAmountField} from './fields';
import type {FormSchemaFactory} from './formSchema';

interface CheckInRowValues {
  accountId: string;
  /** For a debt, what is owed. Blank skips the update. */
  balance: string;
  income: string;
}

export interface CheckInFormValues {
  rows: CheckInRowValues[];
}

/** Returns today, or the opening day of an account that opens tomorrow. */
export const getCheckInDay = ({openingDay}: Account, today: Day): Day =>
  openingDay > today ? openingDay : today;

const createRowSchema: FormSchemaFactory<CheckInRowValues, Entry[]> = (
  values,
  context,
) => {
  const account = getAccount(context.accounts, values.accountId);
  const {currency, kind, loan} = account;
  const date = getCheckInDay(account, context.today);
  return z
    .object({
      accountId: z.string(),
      balance: createOptionalAmountField(
        values.balance,
        currency,
        context,
        loan ? 'nonNegative' : 'any',
      ),
      income: createOptionalAmountField(values.income, currency, context),
    })
    .transform(({accountId, balance, income}) => {
      const entries: Entry[] = [];
      if (income) {
        entries.push({kind: 'income', accountId, amount: income, date});
      }
      if (balance !== null) {
        entries.push({
          kind: 'balance',
          accountId,
          balance: negateIfDebt(kind, balance),
          date,
        });
      }
      return entries;
    });
};

export const createCheckInSchema: FormSchemaFactory<
  CheckInFormValues,
  Entry[]
> = (_values, context) => {
  // Each row has its own currency, and therefore its own schema.
  const rowField = z.custom<CheckInRowValues>().transform((row, refinement) => {
    const {data, error} = createRowSchema(row, context).safeParse(row, {
      jitless: true,
    });
    error?.issues.forEach(({message, path}) =>
      refinement.addIssue({code: 'custom', message, path}),
    );
    return data ?? z.NEVER;
  });
  return z.object({rows: z.array(rowField)}).transform(({rows}) => rows.flat());
};
