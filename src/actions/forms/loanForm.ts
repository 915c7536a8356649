import {z} from 'zod';
import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import {getAccount, type LoanAccount} from '@domain/ledger/account';
import {acceptsFlows} from '@domain/ledger/flowAccounts';
import {getAmountOwed, type LoanState} from '@domain/ledger/loan';
import {MAX_APR} from '@domain/limits';
import {formatAmountInput} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';
import type {NewAccount} from '../accounts';
import {
  createAmountField,
  createDateField,
  currencyField,
  nameField,
} from './fields';
import type {FormSchemaFactory} from './formSchema';

export interface LoanFormValues {
  name: string;
  currency: string;
  owed: string;
  apr: string;
  monthlyPayment: string;
  payingAccountId: string;
  date: string;
  isInRunway: boolean;
}

const aprMessage = strings.validation.invalidApr(MAX_APR);

// An APR has no thousands, so either mark is the decimal mark.
const aprField = z
  .string()
  .overwrite(text => text.replace(/[\s%]/g, '').replace(',', '.'))
  .regex(/^(\d+\.?\d*|\.\d+)$/, aprMessage)
  .transform(Number)
  .pipe(z.number().max(MAX_APR, aprMessage));

type LoanSchemaFactory = FormSchemaFactory<
  LoanFormValues,
  NewAccount & LoanState
>;

const createSchemaFactory =
  (name: z.ZodString): LoanSchemaFactory =>
  ({currency}, context) =>
    z
      .object({
        name,
        currency: currencyField,
        owed: createAmountField(currency, context, 'nonNegative'),
        apr: aprField,
        monthlyPayment: createAmountField(currency, context, 'nonNegative'),
        payingAccountId: z
          .string()
          .refine(
            id => acceptsFlows(getAccount(context.accounts, id)),
            strings.validation.missingAccount,
          ),
        date: createDateField(context),
        isInRunway: z.boolean(),
      })
      .transform(({owed, apr, monthlyPayment, payingAccountId, ...fields}) => ({
        ...fields,
        kind: 'debt' as const,
        balance: 0 - owed,
        loan: {apr, monthlyPayment, payingAccountId},
      }));

export const createLoanSchema = createSchemaFactory(nameField);

/** Accepts any name, so that the figures can be shown before one is typed. */
export const createLoanPreviewSchema = createSchemaFactory(z.string());

export const formatApr = (apr: number, decimalMark: DecimalMark): string =>
  String(apr).replace('.', decimalMark);

export const toLoanFormValues = (
  {name, currency, balance, isInRunway, loan}: LoanAccount,
  today: Day,
  decimalMark: DecimalMark,
): LoanFormValues => {
  const formatInput = (amount: number) =>
    formatAmountInput({amount, currency}, decimalMark);
  return {
    name,
    currency,
    owed: formatInput(getAmountOwed(balance)),
    apr: formatApr(loan.apr, decimalMark),
    monthlyPayment: formatInput(loan.monthlyPayment),
    payingAccountId: loan.payingAccountId,
    date: today,
    isInRunway,
  };
};
