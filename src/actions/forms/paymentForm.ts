import {z} from 'zod';
import {strings} from '@constants/languages';
import {getAccount} from '@domain/ledger/account';
import type {TransferEntry} from '@domain/ledger/entry';
import type {Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';
import {createAmountField, createDateField, hiddenAmountField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface PaymentFormValues {
  loanId: string;
  /** The paying account. */
  accountId: string;
  /** `amount` and `interest` are in the loan's currency. */
  amount: string;
  interest: string;
  /** Read only when the paying account has another currency. */
  accountAmount: string;
  date: string;
  isOneOff: boolean;
  isInBalance: boolean;
}

export const createPaymentSchema: FormSchemaFactory<
  PaymentFormValues,
  TransferEntry
> = (values, context) => {
  const {currency} = getAccount(context.accounts, values.loanId);
  const payingAccount = getAccount(context.accounts, values.accountId);
  return z
    .object({
      loanId: z.string(),
      accountId: z.string(),
      amount: createAmountField(currency, context),
      interest: createAmountField(currency, context, 'nonNegative'),
      accountAmount:
        currency === payingAccount.currency
          ? hiddenAmountField
          : createAmountField(payingAccount.currency, context),
      date: createDateField(context),
      isOneOff: z.boolean(),
      isInBalance: z.boolean(),
    })
    .refine(({amount, interest}) => interest <= amount, {
      path: ['interest'],
      message: strings.validation.interestExceedsPayment,
    })
    .transform(({loanId, amount, interest, accountAmount, ...fields}) => ({
      ...fields,
      kind: 'payment' as const,
      amount: accountAmount ?? amount,
      foreignMoney: accountAmount === null ? null : {amount, currency},
      targetAccountId: loanId,
      targetAmount: amount - interest,
    }));
};

/** Returns the values that would save the payment again, for a correction. */
export const toPaymentFormValues = (
  {lines, foreignMoney, date, isOneOff}: Transaction,
  decimalMark: DecimalMark,
): PaymentFormValues => {
  const payingLine = lines[0];
  const loanLine = lines[1]!;
  const paidMoney = {...payingLine, amount: -payingLine.amount};
  const isForeign = payingLine.currency !== loanLine.currency;
  const money = isForeign ? (foreignMoney ?? loanLine) : paidMoney;
  return {
    loanId: loanLine.accountId!,
    accountId: payingLine.accountId!,
    amount: formatAmountInput(money, decimalMark),
    interest: formatAmountInput(
      {...money, amount: money.amount - loanLine.amount},
      decimalMark,
    ),
    accountAmount: isForeign ? formatAmountInput(paidMoney, decimalMark) : '',
    date,
    isOneOff,
    isInBalance: false,
  };
};
