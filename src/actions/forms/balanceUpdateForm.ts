import {z} from 'zod';
import {strings} from '@constants/languages';
import {addDays} from '@domain/calendar/day';
import {getAccount, type Account} from '@domain/ledger/account';
import type {BalanceEntry, Entry, FlowEntry} from '@domain/ledger/entry';
import {createBalanceSchema, type BalanceFormValues} from './balanceForm';
import {createOptionalAmountField, hiddenAmountField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export const INCOME_KINDS = ['income', 'gain', 'none'] as const;

export interface BalanceUpdateFormValues extends BalanceFormValues {
  /** The statement that the form was opened to correct. */
  originalId: number | null;
  /** Read only when `date` is the opening day. */
  isOpeningCorrection: boolean;
  incomeKind: (typeof INCOME_KINDS)[number];
  income: string;
}

export interface BalanceUpdate {
  /** The statement and any income, in ledger order. A correction has no income. */
  entries: [Entry, ...Entry[]];
  correctedId: number | null;
}

const GAIN_FIELDS = {
  categoryId: 'investments',
  source: strings.balance.gainSource,
};

/** Derives the kind of save from `values`, which determines the visible fields. */
export const getBalanceUpdateMode = (
  values: BalanceUpdateFormValues,
  account: Account,
) => {
  const canCorrectOpening =
    values.originalId === null && values.date === account.openingDay;
  const correctedId =
    canCorrectOpening && values.isOpeningCorrection
      ? account.openingId
      : values.originalId;
  const canAddIncome = correctedId === null && !account.loan;
  const isBeforeOpening = values.date < account.openingDay;
  return {
    correctedId,
    canCorrectOpening,
    canAddIncome,
    isBeforeOpening,
    hasIncomeField:
      canAddIncome && (isBeforeOpening || values.incomeKind !== 'none'),
  };
};

export const createBalanceUpdateSchema: FormSchemaFactory<
  BalanceUpdateFormValues,
  BalanceUpdate
> = (values, context) => {
  const account = getAccount(context.accounts, values.accountId);
  const {correctedId, hasIncomeField, isBeforeOpening} = getBalanceUpdateMode(
    values,
    account,
  );

  const listEntries = (
    statement: BalanceEntry,
    amount: number | null,
  ): BalanceUpdate['entries'] => {
    if (!amount) {
      return [statement];
    }
    const income: FlowEntry = {
      kind: 'income',
      accountId: account.id,
      amount,
      date: statement.date,
    };
    if (isBeforeOpening) {
      return [statement, {...income, date: addDays(account.openingDay, -1)}];
    }
    return [
      values.incomeKind === 'gain' ? {...income, ...GAIN_FIELDS} : income,
      statement,
    ];
  };

  return z
    .object({
      originalId: z.number().nullable(),
      isOpeningCorrection: z.boolean(),
      incomeKind: z.enum(INCOME_KINDS),
      income: hasIncomeField
        ? createOptionalAmountField(values.income, account.currency, context)
        : hiddenAmountField,
    })
    .and(createBalanceSchema(values, context))
    .transform(({kind, accountId, balance, date, income}) => ({
      entries: listEntries({kind, accountId, balance, date}, income),
      correctedId,
    }));
};
