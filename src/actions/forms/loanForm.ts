import {z} from 'zod';
import {strings} from '@constants/languages';
import {MAX_APR} from '@domain/limits';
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

export const createLoanSchema: FormSchemaFactory<LoanFormValues, NewAccount> = (
  {currency},
  context,
) =>
  z
    .object({
      name: nameField,
      currency: currencyField,
      owed: createAmountField(currency, context, 'nonNegative'),
      apr: aprField,
      monthlyPayment: createAmountField(currency, context, 'nonNegative'),
      payingAccountId: z.string().min(1, strings.validation.missingAccount),
      date: createDateField(context),
      isInRunway: z.boolean(),
    })
    .transform(({owed, apr, monthlyPayment, payingAccountId, ...fields}) => ({
      ...fields,
      kind: 'debt' as const,
      balance: 0 - owed,
      loan: {apr, monthlyPayment, payingAccountId},
    }));
